const assert = require('node:assert/strict');
const fs = require('node:fs/promises');

const {
  assertText,
  createMatch,
  finishPeriod,
  MINUTE_MS,
  playUntil,
  readButtonNames,
} = require('../helpers/matchSteps');
const { testOnPhone } = require('../helpers/testOnPhone');

testOnPhone(
  'goes from a purchase, through a card that crosses a break, to the report',
  async (phone) => {
    const fields = { Location: 'Pitch 2', Temperature: '12,5' };
    await createMatch(phone, {
      homeName: 'Riverside',
      awayName: 'Northgate',
      country: 'England',
      fields,
    });
    await phone.tap('Add card');
    await phone.tap('Purchase');
    await phone.page.getByText('Pushback Pro is unlocked.').waitFor();

    await phone.tap('Start 1st half');
    await phone.swipeBall('home');
    await playUntil(phone, '00:45');
    await phone.tap('Add card');
    await phone.tap('Northgate', 'radio');
    await phone.tap('7');
    await phone.tap('Save card');
    await finishPeriod(phone, 'Time! End of 1st half');

    const cardAtBreakStart = await readButtonNames(phone, /^Green card/);
    assert.match(cardAtBreakStart[0], /^Green card · #7 Northgate · 1:\d\d left$/);
    await phone.advanceTime(4 * MINUTE_MS);
    assert.deepEqual(await readButtonNames(phone, /^Green card/), cardAtBreakStart);

    await phone.tap('Start 2nd half');
    await playUntil(phone, '33:00');
    await phone.page.getByText('Green card over: #7 Northgate may return').waitFor();
    await finishPeriod(phone, 'Time! End of match');
    await assertText(phone, 'final-score', '1–0');

    const [download] = await Promise.all([
      phone.page.waitForEvent('download'),
      phone.tap('Export report'),
    ]);
    const html = await fs.readFile(await download.path(), 'utf8');
    for (const expectedText of [
      'Riverside',
      '1–0',
      'Pitch 2',
      '12.5\u00a0°C',
      'Green card',
      '35′',
    ]) {
      assert.ok(html.includes(expectedText), `The report lacks expectedText=${expectedText}`);
    }
  },
);
