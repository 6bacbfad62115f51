import { act, screen } from '@testing-library/react-native';

import { launchIntoLiveMatch, launchIntoMatch, waitInBackground } from '../helpers/appScenarios';
import { advanceTime } from '../helpers/launchApp';
import { getActiveCardLabels, getEventLabels } from '../helpers/screenReadings';
import {
  addCard,
  chooseMenuItem,
  doubleTap,
  getControl,
  press,
  pressEach,
  queryControl,
  typeText,
} from '../helpers/userActions';

function buildCard(minute, card, playerNumber, team = 'away') {
  return { minute, team, card, playerNumber };
}

function launchAsSubscriber(options) {
  return launchIntoLiveMatch({ isSubscriber: true, ...options });
}

async function openCardForm(options) {
  const services = await launchAsSubscriber(options);
  await press('Add card');
  await press('Northgate', 'radio');
  return services;
}

describe('Add card', () => {
  test('saves a card for a one-digit number in five taps', async () => {
    await launchAsSubscriber();

    await press('Add card');
    await press('Northgate', 'radio');
    await press('Yellow', 'radio');
    await press('7');
    await press('Save card');

    expect(getActiveCardLabels()).toEqual(['Yellow card · #7 Northgate · 5:00 left']);
  });

  test.each([
    [['Staff'], 'Northgate staff'],
    [['0'], '#0 Northgate'],
    [['0', '7'], '#7 Northgate'],
    [['9', '8', 'Delete digit', '9'], '#99 Northgate'],
  ])('gives the card after the keys %j to %s', async (keys, expectedHolder) => {
    await launchAsSubscriber();

    await addCard({ keys });

    expect(getActiveCardLabels()).toEqual([`Green card · ${expectedHolder} · 2:00 left`]);
  });

  test.each([
    [['1', '0', '0'], 'Enter a whole number, 0–99.'],
    [[], 'Enter a number, or choose Staff.'],
  ])('refuses the keys %j', async (keys, expectedError) => {
    await openCardForm();

    await pressEach([...keys, 'Save card']);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('refuses a card without a team', async () => {
    await launchAsSubscriber();

    await pressEach(['Add card', '7', 'Save card']);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the team.');
  });

  test('refuses a minute that has not been played', async () => {
    await openCardForm();
    await typeText('Minute', '6');

    await pressEach(['7', 'Save card']);

    expect(screen.getByText('Enter a minute that has been played: 0–5.')).toBeOnTheScreen();
  });

  test('keeps the minute in which the form opened', async () => {
    await openCardForm();
    await advanceTime(3000);

    await pressEach(['7', 'Save card', 'Event log']);

    expect(getEventLabels().at(-1)).toBe('Green card · Northgate · #7 · 2 min · minute 5');
  });

  test.each([
    ['Green', 'Duration: 1 min'],
    ['Yellow', 'Duration: 2 min'],
  ])('prefills an indoor %s card with "%s"', async (colour, expectedLabel) => {
    await openCardForm({ details: { presetId: 'nl-indoor' } });

    await press(colour, 'radio');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('does not shorten a card below one minute', async () => {
    await openCardForm();

    await press('Decrease: Duration');

    expect(screen.getByLabelText('Duration: 1 min')).toBeOnTheScreen();
    expect(getControl('Decrease: Duration')).toBeDisabled();
  });

  test('logs a red card without a countdown or a notification', async () => {
    const { alerts } = await launchAsSubscriber();

    await addCard({ colour: 'Red' });

    expect(getActiveCardLabels()).toEqual([]);
    expect(alerts.getPendingAlerts().map((alert) => alert.alertType)).not.toContain('card_expiry');
    await press('Event log');
    expect(getEventLabels().at(-1)).toBe('Red card · Northgate · #7 · minute 5');
  });

  test('shows the earlier cards of that player only', async () => {
    await openCardForm({
      incidents: [buildCard(1, 'green', 7), buildCard(2, 'yellow', 7, 'home')],
    });

    await press('7');

    expect(screen.getByText(/^Had a /)).toHaveTextContent('Had a green card at 1′');
  });

  test('keeps the clock and Pause in view', async () => {
    await openCardForm();
    await advanceTime(2000);

    await press('Pause');
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveTextContent('09:58');
    expect(getControl('Save card')).toBeOnTheScreen();
  });

  test('saves one card on a double tap', async () => {
    await openCardForm();
    await press('7');

    await doubleTap('Save card');

    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 2:00 left']);
  });

  test('adds a card after full time to the last minute', async () => {
    await launchIntoMatch({ isSubscriber: true });
    await chooseMenuItem('Add card');

    await press('Riverside', 'radio');
    await press('Red', 'radio');
    await pressEach(['4', 'Save card']);

    expect(getEventLabels()).toEqual(['Red card · Riverside · #4 · minute 60']);
  });
});

describe('the strip', () => {
  test('orders the cards by soonest expiry', async () => {
    await launchAsSubscriber({
      incidents: [
        buildCard(3, 'yellow', 14, 'home'),
        buildCard(4, 'green', 9),
        buildCard(4.5, 'green', 3, 'home'),
      ],
    });

    expect(getActiveCardLabels()).toEqual([
      'Green card · #9 Northgate · 1:00 left',
      'Green card · #3 Riverside · 1:30 left',
      'Yellow card · #14 Riverside · 3:00 left',
    ]);
  });

  test('removes an expired card and says that the player may return', async () => {
    await launchAsSubscriber({ incidents: [buildCard(3.05, 'green', 7)] });

    await advanceTime(3000);

    expect(getActiveCardLabels()).toEqual([]);
    expect(screen.getByText('Green card over: #7 Northgate may return')).toBeOnTheScreen();
  });

  test('holds a card given at 00:45 at 1:15 through the break', async () => {
    await launchAsSubscriber({ playedMinutes: 14.25 });
    await addCard();

    await waitInBackground(100_000);

    expect(screen.getByText('Break left')).toBeOnTheScreen();
    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 1:15 left']);
  });

  test('ends a carried-over card at 13:45 of the next period', async () => {
    await launchAsSubscriber({ playedMinutes: 15, incidents: [buildCard(14.25, 'green', 7)] });
    await advanceTime(1000);
    await press('Start 2nd quarter');
    await waitInBackground(74_000);
    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 0:01 left']);

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('13:45');
    expect(getActiveCardLabels()).toEqual([]);
  });

  test('leaves 8:00 when 5 minutes become 10 after 2 were served', async () => {
    await launchAsSubscriber({ incidents: [buildCard(3, 'yellow', 7)] });
    await press(/^Yellow card/);

    await pressEach([...Array(5).fill('Increase: Duration'), 'Save']);

    expect(getActiveCardLabels()).toEqual(['Yellow card · #7 Northgate · 8:00 left']);
  });

  test('deletes a card with its notification', async () => {
    const { alerts } = await launchAsSubscriber({ incidents: [buildCard(4, 'green', 7)] });
    await press(/^Green card/);

    await pressEach(['Delete', 'Delete']);

    expect(getActiveCardLabels()).toEqual([]);
    expect(alerts.getPendingAlerts().map((alert) => alert.alertType)).not.toContain('card_expiry');
  });
});

describe('after a lapse', () => {
  async function launchAndLapse() {
    const { billing } = await launchAsSubscriber({ incidents: [buildCard(4, 'green', 7)] });
    await act(() => billing.expireSubscription());
  }

  test('keeps a card counting down', async () => {
    await launchAndLapse();

    await advanceTime(2000);

    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 0:58 left']);
  });

  test('shows a card read-only', async () => {
    await launchAndLapse();

    await press(/^Green card/);

    expect(getControl('This card is read-only', 'heading')).toBeOnTheScreen();
    expect(queryControl('Save')).toBeNull();
    expect(queryControl('Delete')).toBeNull();
  });

  test('opens the Paywall in place of saving a card whose form was already open', async () => {
    const { billing } = await openCardForm();
    await press('7');
    await act(() => billing.expireSubscription());

    await press('Save card');

    expect(getControl('Pushback Pro', 'heading')).toBeOnTheScreen();
  });
});
