import { findPreset, getLevelPresets, PRESETS, rememberPreset, resolvePreset } from './presets';

const EXPECTED_ROWS = [
  // id, country, periods, period minutes, break minutes, half-time minutes
  ['nl-outdoor', 'NL', 4, 15, 2, 10],
  ['nl-outdoor-club', 'NL', 4, 17.5, 2, 5],
  ['nl-outdoor-u10', 'NL', 2, 30, 0, 5],
  ['nl-outdoor-u9', 'NL', 2, 25, 0, 5],
  ['nl-outdoor-u8', 'NL', 2, 15, 0, 5],
  ['nl-indoor', 'NL', 2, 20, 0, 5],
  ['be-outdoor', 'BE', 4, 17.5, 2, 5],
  ['be-outdoor-u12', 'BE', 2, 25, 0, 5],
  ['be-outdoor-u8', 'BE', 2, 20, 0, 5],
  ['be-indoor', 'BE', 4, 10, 1, 3],
  ['eng-outdoor', 'GB-ENG', 2, 35, 0, 5],
  ['eng-outdoor-national', 'GB-ENG', 4, 17.5, 2, 5],
  ['eng-indoor', 'GB-ENG', 2, 20, 0, 3],
  ['de-outdoor', 'DE', 4, 15, 2, 10],
  ['de-indoor', 'DE', 4, 15, 2, 5],
  ['fr-outdoor', 'FR', 4, 15, 2, 15],
  ['fr-indoor', 'FR', 4, 10, 1, 3],
  ...['AU', 'ES', 'AR', 'NZ', 'IN', 'FIH'].flatMap((country) => [
    [`${country.toLowerCase()}-outdoor`, country, 4, 15, 2, 10],
    [`${country.toLowerCase()}-indoor`, country, 4, 10, 1, 3],
  ]),
];

test.each(EXPECTED_ROWS)(
  '%s of %s is %i × %d with breaks of %i and %i',
  (id, country, periodCount, periodMinutes, breakMinutes, halfTimeMinutes) => {
    expect(findPreset(id)).toMatchObject({
      country,
      variant: id.split('-')[1],
      periodCount,
      periodSeconds: periodMinutes * 60,
      breakSeconds: breakMinutes * 60,
      halfTimeBreakSeconds: halfTimeMinutes * 60,
    });
  },
);

test('bundles no other preset', () => {
  expect(PRESETS).toHaveLength(29);
});

test.each([
  ['outdoor', 120, 300],
  ['indoor', 60, 120],
])(
  'every %s preset has a green card of %i s and a yellow card of %i s',
  (variant, greenSeconds, yellowSeconds) => {
    for (const preset of PRESETS.filter((candidate) => candidate.variant === variant)) {
      expect(preset).toMatchObject({ greenSeconds, yellowSeconds });
    }
  },
);

describe('levels', () => {
  test.each([
    ['NL', 'outdoor', ['topLeague', 'club', 'u10', 'u9', 'u8']],
    ['BE', 'outdoor', ['club', 'u12', 'u8']],
    ['GB-ENG', 'outdoor', ['club', 'nationalLeague']],
    ['NL', 'indoor', [null]],
  ])('%s %s offers %j', (country, variant, expectedLevels) => {
    expect(getLevelPresets(country, variant).map((preset) => preset.level)).toEqual(expectedLevels);
  });

  test.each([
    ['NL', 'outdoor', 'nl-outdoor'],
    ['NL', 'indoor', 'nl-indoor'],
    ['BE', 'outdoor', 'be-outdoor'],
    ['GB-ENG', 'outdoor', 'eng-outdoor'],
    ['FIH', 'indoor', 'fih-indoor'],
  ])('%s %s selects %s at first', (country, variant, expectedId) => {
    expect(resolvePreset(country, variant).id).toBe(expectedId);
  });

  test.each([
    ['NL', 'outdoor', 'nl-outdoor-u8'],
    ['BE', 'outdoor', 'be-outdoor-u12'],
    ['NL', 'indoor', 'nl-indoor'],
  ])('%s %s remembers its own last choice, %s', (country, variant, expectedId) => {
    const recentPresetIds = ['nl-outdoor-club', 'be-outdoor-u12', 'nl-outdoor-u8'].reduce(
      rememberPreset,
      [],
    );

    expect(resolvePreset(country, variant, recentPresetIds).id).toBe(expectedId);
  });
});
