import { darkColors, lightColors } from '../../theme/palettes';

const BLUE = {
  background: lightColors.appBar,
  text: lightColors.onAppBar,
  onBlack: darkColors.primary,
};

/** The lock-screen colours of each clock phase. `onBlack` is for the Dynamic Island. */
export const PHASE_COLORS = {
  ready: BLUE,
  running: BLUE,
  paused: {
    background: lightColors.pausedClock,
    text: lightColors.onPausedClock,
    onBlack: darkColors.pausedClock,
  },
  break: {
    background: lightColors.breakClock,
    text: lightColors.onBreakClock,
    onBlack: darkColors.accent,
  },
  timeUp: {
    background: lightColors.alarmBanner,
    text: lightColors.onAlarmBanner,
    onBlack: darkColors.error,
  },
};
