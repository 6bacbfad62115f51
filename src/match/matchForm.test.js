import { buildDetails } from '../../dev/buildMatch';
import { getBreakFields, matchFormSchema, toFormValues, toMatchDetails } from './matchForm';

const VALID_VALUES = {
  homeName: 'Riverside',
  awayName: 'Northgate',
  homeColour: 'red',
  awayColour: 'white',
  variant: 'outdoor',
  presetId: null,
  periodCount: '4',
  periodMinutes: '15',
  breakMinutes: '2',
  halfTimeMinutes: '10',
  location: '',
  temperature: '',
  tempUnit: 'C',
  notes: '',
};

/** Resolves to the details that the form saves, or rejects with its validation errors. */
async function submitForm(changes) {
  const values = { ...VALID_VALUES, ...changes };
  await matchFormSchema.validate(values, { abortEarly: false });
  return toMatchDetails(values);
}

describe.each(['homeName', 'awayName'])('%s', (field) => {
  test.each([
    ['  Ajax ', 'Ajax'],
    ["'s-Hertogenbosch", "'s-Hertogenbosch"],
    ['भारत', 'भारत'],
    ['a'.repeat(30), 'a'.repeat(30)],
    ['🏑'.repeat(30), '🏑'.repeat(30)],
  ])('accepts "%s"', async (text, expectedName) => {
    await expect(submitForm({ [field]: text })).resolves.toMatchObject({ [field]: expectedName });
  });

  test.each(['', '   ', undefined, 'a'.repeat(31), '🏑'.repeat(31)])('refuses %p', async (text) => {
    await expect(submitForm({ [field]: text })).rejects.toMatchObject({
      errors: [{ key: 'teamName', min: 1, max: 30 }],
    });
  });
});

test('refuses "Ajax" against " ajax "', async () => {
  await expect(submitForm({ homeName: 'Ajax', awayName: ' ajax ' })).rejects.toMatchObject({
    errors: [{ key: 'sameTeamName' }],
  });
});

describe('lengths', () => {
  test.each([
    ['periodMinutes', '1', { periodSeconds: 60 }],
    ['periodMinutes', '17.5', { periodSeconds: 1050 }],
    ['periodMinutes', '17,5', { periodSeconds: 1050 }],
    ['periodMinutes', '60', { periodSeconds: 3600 }],
    ['periodCount', '1', { periodCount: 1 }],
    ['periodCount', '8', { periodCount: 8 }],
    ['breakMinutes', '0', { breakSeconds: 0 }],
    ['breakMinutes', '30', { breakSeconds: 1800 }],
    ['halfTimeMinutes', '0', { halfTimeBreakSeconds: 0 }],
    ['halfTimeMinutes', '30', { halfTimeBreakSeconds: 1800 }],
  ])('%s accepts "%s"', async (field, text, expectedDetails) => {
    await expect(submitForm({ [field]: text })).resolves.toMatchObject(expectedDetails);
  });

  test.each([
    ['periodMinutes', '0', 1, 60],
    ['periodMinutes', '60.5', 1, 60],
    ['periodMinutes', '17.3', 1, 60],
    ['periodCount', '0', 1, 8],
    ['periodCount', '9', 1, 8],
    ['periodCount', '2.5', 1, 8],
    ['breakMinutes', '', 0, 30],
    ['breakMinutes', '31', 0, 30],
    ['halfTimeMinutes', '', 0, 30],
    ['halfTimeMinutes', '31', 0, 30],
  ])('%s refuses "%s" with the limits %i–%i', async (field, text, min, max) => {
    await expect(submitForm({ [field]: text })).rejects.toMatchObject({
      errors: [{ key: field, min, max }],
    });
  });

  test.each([
    ['1', false, false],
    ['2', false, true],
    ['3', true, false],
    ['4', true, true],
    ['', true, true],
  ])('a period count of "%s" shows break=%p and half-time=%p', (text, hasBreak, hasHalfTime) => {
    expect(getBreakFields(text)).toEqual({ hasBreak, hasHalfTime });
  });

  test('two periods store a break of 0, whatever the hidden field holds', async () => {
    await expect(submitForm({ periodCount: '2', breakMinutes: '99' })).resolves.toMatchObject({
      breakSeconds: 0,
      halfTimeBreakSeconds: 600,
    });
  });

  test.each([
    ['outdoor', 120, 300],
    ['indoor', 60, 120],
  ])('a custom %s match has cards of %i and %i s', async (variant, greenSeconds, yellowSeconds) => {
    await expect(submitForm({ variant })).resolves.toMatchObject({ greenSeconds, yellowSeconds });
  });
});

describe('temperature', () => {
  test.each([
    ['', 'C', null],
    ['0', 'C', 0],
    ['-0', 'C', 0],
    ['12,5', 'C', 12.5],
    ['−5', 'C', -5],
    ['18°', 'C', 18],
    ['-30', 'C', -30],
    ['60', 'C', 60],
    ['−22', 'F', -22],
    ['140', 'F', 140],
  ])('accepts "%s" in °%s as %p', async (temperature, tempUnit, expectedTemperature) => {
    await expect(submitForm({ temperature, tempUnit })).resolves.toMatchObject({
      temperature: expectedTemperature,
      tempUnit,
    });
  });

  test.each([
    ['61', 'C', -30, 60],
    ['-31', 'C', -30, 60],
    ['1e1', 'C', -30, 60],
    ['abc', 'C', -30, 60],
    ['140.1', 'F', -22, 140],
    ['-23', 'F', -22, 140],
  ])('refuses "%s" in °%s with the limits %i to %i', async (temperature, unit, min, max) => {
    await expect(submitForm({ temperature, tempUnit: unit })).rejects.toMatchObject({
      errors: [{ key: 'temperature', min, max, unit }],
    });
  });
});

describe.each([
  ['location', 100],
  ['notes', 2000],
])('%s', (field, max) => {
  test(`accepts ${max} characters`, async () => {
    await expect(submitForm({ [field]: 'a'.repeat(max) })).resolves.toMatchObject({
      [field]: 'a'.repeat(max),
    });
  });

  test('refuses one more and gives the limit', async () => {
    await expect(submitForm({ [field]: 'a'.repeat(max + 1) })).rejects.toMatchObject({
      errors: [{ key: field, max }],
    });
  });

  test('stores blank text as null', async () => {
    await expect(submitForm({ [field]: '  ' })).resolves.toMatchObject({ [field]: null });
  });
});

test('saves an unedited form as the same details', async () => {
  const details = buildDetails({
    presetId: 'nl-outdoor-club',
    temperature: 0,
    location: 'Pitch 2',
  });

  await expect(submitForm(toFormValues(details, String))).resolves.toEqual(details);
});
