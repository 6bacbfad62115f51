import Color from 'color';

import { SHIRT_COLOURS } from '../match/constants';
import { darkColors, lightColors } from './palettes';
import { getShirtTextColor, SHIRT_COLORS } from './shirtColors';

const SURFACES = ['background', 'surface', 'raisedSurface'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'error'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['text', 'tonal'],
  ['secondaryText', 'tonal'],
  ['onAppBarMuted', 'appBar'],
  ['accent', 'appBar'],
  ['onAlarmBanner', 'alarmBanner'],
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
  ['onTonal', 'tonal'],
  ['onError', 'error'],
  ['onErrorTonal', 'errorTonal'],
  ['onSuccessTonal', 'successTonal'],
  ['onWarningTonal', 'warningTonal'],
  ['onInverseSurface', 'inverseSurface'],
];
const CLOCK_PAIRS = [
  ['onAppBar', 'appBar'],
  ['onPausedClock', 'pausedClock'],
  ['onBreakClock', 'breakClock'],
];

function getContrast(textColor, backgroundColor) {
  // Color(undefined) is black, which would hide a renamed palette entry.
  expect([textColor, backgroundColor]).not.toContain(undefined);
  return Color(textColor).contrast(Color(backgroundColor));
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_, colors) => {
  test.each(TEXT_PAIRS)('gives %s on %s at least 4.5:1', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CLOCK_PAIRS)('gives the clock, %s on %s, at least 7:1', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(7);
  });

  test('has no "on" colour that the pairs above omit', () => {
    const checkedNames = [...TEXT_PAIRS, ...CLOCK_PAIRS].map(([text]) => text);

    expect(
      Object.keys(colors).filter((name) => /^on[A-Z]/.test(name) && !checkedNames.includes(name)),
    ).toEqual([]);
  });
});

test.each(SHIRT_COLOURS)('text on a %s shirt has at least 4.5:1', (shirtColour) => {
  expect(
    getContrast(getShirtTextColor(shirtColour), SHIRT_COLORS[shirtColour]),
  ).toBeGreaterThanOrEqual(4.5);
});
