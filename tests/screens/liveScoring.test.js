import { screen } from '@testing-library/react-native';

import { launchIntoLiveMatch } from '../helpers/appScenarios';
import { advanceTime, restartApp } from '../helpers/launchApp';
import {
  getActiveCardLabels,
  getEventLabels,
  getLabels,
  getLiveScore,
} from '../helpers/screenReadings';
import {
  addCard,
  chooseMenuItem,
  doubleTap,
  getControl,
  openMatch,
  press,
  swipeBall,
} from '../helpers/userActions';

const HOME_GOAL = { minute: 2, team: 'home' };

describe('the ball', () => {
  test.each([
    ['a long swipe', { translationY: -130 }, '0–1'],
    ['a short, fast flick', { translationY: -40, velocityY: -900 }, '0–1'],
    ['a short, slow swipe', { translationY: -40, velocityY: -100 }, '0–0'],
    ['a fast twitch', { translationY: -15, velocityY: -2000 }, '0–0'],
    ['a sideways swipe', { translationX: 140, translationY: -130 }, '0–0'],
    ['a swipe away from the goal', { translationY: 130, velocityY: 900 }, '0–0'],
  ])('answers %s', async (_, movement, expectedScore) => {
    await launchIntoLiveMatch();

    await swipeBall('away', movement);

    expect(getLiveScore()).toBe(expectedScore);
  });

  test('scores in a break for the period just ended', async () => {
    await launchIntoLiveMatch({ playedMinutes: 15 });

    await swipeBall('home');
    await press('Event log');

    expect(getEventLabels()).toContain('Goal · Riverside · minute 15');
  });

  test('shows its hint until the first goal, and not after a restart', async () => {
    const queryHints = () =>
      screen.queryAllByText('Swipe up to score', { includeHiddenElements: true });
    const services = await launchIntoLiveMatch();
    expect(queryHints()).toHaveLength(2);

    await swipeBall('home');
    await restartApp(services);
    await openMatch();

    expect(queryHints()).toHaveLength(0);
  });
});

test('logs "+" as a correction', async () => {
  await launchIntoLiveMatch();

  await press('Add a goal to Northgate');

  expect(getLiveScore()).toBe('0–1');
  await press('Event log');
  expect(getEventLabels().at(-1)).toBe('Correction +1 · Northgate · minute 5');
});

describe('Undo', () => {
  test('is disabled while there is nothing to undo', async () => {
    await launchIntoLiveMatch();

    expect(getControl('Undo')).toBeDisabled();
  });

  test('leaves 0–0 and no log row after a goal, and says what it undid', async () => {
    await launchIntoLiveMatch();
    await swipeBall('home');

    await press('Undo');

    expect(getLiveScore()).toBe('0–0');
    expect(screen.getByText('Undone: Goal · Riverside · minute 5')).toBeOnTheScreen();
    await press('Event log');
    expect(getEventLabels()).toEqual(['Start of 1st quarter · minute 0']);
  });

  test('gives back the goal that "−" took', async () => {
    await launchIntoLiveMatch({ incidents: [HOME_GOAL] });
    await press('Remove a goal from Riverside');

    await press('Undo');

    expect(getLiveScore()).toBe('1–0');
  });

  test('removes the last card', async () => {
    await launchIntoLiveMatch({ isSubscriber: true, incidents: [HOME_GOAL] });
    await addCard();

    await press('Undo');

    expect(getActiveCardLabels()).toEqual([]);
    expect(getLiveScore()).toBe('1–0');
  });

  test('leaves a card alone without a subscription', async () => {
    const card = { minute: 4, team: 'away', card: 'green', playerNumber: 7 };
    await launchIntoLiveMatch({ incidents: [HOME_GOAL, card] });

    await press('Undo');

    expect(getActiveCardLabels()).toEqual(['Green card · #7 Northgate · 1:00 left']);
  });

  test('removes one goal on a double tap', async () => {
    await launchIntoLiveMatch({ incidents: [HOME_GOAL, HOME_GOAL] });

    await doubleTap('Undo');

    expect(getLiveScore()).toBe('1–0');
  });
});

describe('Swap sides', () => {
  test('puts the away team first', async () => {
    await launchIntoLiveMatch();

    await chooseMenuItem('Swap sides');

    expect(getLabels(/^Score for /)).toEqual(['Score for Northgate', 'Score for Riverside']);
  });

  test('still scores the home ball for home', async () => {
    await launchIntoLiveMatch();
    await chooseMenuItem('Swap sides');
    await advanceTime(1000);

    await swipeBall('home');
    await press('Back');

    expect(getControl(/^Riverside 1–0 Northgate/)).toBeOnTheScreen();
  });
});
