const { assertText, createMatch, finishPeriod } = require('../helpers/matchSteps');
const { saveScreenshot, testOnPhone } = require('../helpers/testOnPhone');

async function takeAttempt(phone, expectedTeamName, outcome) {
  await assertText(phone, 'shoot-out-title', expectedTeamName);
  await phone.tap('Start timer');
  await phone.advanceTime(4000);
  await phone.tap(outcome);
}

testOnPhone('decides a drawn indoor match in sudden death, across a reload', async (phone) => {
  await createMatch(phone, {
    homeName: 'Oakfield',
    awayName: 'Harbour',
    country: 'Netherlands',
    choices: ['Indoor'],
  });
  await phone.tap('Start 1st half');
  await phone.swipeBall('home');
  await finishPeriod(phone, 'Time! End of 1st half');
  await phone.tap('Start 2nd half');
  await phone.swipeBall('away');
  await finishPeriod(phone, 'Time! End of match');

  await phone.tap('Start shoot-out');
  await phone.tap('Harbour', 'radio');
  await phone.tap('Start shoot-out');
  await takeAttempt(phone, 'Harbour', 'Scored');
  await takeAttempt(phone, 'Oakfield', 'Scored');
  await takeAttempt(phone, 'Harbour', 'Missed');
  await assertText(phone, 'shoot-out-title', 'Oakfield');

  await phone.waitBetweenTaps();
  await phone.reload();
  await phone.tap(/^Oakfield 1–1 Harbour/);
  await phone.tap('Continue shoot-out');
  await takeAttempt(phone, 'Oakfield', 'Missed');
  await takeAttempt(phone, 'Harbour', 'Scored');
  await takeAttempt(phone, 'Oakfield', 'Scored');
  await saveScreenshot(phone, 'knock-out-sudden-death');
  await takeAttempt(phone, 'Oakfield', 'Scored');
  await takeAttempt(phone, 'Harbour', 'Missed');
  await phone.tap('Done');

  await assertText(phone, 'final-score', '1–1');
  await phone.page.getByText('(3–2 shoot-out)').waitFor();
});
