const assert = require('node:assert/strict');

const MINUTE_MS = 60_000;

/** Fills in and saves the form. `choices` are the radio buttons to tap after the country. */
async function createMatch(phone, { homeName, awayName, country, choices = [], fields = {} }) {
  await phone.tap('New match');
  await phone.fill('Home team', homeName);
  await phone.fill('Away team', awayName);
  await phone.tap('Rules');
  await phone.tap(country, 'radio');
  for (const choice of choices) {
    await phone.tap(choice, 'radio');
  }
  for (const [label, text] of Object.entries(fields)) {
    await phone.fill(label, text);
  }
  await phone.tap('Save');
}

async function readRemainingMs(phone) {
  const [minutes, seconds] = (await phone.readText('match-clock')).split(':').map(Number);
  return minutes * MINUTE_MS + seconds * 1000;
}

/** Advances the running clock to a reading such as '12:30'. Real time keeps passing as well. */
async function playUntil(phone, reading) {
  const [minutes, seconds] = reading.split(':').map(Number);
  await phone.advanceTime((await readRemainingMs(phone)) - minutes * MINUTE_MS - seconds * 1000);
}

/** Lets the period run out and dismisses the banner, whose title it checks. */
async function finishPeriod(phone, expectedTitle) {
  await playUntil(phone, '00:00');
  await phone.page.getByText(expectedTitle, { exact: true }).waitFor();
  await phone.tap('OK');
  // The app ignores Start for a second after time runs out, in case it was meant as Pause.
  await phone.advanceTime(1000);
}

/** Asserts the text of `testId`, waiting for it to appear first. */
async function assertText(phone, testId, expectedText) {
  await phone.page.getByTestId(testId).filter({ hasText: expectedText }).waitFor();
  assert.equal(await phone.readText(testId), expectedText);
}

/** Returns the accessible names of the buttons that match `pattern`, in screen order. */
function readButtonNames(phone, pattern) {
  return phone.page
    .getByRole('button', { name: pattern })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
}

async function openMenuItem(phone, label) {
  await phone.tap('More options');
  await phone.tap(label, 'menuitem');
}

module.exports = {
  assertText,
  createMatch,
  finishPeriod,
  MINUTE_MS,
  openMenuItem,
  playUntil,
  readButtonNames,
  readRemainingMs,
};
