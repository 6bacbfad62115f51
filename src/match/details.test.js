import { buildDetails } from '../../dev/buildMatch';
import {
  applySteps,
  createReadyMatch,
  playMatch,
  START_MS,
} from '../../tests/helpers/matchFixtures';
import { getMatchDateMs, updateDetails } from './details';
import { startClock } from './transitions';

test('creates a match in the ready state with an empty log', () => {
  expect(createReadyMatch()).toMatchObject({
    state: 'ready',
    currentPeriod: 1,
    events: [],
    cards: [],
  });
});

test('dates a match by its creation until it starts', () => {
  expect(getMatchDateMs(createReadyMatch())).toBe(START_MS);
});

test('dates a started match by its first Start', () => {
  const match = applySteps(createReadyMatch(), [
    [86_400, startClock],
    [88_000, startClock],
  ]);

  expect(getMatchDateMs(match)).toBe(START_MS + 86_400_000);
});

describe('editing', () => {
  const details = buildDetails({ presetId: 'nl-indoor', homeName: 'Oakfield' });

  test('changes the periods before the start', () => {
    expect(updateDetails(createReadyMatch(), { details })).toMatchObject({
      variant: 'indoor',
      periodCount: 2,
      periodSeconds: 1200,
    });
  });

  test('keeps the ruleset and periods once started', () => {
    expect(updateDetails(playMatch(), { details })).toMatchObject({
      variant: 'outdoor',
      presetId: 'nl-outdoor',
      periodCount: 4,
      periodSeconds: 900,
      greenSeconds: 120,
      yellowSeconds: 300,
    });
  });

  test('changes the names and breaks once started', () => {
    expect(updateDetails(playMatch(), { details })).toMatchObject({
      homeName: 'Oakfield',
      halfTimeBreakSeconds: 300,
    });
  });
});
