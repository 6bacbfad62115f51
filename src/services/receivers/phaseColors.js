const BLUE = { background: '#1F4FA3', text: '#FFFFFF', onBlack: '#A9C5FF' };

/** The lock-screen colours of each clock phase. `onBlack` is for the Dynamic Island. */
export const PHASE_COLORS = {
  ready: BLUE,
  running: BLUE,
  paused: { background: '#FFB627', text: '#1C1400', onBlack: '#FFB627' },
  break: { background: '#095C40', text: '#FFFFFF', onBlack: '#7FE0BD' },
  timeUp: { background: '#C62424', text: '#FFFFFF', onBlack: '#FF8A80' },
};
