/** The outline of a shirt as SVG path data in a 24 × 24 box, for screens and report. */
export const SHIRT_PATH =
  'M8.4 2.5c.5 1.6 1.9 2.6 3.6 2.6s3.1-1 3.6-2.6l2.7 1 4.6 4.8-3.4 3.5-2-1.6V21.5h-11V10.2l-2 1.6-3.4-3.5 4.6-4.8z';
