import { screen } from '@testing-library/react-native';

import { launchIntoLiveMatch, TAP_INTERVAL_MS, waitInBackground } from '../helpers/appScenarios';
import { advanceTime, restartApp } from '../helpers/launchApp';
import {
  getActiveCardLabels,
  getClockText,
  getEventLabels,
  getFinalScore,
  getLiveScore,
} from '../helpers/screenReadings';
import {
  chooseMenuItem,
  doubleTap,
  getControl,
  openMatch,
  press,
  pressEach,
  queryControl,
  swipeBall,
} from '../helpers/userActions';

const THREE_SECONDS_LEFT = 14.95;

function buildGreenCard(minute) {
  return { minute, team: 'away', card: 'green', playerNumber: 7 };
}

describe('clock states', () => {
  test.each([
    ['ready', { playedMinutes: 0 }, '15:00', ['1st quarter', 'Ready'], 'Start 1st quarter'],
    ['running', { playedMinutes: 21.6 }, '08:24', ['2nd quarter', '22′'], 'Pause'],
    [
      'paused',
      { playedMinutes: 21.6, isPaused: true },
      '08:24',
      ['Paused for 0:00', '2nd quarter · 22′'],
      'Resume',
    ],
    ['in a break', { playedMinutes: 15 }, '02:00', ['Break', 'Break left'], 'Start 2nd quarter'],
    ['at half-time', { playedMinutes: 30 }, '10:00', ['Half-time'], 'Start 3rd quarter'],
  ])('shows a match that is %s', async (_, options, expectedClock, expectedLabels, buttonName) => {
    await launchIntoLiveMatch(options);

    expect(getClockText()).toBe(expectedClock);
    expectedLabels.forEach((label) => expect(screen.getByText(label)).toBeOnTheScreen());
    expect(getControl(buttonName)).toBeEnabled();
  });

  test('changes the displayed second exactly on its boundary', async () => {
    await launchIntoLiveMatch({ playedMinutes: 0 });
    await press('Start 1st quarter');

    await advanceTime(999);
    expect(getClockText()).toBe('15:00');
    await advanceTime(1);

    expect(getClockText()).toBe('14:59');
  });

  test('holds the clock and counts the pause', async () => {
    await launchIntoLiveMatch();

    await press('Pause');
    await advanceTime(12_000);

    expect(getClockText()).toBe('10:00');
    expect(screen.getByText('Paused for 0:12')).toBeOnTheScreen();
  });

  test('counts up once a break overruns, without starting the clock', async () => {
    await launchIntoLiveMatch({ playedMinutes: 15 });

    await waitInBackground(119_000);
    await advanceTime(6000);

    expect(screen.getByText('Break over by')).toBeOnTheScreen();
    expect(getClockText()).toBe('+0:05');
    expect(getControl('Start 2nd quarter')).toBeOnTheScreen();
  });

  test('starts the next period from a break', async () => {
    await launchIntoLiveMatch({ playedMinutes: 15 });
    await advanceTime(1000);

    await press('Start 2nd quarter');
    await advanceTime(2000);

    expect(screen.getByText('2nd quarter')).toBeOnTheScreen();
    expect(getClockText()).toBe('14:58');
  });

  test('shows the summary when the last period runs out', async () => {
    await launchIntoLiveMatch({ playedMinutes: 45 + THREE_SECONDS_LEFT });

    await advanceTime(3000);

    expect(getControl('Full time', 'heading')).toBeOnTheScreen();
    expect(screen.getByText('Time! End of match')).toBeOnTheScreen();
  });

  test('counts a double tap on Pause once', async () => {
    await launchIntoLiveMatch();

    await press('Pause');
    await advanceTime(200);
    await press('Resume');

    expect(getControl('Resume')).toBeOnTheScreen();
  });

  test('accepts Resume half a second after Pause', async () => {
    await launchIntoLiveMatch();

    await press('Pause');
    await advanceTime(TAP_INTERVAL_MS);
    await press('Resume');

    expect(getControl('Pause')).toBeOnTheScreen();
  });

  test('does not start the next period on a Pause that lands just after time ran out', async () => {
    await launchIntoLiveMatch({ playedMinutes: THREE_SECONDS_LEFT });
    await advanceTime(3200);

    await press(/^(Pause|Start 2nd quarter)$/);

    expect(screen.getByText('Break left')).toBeOnTheScreen();
  });
});

describe('End period and End match', () => {
  test('keeps the clock running when End period is cancelled', async () => {
    await launchIntoLiveMatch();
    await press('End period');

    await press('Cancel');
    await advanceTime(2000);

    expect(getClockText()).toBe('09:58');
  });

  test('starts the break when End period is confirmed', async () => {
    await launchIntoLiveMatch();

    await pressEach(['End period', 'End period']);

    expect(screen.getByText('Break left')).toBeOnTheScreen();
    expect(getControl('End period')).toBeDisabled();
  });

  test('logs one period end when the dialog is confirmed after time ran out', async () => {
    await launchIntoLiveMatch({ playedMinutes: THREE_SECONDS_LEFT });
    await press('End period');
    await advanceTime(5000);

    await press('End period');
    await press('Event log');

    expect(getEventLabels()).toEqual([
      'Start of 1st quarter · minute 0',
      'End of 1st quarter · minute 15',
    ]);
  });

  test('warns that ending the last period finishes the match', async () => {
    await launchIntoLiveMatch({ playedMinutes: 50 });

    await press('End period');

    expect(
      screen.getByText('This is the last period, so the match will be finished.'),
    ).toBeOnTheScreen();
  });

  test('keeps the match running when End match is cancelled', async () => {
    await launchIntoLiveMatch();
    await chooseMenuItem('End match');

    await press('Cancel');

    expect(getControl('Pause')).toBeOnTheScreen();
  });

  test('finishes the match in minute 20 when End match is confirmed there', async () => {
    await launchIntoLiveMatch({ playedMinutes: 20, incidents: [{ minute: 3, team: 'home' }] });
    await chooseMenuItem('End match');

    await press('End match');

    expect(getFinalScore()).toBe('1–0');
    await chooseMenuItem('Event log');
    expect(getEventLabels().at(-1)).toBe('End of 2nd quarter · minute 20');
  });
});

describe('after the app was killed', () => {
  test('shows the score and the true time', async () => {
    const services = await launchIntoLiveMatch();
    await swipeBall('home');

    await restartApp(services, { closedMs: 90_000 });
    await openMatch();

    expect(getClockText()).toBe('08:30');
    expect(getLiveScore()).toBe('1–0');
  });

  test('shows the break and its banner three hours later, without a second alarm', async () => {
    const services = await launchIntoLiveMatch();

    await restartApp(services, { closedMs: 3 * 3_600_000 });
    await openMatch();

    expect(screen.getByText('Time! End of 1st quarter')).toBeOnTheScreen();
    expect(getControl('Start 2nd quarter')).toBeOnTheScreen();
    expect(services.alarm.playedSignals).toEqual([]);
  });

  test('pauses and says why when the device time has been set back', async () => {
    const services = await launchIntoLiveMatch();

    await restartApp(services, { closedMs: -3_600_000 });
    await openMatch();

    expect(screen.getByText(/because the phone’s clock was set back/)).toBeOnTheScreen();
    expect(getControl('Resume')).toBeOnTheScreen();
  });
});

describe('Adjust clock', () => {
  test.each([
    ['running', false],
    ['paused', true],
  ])('moves a %s clock and its card by 40 s of play', async (_, isPaused) => {
    await launchIntoLiveMatch({ isPaused, incidents: [buildGreenCard(4.5)] });
    await chooseMenuItem('Adjust clock');

    await pressEach([...Array(4).fill('Take 10 s off the clock'), 'Apply']);

    expect(getClockText()).toBe('09:20');
    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 0:50 left']);
  });

  test('counts a card down from its full duration after winding back past its start', async () => {
    await launchIntoLiveMatch({ incidents: [buildGreenCard(4.5)] });
    await chooseMenuItem('Adjust clock');

    await pressEach(['Put 1 min back on the clock', 'Apply']);
    await advanceTime(1000);

    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 1:59 left']);
  });

  test('records its steps as one log entry', async () => {
    await launchIntoLiveMatch();
    await chooseMenuItem('Adjust clock');

    await pressEach(['Take 1 min off the clock', 'Put 1 s back on the clock', 'Apply']);
    await press('Event log');

    expect(getEventLabels().slice(1)).toEqual(['Clock adjusted · +0:59 of play · minute 6']);
  });

  test.each([
    [14.5, 'Take 1 min off the clock', '00:01'],
    [0.5, 'Put 1 min back on the clock', '15:00'],
  ])('stays within the period at %d minutes played', async (playedMinutes, step, expectedClock) => {
    await launchIntoLiveMatch({ playedMinutes, isPaused: true });
    await chooseMenuItem('Adjust clock');

    await pressEach([step, 'Apply']);

    expect(getClockText()).toBe(expectedClock);
  });

  test('changes nothing when cancelled', async () => {
    await launchIntoLiveMatch();
    await chooseMenuItem('Adjust clock');

    await pressEach(['Take 1 min off the clock', 'Cancel']);

    expect(getClockText()).toBe('10:00');
  });

  test('closes when the period runs out', async () => {
    await launchIntoLiveMatch({ playedMinutes: THREE_SECONDS_LEFT });
    await chooseMenuItem('Adjust clock');

    await advanceTime(3000);

    expect(queryControl('Apply')).toBeNull();
  });
});

describe('Reopen period', () => {
  const ENDED_AT_06_12 = { playedMinutes: 8.8, incidents: [buildGreenCard(8.8 - 80 / 60)] };

  test('returns paused to 06:12 with the card at 0:40 after End period', async () => {
    await launchIntoLiveMatch(ENDED_AT_06_12);
    await pressEach(['End period', 'End period']);
    await advanceTime(5000);

    await chooseMenuItem('Reopen period');

    expect(getClockText()).toBe('06:12');
    expect(getControl('Resume')).toBeOnTheScreen();
    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 0:40 left']);
  });

  test('returns from the summary after End match', async () => {
    await launchIntoLiveMatch(ENDED_AT_06_12);
    await chooseMenuItem('End match');
    await press('End match');

    await chooseMenuItem('Reopen period');

    expect(getClockText()).toBe('06:12');
    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 0:40 left']);
  });

  test('is no longer offered after the next Start', async () => {
    await launchIntoLiveMatch();
    await pressEach(['End period', 'End period', 'Start 2nd quarter']);

    await press('More options');

    expect(getControl('End match', 'menuitem')).toBeOnTheScreen();
    expect(queryControl('Reopen period', 'menuitem')).toBeNull();
  });
});

describe('penalty-corner timer', () => {
  const STOP_LABEL = 'Stop penalty corner timer';

  test.each([
    ['nl-outdoor', '0:40'],
    ['nl-indoor', '0:30'],
  ])('starts with one tap under %s at %s', async (presetId, expectedCountdown) => {
    await launchIntoLiveMatch({ details: { presetId } });

    await press('Corner');

    expect(getControl(STOP_LABEL)).toHaveAccessibilityValue({ text: expectedCountdown });
  });

  test('runs while the match clock is paused', async () => {
    await launchIntoLiveMatch({ isPaused: true });
    await press('Corner');

    await advanceTime(5000);

    expect(screen.getByText('0:35')).toBeOnTheScreen();
    expect(getClockText()).toBe('10:00');
  });

  test('signals at 10 s left and at 0, and can then be started again', async () => {
    const { alarm } = await launchIntoLiveMatch();
    await press('Corner');

    await advanceTime(30_000);
    expect(alarm.playedSignals).toMatchObject([{ alertType: 'corner_warning' }]);
    await advanceTime(10_000);

    expect(alarm.playedSignals.slice(1)).toMatchObject([{ alertType: 'corner_end' }]);
    expect(getControl('Corner')).toBeOnTheScreen();
  });

  test('stops with a second tap', async () => {
    await launchIntoLiveMatch();
    await press('Corner');
    await advanceTime(TAP_INTERVAL_MS);

    await press(STOP_LABEL);

    expect(getControl('Corner')).toBeOnTheScreen();
  });

  test('keeps running after a double tap', async () => {
    await launchIntoLiveMatch();

    await doubleTap('Corner');

    expect(getControl(STOP_LABEL)).toBeOnTheScreen();
  });
});
