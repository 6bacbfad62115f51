import { screen } from '@testing-library/react-native';

import { buildMatch } from '../../dev/buildMatch';
import {
  advanceTime,
  launchApp,
  returnToForeground,
  sendToBackground,
  START_MS,
} from '../helpers/launchApp';
import {
  getControl,
  openMatch,
  press,
  swipeBall,
  swipeRow,
  typeText,
} from '../helpers/userActions';

function buildRunningMatch(options) {
  return buildMatch({ id: 'match', nowMs: START_MS, playedMinutes: 5, ...options });
}

async function openCustomForm() {
  await press('New match');
  await typeText('Home team', 'Riverside');
  await typeText('Away team', 'Northgate');
  await press('Rules');
  await press('Custom', 'radio');
}

test('1. a fresh install shows "No matches yet" and a New match button', async () => {
  await launchApp();

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  expect(getControl('New match')).toBeEnabled();
});

test('2. Netherlands outdoor fills the period fields and locks them', async () => {
  await launchApp();
  await press('New match');
  await press('Indoor', 'radio');

  await press('Rules');
  await press('Netherlands', 'radio');
  await press('Outdoor', 'radio');

  expect(screen.getByLabelText('Periods')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('15');
  expect(screen.getByLabelText('Periods')).toBeDisabled();
  expect(screen.getByLabelText('Minutes')).toBeDisabled();
});

test('3. a custom period length of 0 blocks Save with the 1–60 limit', async () => {
  await launchApp();
  await openCustomForm();

  await typeText('Minutes', '0');
  await press('Save');

  expect(screen.getByText(/1–60 minutes/)).toBeOnTheScreen();
  expect(screen.queryByTestId('match-clock')).not.toBeOnTheScreen();
});

test('4. swiping the home ball scores 1–0 and logs the goal in the current minute', async () => {
  await launchApp({ matches: [buildRunningMatch({ playedMinutes: 5.5 })] });
  await openMatch();

  await swipeBall('home');

  expect(screen.getByTestId('home-score')).toHaveTextContent('1');
  expect(screen.getByTestId('away-score')).toHaveTextContent('0');
  await press('Event log');
  expect(getControl('Goal · Riverside · minute 6')).toBeOnTheScreen();
});

test('5. "−" takes 1–0 to 0–0 and is then disabled', async () => {
  await launchApp({ matches: [buildRunningMatch({ incidents: [{ minute: 2, team: 'home' }] })] });
  await openMatch();

  await press('Remove a goal from Riverside');
  await press('Remove a goal from Riverside');

  expect(screen.getByTestId('home-score')).toHaveTextContent('0');
  expect(getControl('Remove a goal from Riverside')).toBeDisabled();
});

test('6. a clock at 10:00 shows 09:00 after 60 s in the background', async () => {
  await launchApp({ matches: [buildRunningMatch()] });
  await openMatch();
  expect(screen.getByTestId('match-clock')).toHaveTextContent('10:00');

  await sendToBackground();
  await advanceTime(60_000);
  await returnToForeground();

  expect(screen.getByTestId('match-clock')).toHaveTextContent('09:00');
});

test('7. a 1-minute period that ends in the background notifies with sound and leads to a break', async () => {
  const { alerts } = await launchApp();
  await openCustomForm();
  await typeText('Minutes', '1');
  await press('Save');
  await press('Start 1st quarter');

  await sendToBackground();
  await advanceTime(60_000);

  expect(alerts.getFiredAlerts()).toMatchObject([
    { title: 'Time! End of 1st quarter', sound: true },
  ]);
  await returnToForeground();
  expect(screen.getByText('Break left')).toBeOnTheScreen();
});

test('8. Add card opens the Paywall for a free user', async () => {
  await launchApp({ matches: [buildRunningMatch()] });
  await openMatch();

  await press('Add card');

  expect(getControl('Pushback Pro', 'heading')).toBeOnTheScreen();
  expect(getControl('Purchase')).toBeEnabled();
});

test('9. a green card loses only running time across a pause and notifies at 0', async () => {
  const { alerts } = await launchApp({ matches: [buildRunningMatch()], isSubscriber: true });
  await openMatch();
  await press('Add card');
  await press('Riverside', 'radio');
  await press('Green', 'radio');
  await press('7');
  await press('Save card');

  await advanceTime(20_000);
  await press('Pause');
  await advanceTime(30_000);
  await press('Resume');

  expect(getControl('Green card · #7 Riverside · 1:40 left')).toBeOnTheScreen();
  await advanceTime(100_000);
  expect(alerts.getFiredAlerts()).toMatchObject([
    { title: 'Green card over: #7 Riverside may return', fireAtMs: START_MS + 150_000 },
  ]);
});

test('10. Export report shares a PDF with the score, location, temperature and events', async () => {
  const match = buildMatch({
    id: 'match',
    nowMs: START_MS,
    details: { location: 'Pitch 2', temperature: 12 },
    incidents: [{ minute: 17.5, team: 'home', playerNumber: 10 }],
  });
  const { sharing } = await launchApp({ matches: [match], isSubscriber: true });
  await openMatch();

  await press('Export report');

  const [{ type, fileName, html }] = sharing.sharedItems;
  expect(type).toBe('pdf');
  expect(fileName).toMatch(/Riverside.*Northgate.*\.pdf$/);
  ['1–0', 'Pitch 2', '12\u00a0°C', '18′', '#10'].forEach((text) => expect(html).toContain(text));
});

test('11. swiping a row left and confirming leaves the empty state and no notification', async () => {
  const { alerts } = await launchApp({ matches: [buildRunningMatch()] });
  expect(alerts.getPendingAlerts()).not.toEqual([]);

  await swipeRow('match');
  await press('Delete');

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  expect(alerts.getPendingAlerts()).toEqual([]);
});

test('12. England outdoor says "Needs an internet connection" while offline', async () => {
  const { browser, connectivity } = await launchApp();
  connectivity.isOffline = true;
  await press('Rules');

  await press('England, Outdoor: Federation website', 'link');

  expect(screen.getByText('Needs an internet connection')).toBeOnTheScreen();
  expect(browser.openedUrls).toEqual([]);
});
