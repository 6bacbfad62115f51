import { screen } from '@testing-library/react-native';

import { buildTestMatch, launchIntoLiveMatch } from '../helpers/appScenarios';
import { advanceTime, launchApp, restartApp } from '../helpers/launchApp';
import { getLiveScore, getMatchRowLabels } from '../helpers/screenReadings';
import { hangCalls } from '../helpers/serviceFaults';
import { getControl, press, swipeBall } from '../helpers/userActions';

const READ_FAILED = 'Could not load your matches';
const NOT_SAVED = /^Not saved\./;

describe('a failed read', () => {
  function launchWithFailingReads() {
    return launchApp({
      matches: [buildTestMatch()],
      arrange: ({ storage }) => Object.assign(storage, { failsReads: true }),
    });
  }

  test('shows an error, never "No matches yet", for as long as it fails', async () => {
    await launchWithFailingReads();

    await press('Retry');

    expect(screen.getByText(READ_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText('No matches yet')).not.toBeOnTheScreen();
  });

  test('lists the matches once Retry succeeds', async () => {
    const { storage } = await launchWithFailingReads();
    storage.failsReads = false;

    await press('Retry');

    expect(getControl(/^Riverside 0–0 Northgate/)).toBeOnTheScreen();
  });

  test('shows a spinner and then the error when it hangs', async () => {
    await launchApp({ arrange: ({ storage }) => hangCalls(storage, 'getAllKeys') });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(screen.getByText(READ_FAILED)).toBeOnTheScreen();
  });
});

describe('an unreadable row', () => {
  function launchWithRow(key, text, matches = [buildTestMatch()]) {
    return launchApp({ matches, arrange: ({ storage }) => storage.multiSet([[key, text]]) });
  }

  test.each([
    [
      'pushback:match:other',
      '{"schemaVer',
      '1 match could not be read. It has been kept as it is.',
    ],
    [
      'pushback:match:other',
      '{"schemaVersion":2,"data":{}}',
      '1 match was saved by a newer Pushback. Update the app to open it.',
    ],
    ['pushback:settings', '[', 'Your settings could not be read, so the defaults apply.'],
  ])('%s holding %s is reported while the others load', async (key, text, expectedNotice) => {
    await launchWithRow(key, text);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(getMatchRowLabels()).toHaveLength(1);
  });

  test('is not mistaken for an empty list', async () => {
    await launchWithRow('pushback:match:other', '{', []);

    expect(screen.queryByText('No matches yet')).not.toBeOnTheScreen();
    expect(getControl('New match')).toBeOnTheScreen();
  });

  test('is kept when its notice is dismissed', async () => {
    const { storage } = await launchWithRow('pushback:match:other', '{');

    await press('Dismiss');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(await storage.multiGet(['pushback:match:other'])).toEqual([
      ['pushback:match:other', '{'],
    ]);
  });
});

describe('a failed write', () => {
  async function scoreWithFailingWrites() {
    const services = await launchIntoLiveMatch();
    services.storage.failsWrites = true;
    await swipeBall('home');
    await advanceTime(100);
    return services;
  }

  test('shows a lasting "Not saved" while the match goes on', async () => {
    await scoreWithFailingWrites();

    await advanceTime(10_000);

    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
    expect(getLiveScore()).toBe('1–0');
  });

  test('shows "Not saved" on other screens too', async () => {
    await scoreWithFailingWrites();

    await press('Back');

    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  });

  test('stores the goal and removes the notice once writing works again', async () => {
    const services = await scoreWithFailingWrites();

    services.storage.failsWrites = false;
    await advanceTime(2000);

    expect(screen.queryByText(NOT_SAVED)).not.toBeOnTheScreen();
    await restartApp(services);
    expect(getControl(/^Riverside 1–0 Northgate/)).toBeOnTheScreen();
  });
});
