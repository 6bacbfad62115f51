import { createEventFormSchema, toEventFields } from './eventForm';

const schema = createEventFormSchema({ min: 0, max: 22 });

test.each([
  ['0', 0],
  ['07', 7],
  ['99', 99],
  ['', null],
])('accepts player number "%s" as %p', (playerNumber, expectedNumber) => {
  const values = { matchMinute: '22', playerNumber };

  expect(schema.isValidSync(values)).toBe(true);
  expect(toEventFields(values)).toMatchObject({ matchMinute: 22, playerNumber: expectedNumber });
});

test.each(['100', '-1', '7.5'])(
  'refuses player number "%s" and gives the limits',
  async (playerNumber) => {
    await expect(schema.validate({ matchMinute: '5', playerNumber })).rejects.toMatchObject({
      errors: [{ key: 'playerNumber', min: 0, max: 99 }],
    });
  },
);

test.each(['23', '', '2.5'])('refuses minute "%s" and gives the limits', async (matchMinute) => {
  await expect(schema.validate({ matchMinute, playerNumber: '' })).rejects.toMatchObject({
    errors: [{ key: 'matchMinute', min: 0, max: 22 }],
  });
});
