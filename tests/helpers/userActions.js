import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './launchApp';

// None of these advances the clock, so a test's readings are exact.

/** Returns the topmost control with this name, so a dialog's goes before its screen's. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function press(name, role) {
  fireEvent.press(getControl(name, role));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function pan(testId, movement) {
  const event = { translationX: 0, translationY: 0, velocityY: 0, ...movement };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  );
  await advanceTime(0);
}

export function swipeBall(team, movement = { translationY: -130 }) {
  return pan(`${team}-ball`, movement);
}

export function swipeRow(matchId, translationX = -130) {
  return pan(`swipe-${matchId}`, { translationX });
}

/** Opens the first match of the list. */
export function openMatch() {
  return press(/^Riverside \d+–\d+ Northgate/);
}
