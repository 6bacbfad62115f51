/** Each card's colours and its outline as SVG path data in a 24 × 24 box, for screens and report. */
export const CARD_SHAPES = {
  green: { fill: '#1FA35C', stroke: '#1FA35C', path: 'M12 2.5 22.5 21h-21z' },
  yellow: {
    fill: '#FFCC1F',
    stroke: '#B98A00',
    path: 'M5 2.5h14A2.5 2.5 0 0 1 21.5 5v14a2.5 2.5 0 0 1-2.5 2.5H5A2.5 2.5 0 0 1 2.5 19V5A2.5 2.5 0 0 1 5 2.5z',
  },
  red: {
    fill: '#DD2C2C',
    stroke: '#DD2C2C',
    path: 'M12 2a10 10 0 1 1 0 20 10 10 0 0 1 0-20z',
  },
};
