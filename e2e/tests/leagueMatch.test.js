const assert = require('node:assert/strict');

const {
  assertText,
  createMatch,
  finishPeriod,
  MINUTE_MS,
  openMenuItem,
  playUntil,
  readButtonNames,
  readRemainingMs,
} = require('../helpers/matchSteps');
const { saveScreenshot, testOnPhone } = require('../helpers/testOnPhone');

testOnPhone(
  'plays 4 × 17.5 minutes with a forgotten restart and a goal after time',
  async (phone) => {
    await createMatch(phone, {
      homeName: 'Riverside',
      awayName: 'Northgate',
      country: 'Netherlands',
      choices: ['Club'],
    });
    await phone.tap('Start 1st quarter');
    await playUntil(phone, '10:20');
    await phone.swipeBall('away');
    await saveScreenshot(phone, 'league-goal');
    await phone.tap('Pause');
    const pausedAtMs = await readRemainingMs(phone);

    await phone.advanceTime(MINUTE_MS);
    await phone.page.getByText('The clock is still paused').waitFor();
    await saveScreenshot(phone, 'league-reminder');
    await phone.tap('OK');
    await openMenuItem(phone, 'Adjust clock');
    for (let stepCount = 0; stepCount < 4; stepCount += 1) {
      await phone.tap('Take 10 s off the clock');
    }
    await phone.tap('Apply');
    assert.equal(await readRemainingMs(phone), pausedAtMs - 40_000);
    await phone.tap('Resume');
    await finishPeriod(phone, 'Time! End of 1st quarter');

    await phone.tap('Start 2nd quarter');
    await playUntil(phone, '16:50');
    await phone.swipeBall('away');
    await assertText(phone, 'away-score', '2');
    await phone.tap('Undo');
    await phone.swipeBall('home');
    await phone.swipeBall('away', { deltaX: -90, deltaY: -30 });
    await finishPeriod(phone, 'Time! End of 2nd quarter');
    await phone.tap('Start 3rd quarter');
    await finishPeriod(phone, 'Time! End of 3rd quarter');
    await phone.tap('Start 4th quarter');
    await playUntil(phone, '00:20');
    await phone.tap('Corner');
    await finishPeriod(phone, 'Time! End of match');
    await saveScreenshot(phone, 'league-full-time');

    await phone.tap('Goal after time');
    await phone.tap('Riverside');

    await assertText(phone, 'final-score', '2–1');
    assert.deepEqual(await readButtonNames(phone, /^Goal ·/), [
      'Goal · Northgate · minute 8',
      'Goal · Riverside · minute 19',
      'Goal · Riverside · minute 70',
    ]);
    await saveScreenshot(phone, 'league-summary');
  },
);
