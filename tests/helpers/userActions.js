import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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

async function firePanGesture(testId, movement) {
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
  return firePanGesture(`${team}-ball`, movement);
}

export function swipeRow(matchId, translationX = -130) {
  return firePanGesture(`swipe-${matchId}`, { translationX });
}

/** Opens the first match of the list. */
export function openMatch() {
  return press(/^Riverside \d+–\d+ Northgate/);
}

export function queryControl(name, role = 'button') {
  return screen.queryAllByRole(role, { name }).at(-1) ?? null;
}

/** Sends both taps before anything asynchronous has run. */
export async function doubleTap(name, role) {
  const control = getControl(name, role);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime(0);
}

export async function chooseMenuItem(name) {
  await press('More options');
  await press(name, 'menuitem');
}

/** Opens the dialog of the control `name`, and picks `optionName` in it. */
export async function chooseOption(name, optionName) {
  await press(name);
  await press(optionName, 'radio');
}

export async function pressEach(names) {
  for (const name of names) {
    await press(name);
  }
}

export async function performAccessibilityAction(name, actionName) {
  const control = getControl(name);
  if (!control.props.accessibilityActions?.some((action) => action.name === actionName)) {
    throw new Error(`Control name=${name} does not declare actionName=${actionName}`);
  }
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** A screen reader's double tap on a control that is otherwise used by a gesture. */
export async function activateWithScreenReader(name) {
  if (Platform.OS === 'android') {
    await performAccessibilityAction(name, 'activate');
    return;
  }
  fireEvent(getControl(name), 'accessibilityTap');
  await advanceTime(0);
}

export async function fillTeamNames(homeName = 'Riverside', awayName = 'Northgate') {
  await typeText('Home team', homeName);
  await typeText('Away team', awayName);
}

/** Saves a card from Live match. `keys` are the labels of the keypad's keys. */
export async function addCard({ team = 'Northgate', colour = 'Green', keys = ['7'] } = {}) {
  await press('Add card');
  await press(team, 'radio');
  await press(colour, 'radio');
  await pressEach(keys);
  await press('Save card');
}
