import { screen } from '@testing-library/react-native';

import { launchIntoMatch, TAP_INTERVAL_MS } from '../helpers/appScenarios';
import { advanceTime, restartApp } from '../helpers/launchApp';
import { getAlarmTypes, getFinalScore, getLabels } from '../helpers/screenReadings';
import {
  chooseMenuItem,
  doubleTap,
  getControl,
  openMatch,
  press,
  pressEach,
  queryControl,
} from '../helpers/userActions';

const TWO_ALL = ['home', 'away', 'home', 'away'].map((team, index) => ({
  minute: index + 1,
  team,
}));

/** `outcomes` has a "1" (scored) or "0" (missed) for each attempt. Home starts. */
function launchWithAttempts(outcomes) {
  const shootOutAttempts = [...outcomes.replaceAll(' ', '')].map((outcome) => outcome === '1');
  return launchIntoMatch({ incidents: TWO_ALL, shootOutAttempts });
}

async function openShootOut(outcomes = '') {
  const services = await launchWithAttempts(outcomes);
  await press('Continue shoot-out');
  return services;
}

/** Returns the team in the panel and the caption below it. */
function getTurn() {
  const caption = screen.getByText(/^(Attempt \d|Sudden death$|Winners)/);
  return [screen.getByTestId('shoot-out-title'), caption].map((text) => text.children.join(''));
}

function getTallies() {
  return getLabels(/^(Riverside|Northgate): \d/);
}

describe('setting up', () => {
  test('is not offered after a win', async () => {
    await launchIntoMatch({ incidents: TWO_ALL.slice(1) });

    expect(queryControl('Start shoot-out')).toBeNull();
  });

  test.each([
    ['nl-outdoor', 'Attempts per team: 5', 'Time per attempt: 8 s'],
    ['nl-indoor', 'Attempts per team: 3', 'Time per attempt: 6 s'],
  ])('is offered after a draw under %s', async (presetId, expectedAttempts, expectedTime) => {
    await launchIntoMatch({ details: { presetId } });

    await press('Start shoot-out');

    expect(screen.getByLabelText(expectedAttempts)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedTime)).toBeOnTheScreen();
  });

  test('starts with the chosen team and format', async () => {
    await launchIntoMatch();
    await press('Start shoot-out');

    await press('Northgate', 'radio');
    await pressEach(['Decrease: Attempts per team', 'Increase: Time per attempt']);
    await press('Start shoot-out');

    expect(getTurn()).toEqual(['Northgate', 'Attempt 1 of 4']);
    expect(screen.getByRole('timer')).toHaveTextContent('0:09');
  });

  test('changes who starts before the first attempt', async () => {
    await openShootOut();

    await chooseMenuItem('Change who starts and format');
    await press('Northgate', 'radio');
    await press('Start shoot-out');

    expect(getTurn()).toEqual(['Northgate', 'Attempt 1 of 5']);
  });
});

describe('attempts', () => {
  test('alternates the teams', async () => {
    await openShootOut();

    await press('Scored');
    expect(getTurn()).toEqual(['Northgate', 'Attempt 1 of 5']);
    await advanceTime(TAP_INTERVAL_MS);
    await press('Missed');

    expect(getTurn()).toEqual(['Riverside', 'Attempt 2 of 5']);
    expect(getTallies()).toEqual(['Riverside: 1, Scored', 'Northgate: 0, Missed']);
  });

  test('records one attempt on a double tap', async () => {
    await openShootOut();

    await doubleTap('Scored');

    expect(getTallies()).toEqual(['Riverside: 1, Scored', 'Northgate: 0']);
  });

  test('counts an attempt down and signals at 0', async () => {
    const { alarm } = await openShootOut();
    await press('Start timer');

    await advanceTime(3000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:05');
    await advanceTime(6000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:00');
    expect(getAlarmTypes(alarm)).toEqual(['attempt_end']);
  });

  test('resets the timer without a signal when the outcome is recorded', async () => {
    const { alarm } = await openShootOut();
    await press('Start timer');
    await advanceTime(3000);

    await press('Scored');
    await advanceTime(6000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:08');
    expect(getAlarmTypes(alarm)).toEqual([]);
  });

  test.each([
    ['decides 3–0 after three each', '10 10 1', 'Missed', ['Riverside', /^Winners/]],
    ['continues 3–1 after three each', '10 10 1', 'Scored', ['Riverside', /^Attempt 4 of 5$/]],
    [
      'lets the second team start sudden death',
      '11 11 11 11 1',
      'Scored',
      ['Northgate', /^Sudden/],
    ],
    ['takes the reply in sudden death', '11 11 11 11 11', 'Scored', ['Riverside', /^Sudden/]],
    ['decides sudden death on the reply', '11 11 11 11 11 1', 'Missed', ['Northgate', /^Winners/]],
  ])('%s', async (_, outcomes, outcome, [expectedTeam, expectedCaption]) => {
    await openShootOut(outcomes);

    await press(outcome);

    expect(getTurn()).toEqual([expectedTeam, expect.stringMatching(expectedCaption)]);
  });

  test('undoes the deciding attempt', async () => {
    await openShootOut('10 10 1');
    await press('Missed');

    await press('Undo');

    expect(getTurn()).toEqual(['Northgate', 'Attempt 3 of 5']);
  });

  test('continues after a restart', async () => {
    const services = await openShootOut('10');
    await press('Scored');

    await restartApp(services);
    await openMatch();
    await press('Continue shoot-out');

    expect(getTurn()).toEqual(['Northgate', 'Attempt 2 of 5']);
    expect(getTallies()).toEqual(['Riverside: 2, Scored, Scored', 'Northgate: 0, Missed']);
  });
});

describe('the result', () => {
  test('stays out of the match score in the summary', async () => {
    await openShootOut('11 10 10 0');

    await pressEach(['Missed', 'Done']);

    expect(getFinalScore()).toBe('2–2');
    expect(screen.getByText('(3–1 shoot-out)')).toBeOnTheScreen();
  });

  test('is part of the shared text', async () => {
    const { sharing } = await launchWithAttempts('11 10 10 00');

    await chooseMenuItem('Share result as text');

    expect(sharing.sharedItems[0].text).toContain('Riverside 2–2 Northgate (3–1 shoot-out)');
  });

  test('is offered again once the shoot-out is deleted', async () => {
    await openShootOut('10');

    await chooseMenuItem('Delete shoot-out');
    await press('Delete');

    expect(getFinalScore()).toBe('2–2');
    expect(getControl('Start shoot-out')).toBeOnTheScreen();
  });
});
