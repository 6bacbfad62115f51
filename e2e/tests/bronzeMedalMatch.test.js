const assert = require('node:assert/strict');

const {
  assertText,
  createMatch,
  finishPeriod,
  playUntil,
  readButtonNames,
  readRemainingMs,
} = require('../helpers/matchSteps');
const { saveScreenshot, testOnPhone } = require('../helpers/testOnPhone');

testOnPhone("plays the men's bronze medal match of Paris 2024 across a reload", async (phone) => {
  await createMatch(phone, {
    homeName: 'India',
    awayName: 'Spain',
    country: 'International (FIH)',
  });
  await phone.tap('Start 1st quarter');
  await finishPeriod(phone, 'Time! End of 1st quarter');

  await phone.tap('Start 2nd quarter');
  await playUntil(phone, '12:50');
  await phone.swipeBall('away');
  await assertText(phone, 'away-score', '1');

  await playUntil(phone, '08:00');
  await phone.reload();
  await phone.tap(/^India 0–1 Spain/);
  const remainingMs = await readRemainingMs(phone);
  assert.ok(remainingMs <= 480_000 && remainingMs > 420_000, `remainingMs=${remainingMs}`);
  await saveScreenshot(phone, 'bronze-after-reload');

  await playUntil(phone, '00:15');
  await phone.swipeBall('home');
  await assertText(phone, 'home-score', '1');
  await finishPeriod(phone, 'Time! End of 2nd quarter');
  await saveScreenshot(phone, 'bronze-half-time');

  await phone.tap('Start 3rd quarter');
  await playUntil(phone, '12:50');
  await phone.swipeBall('home');
  await assertText(phone, 'home-score', '2');
  await finishPeriod(phone, 'Time! End of 3rd quarter');
  await phone.tap('Start 4th quarter');
  await finishPeriod(phone, 'Time! End of match');

  await assertText(phone, 'final-score', '2–1');
  assert.deepEqual(await readButtonNames(phone, /^Goal ·/), [
    'Goal · Spain · minute 18',
    'Goal · India · minute 30',
    'Goal · India · minute 33',
  ]);
  await saveScreenshot(phone, 'bronze-summary');
});
