import Color from 'color';

/** The colour of each shirt, the same in both themes. */
export const SHIRT_COLORS = {
  red: '#CF3420',
  maroon: '#7A1F34',
  orange: '#F08A1C',
  yellow: '#F7D02C',
  green: '#1B7F4E',
  sky: '#62B8F0',
  blue: '#2462D9',
  navy: '#1F3370',
  purple: '#6D3BB5',
  pink: '#F07DB0',
  black: '#15171C',
  white: '#FFFFFF',
};

/** Returns black or white, whichever has more contrast on the shirt. */
export function getShirtTextColor(shirtColour) {
  const shirt = Color(SHIRT_COLORS[shirtColour]);
  return shirt.contrast(Color('#000000')) > shirt.contrast(Color('#FFFFFF'))
    ? '#000000'
    : '#FFFFFF';
}
