import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildTestMatch, launchIntoLiveMatch } from '../helpers/appScenarios';
import { advanceTime, launchApp } from '../helpers/launchApp';
import { chooseMenuItem, getControl, press, queryControl, typeText } from '../helpers/userActions';

let backListeners = [];

// Only Android has the button. This stand-in lets the same tests run under the iOS preset.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

/** Calls the listeners as Android does: the newest first, until one returns true. */
async function pressBackButton() {
  await act(async () => [...backListeners].some((listener) => listener()));
  await advanceTime(0);
}

test('closes a dialog and stays on Live match', async () => {
  await launchIntoLiveMatch();
  await press('End period');

  await pressBackButton();

  expect(screen.queryByText('End this period now?')).not.toBeOnTheScreen();
  expect(getControl('Pause')).toBeOnTheScreen();
});

test('closes the overflow menu and stays on Live match', async () => {
  await launchIntoLiveMatch();
  await press('More options');

  await pressBackButton();

  expect(queryControl('End match', 'menuitem')).toBeNull();
  expect(getControl('Pause')).toBeOnTheScreen();
});

test('does not leave a locked Live match', async () => {
  await launchIntoLiveMatch();
  await chooseMenuItem('Touch lock');

  await pressBackButton();

  expect(getControl('Unlock')).toBeOnTheScreen();
});

test('closes the search', async () => {
  await launchApp({ matches: [buildTestMatch()] });
  await press('Search by team');

  await pressBackButton();

  expect(getControl('New match')).toBeOnTheScreen();
});

test('asks before it discards typed text', async () => {
  await launchApp();
  await press('New match');
  await typeText('Home team', 'Riverside');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
