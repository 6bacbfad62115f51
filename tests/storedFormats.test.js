import { createFakeServices } from '../dev/createFakeServices';
import { parseBackup } from '../src/match/backup';
import { getRemainingMs } from '../src/match/clock';
import { getResult } from '../src/match/result';
import { selectMatchById } from '../src/redux/matchesSlice';
import { selectIsSubscriber } from '../src/redux/sessionSlice';
import { selectSettings } from '../src/redux/settingsSlice';
import backupV1 from './fixtures/backup-v1.json';
import rowsV1 from './fixtures/rows-v1.json';
import { launchStore } from './helpers/launchStore';

// The fixtures are what version 1 wrote. They are never regenerated: a new format adds its own.

async function loadRows(rows) {
  jest.useFakeTimers({ now: backupV1.exportedAtMs });
  const services = createFakeServices();
  services.billing.failureCode = 'unavailable';
  await services.storage.multiSet(
    Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]),
  );
  const { store, stop } = await launchStore(services);
  stop();
  return store.getState();
}

describe('version 1 rows', () => {
  test('give the running match with its clock, score and cards', async () => {
    const match = selectMatchById(await loadRows(rowsV1), 'sample-running');

    expect(getRemainingMs(match, Date.now())).toBe(480_000);
    expect(getResult(match).score).toEqual({ home: 1, away: 1 });
    expect(match.cards.map((card) => card.colour)).toEqual(['green', 'yellow', 'green', 'red']);
  });

  test('give the finished match with its shoot-out', async () => {
    const match = selectMatchById(await loadRows(rowsV1), 'sample-shoot-out');

    expect(getResult(match).shootOutScore).toEqual({ home: 3, away: 1 });
  });

  test('give the settings', async () => {
    const settings = selectSettings(await loadRows(rowsV1));

    expect(settings).toMatchObject({ language: 'nl', sound: false, defaultPresetId: 'nl-indoor' });
  });

  test('give the cached entitlement', async () => {
    expect(selectIsSubscriber(await loadRows(rowsV1))).toBe(true);
  });
});

test('a version 1 backup gives both matches with all their events', () => {
  const matches = parseBackup(JSON.stringify(backupV1));

  expect(matches.map(({ id, state, events }) => [id, state, events.length])).toEqual([
    ['sample-running', 'paused', 12],
    ['sample-shoot-out', 'finished', 8],
  ]);
});
