import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';

import { launchIntoLiveMatch, launchIntoMatch } from '../helpers/appScenarios';
import { advanceTime } from '../helpers/launchApp';
import { getClockText, getLiveScore } from '../helpers/screenReadings';
import { chooseMenuItem, getControl, press, queryControl } from '../helpers/userActions';

const mockWakeLocks = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockWakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => mockWakeLocks.delete(tag),
}));

describe('touch lock', () => {
  async function launchLocked(options) {
    await launchIntoLiveMatch(options);
    await chooseMenuItem('Touch lock');
  }

  async function holdUnlock(duration) {
    const user = userEvent.setup({ advanceTimers: advanceTime });
    await user.longPress(getControl('Unlock'), { duration });
  }

  test('keeps the running clock visible', async () => {
    await launchLocked();

    await advanceTime(2000);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(getClockText()).toBe('09:58');
  });

  test('ignores taps on the controls', async () => {
    await launchLocked();

    await press('Pause');
    await press('Add a goal to Riverside');
    await press('Back');

    expect(getControl('Pause')).toBeOnTheScreen();
    expect(getLiveScore()).toBe('0–0');
  });

  test('stays locked after a brief hold', async () => {
    await launchLocked();

    await holdUnlock(800);

    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });

  test('unlocks by holding', async () => {
    await launchLocked();

    await holdUnlock(1300);
    await press('Add a goal to Riverside');

    expect(queryControl('Unlock')).toBeNull();
    expect(getLiveScore()).toBe('1–0');
  });

  test('lets the alarm be stopped', async () => {
    await launchLocked({ playedMinutes: 14.95 });
    await advanceTime(3000);

    fireEvent.press(getControl('OK'));

    expect(screen.queryByText('Time! End of 1st quarter')).not.toBeOnTheScreen();
  });

  test('lasts through full time', async () => {
    await launchLocked({ playedMinutes: 59.95 });

    await advanceTime(3000);

    expect(getControl('Full time', 'heading')).toBeOnTheScreen();
    expect(getControl('Unlock')).toBeOnTheScreen();
  });
});

describe('swipe-back', () => {
  // The stack wraps each screen in one PanGestureHandler.
  const isSwipeBackEnabled = () =>
    screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;

  test('is off on Live match', async () => {
    await launchIntoLiveMatch();

    expect(isSwipeBackEnabled()).toBe(false);
  });

  test('follows the platform on the summary', async () => {
    await launchIntoMatch();

    expect(isSwipeBackEnabled()).toBe(Platform.OS === 'ios');
  });
});

describe('wake lock', () => {
  test.each([
    ['is held on Live match in a break', { playedMinutes: 15 }, true],
    ['is held on Live match in a pause', { playedMinutes: 5, isPaused: true }, true],
    ['is not held on the summary', {}, false],
  ])('%s', async (_, options, expectedIsHeld) => {
    await launchIntoMatch(options);

    expect(mockWakeLocks.size > 0).toBe(expectedIsHeld);
  });

  test.each([
    ['is held on the list while a clock runs', false, true],
    ['is released on the list while the clock is paused', true, false],
  ])('%s', async (_, isPaused, expectedIsHeld) => {
    await launchIntoLiveMatch({ isPaused });

    await press('Back');
    await advanceTime(2000);

    expect(mockWakeLocks.size > 0).toBe(expectedIsHeld);
  });
});
