import {
  createMatchState,
  HALF_TIME,
  NO_MATCH_STATE,
  PAUSED,
  START_MS,
} from '../../tests/native/helpers/companionStates';
// The extension selects the Android implementation under the iOS preset too.
import { createCompanion } from './companion.js';

const mockNativeModule = { show: jest.fn(), hide: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

async function publishStatus(matchOverrides) {
  await createCompanion().publish(createMatchState(matchOverrides));
  return JSON.parse(mockNativeModule.show.mock.lastCall[0]);
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(START_MS));

test('shows a countdown that is replaced by time-up at zero', async () => {
  expect(await publishStatus()).toEqual({
    channelName: 'Match status',
    title: 'Riverside 2–1 Northgate',
    current: { text: '2nd quarter', color: '#1F4FA3', chronometerBaseMs: START_MS + 504_000 },
    expiresAtMs: START_MS + 504_000,
    expired: { text: '0:00 · Time’s up · 2nd quarter', color: '#C62424', chronometerBaseMs: null },
  });
});

test('shows a paused clock as text', async () => {
  expect(await publishStatus(PAUSED)).toMatchObject({
    current: { text: '8:24 · Paused · 2nd quarter', color: '#FFB627', chronometerBaseMs: null },
    expiresAtMs: null,
    expired: null,
  });
});

test('counts an overrun break up from its end', async () => {
  const { expired } = await publishStatus(HALF_TIME);

  expect(expired).toEqual({
    text: 'Time’s up · Half-time',
    color: '#095C40',
    chronometerBaseMs: START_MS + 600_000,
  });
});

test('hides the notification when there is no match', async () => {
  await createCompanion().publish(NO_MATCH_STATE);

  expect(mockNativeModule.hide).toHaveBeenCalledTimes(1);
});

test('lets a command listener unsubscribe', () => {
  expect(createCompanion().onCommand(jest.fn())).not.toThrow();
});
