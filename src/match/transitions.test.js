import {
  applySteps,
  createReadyMatch,
  createStepsToPeriod,
  getEventsOfType,
  playMatch,
  START_MS,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { endMatch, endPeriod, pauseClock, startClock } from './transitions';

describe('start and pause', () => {
  test('Start runs the first period and logs it', () => {
    expect(playMatch()).toMatchObject({
      state: 'running',
      currentPeriod: 1,
      startedAtMs: START_MS,
      events: [{ type: 'period_start', period: 1, matchMinute: 0 }],
    });
  });

  test('Pause stops the clock at its reading', () => {
    expect(playMatch([[10, pauseClock]])).toMatchObject({
      state: 'paused',
      periodElapsedMs: 10_000,
      runningSince: null,
    });
  });

  test('Resume continues the period without a second log row', () => {
    const match = playMatch([
      [10, pauseClock],
      [20, startClock],
    ]);

    expect(match).toMatchObject({
      state: 'running',
      currentPeriod: 1,
      events: [{ type: 'period_start' }],
    });
  });

  test('Start in a break begins the next period', () => {
    expect(playMatch([[1000, startClock]])).toMatchObject({
      state: 'running',
      currentPeriod: 2,
      periodElapsedMs: 0,
    });
  });

  test.each([
    ['Start while running', playMatch(), startClock],
    ['Start after the match', playMatch([[10, endMatch]]), startClock],
    ['Pause before the start', createReadyMatch(), pauseClock],
    ['Pause while paused', playMatch([[10, pauseClock]]), pauseClock],
    ['Pause in a break', playMatch([[10, endPeriod, { period: 1 }]]), pauseClock],
    ['End period before the start', createReadyMatch(), endPeriod],
    ['End match after the match', playMatch([[10, endMatch]]), endMatch],
  ])('%s changes nothing', (_, match, rule) => {
    expect(rule(match, { period: 1, nowMs: toEpochMs(20) })).toBe(match);
  });
});

describe('time running out', () => {
  test('keeps running with 1 ms left', () => {
    expect(playMatch([[899.999]]).state).toBe('running');
  });

  test('ends the period at 0', () => {
    expect(playMatch([[900]]).state).toBe('break');
  });

  test('dates the end at its true instant when noticed 3 hours later', () => {
    const match = playMatch([[10_800]]);

    expect(match).toMatchObject({ state: 'break', currentPeriod: 1 });
    expect(getEventsOfType(match, 'period_end')).toMatchObject([
      { createdAt: START_MS + 900_000, matchMinute: 15 },
    ]);
  });

  test('gives a break for a Pause 0.2 s after time', () => {
    expect(playMatch([[900.2, pauseClock]]).state).toBe('break');
  });

  test('never starts the next period by itself, even with a break of 0', () => {
    expect(playMatch([[900], [2000]], { breakSeconds: 0 })).toMatchObject({
      state: 'break',
      currentPeriod: 1,
    });
  });

  test('finishes the match after the last period', () => {
    const match = playMatch([...createStepsToPeriod(4), [4000]]);

    expect(match).toMatchObject({ state: 'finished', finishedAt: START_MS + 3_600_000 });
  });
});

describe('End period', () => {
  test('logs one end when confirmed after time ran out', () => {
    expect(
      getEventsOfType(playMatch([[902, endPeriod, { period: 1 }]]), 'period_end'),
    ).toHaveLength(1);
  });

  test('leaves the next period running when confirmed after its Start', () => {
    const match = playMatch([
      [901, startClock],
      [902, endPeriod, { period: 1 }],
    ]);

    expect(match.state).toBe('running');
  });

  test('finishes the match in the last period', () => {
    expect(playMatch([...createStepsToPeriod(4), [2800, endPeriod, { period: 4 }]]).state).toBe(
      'finished',
    );
  });
});

describe('End match', () => {
  test.each([
    ['ready', createReadyMatch()],
    ['running', playMatch()],
    ['paused', playMatch([[10, pauseClock]])],
    ['break', playMatch([[900]])],
  ])('finishes a match in the %s state', (_, match) => {
    expect(endMatch(match, { nowMs: toEpochMs(901) }).state).toBe('finished');
  });

  test('logs the end of the 2nd quarter at minute 20 with 5:00 played', () => {
    const match = playMatch([
      [1000, startClock],
      [1300, endMatch],
    ]);

    expect(getEventsOfType(match, 'period_end')).toMatchObject([
      { period: 1 },
      { period: 2, matchMinute: 20 },
    ]);
  });

  test('logs nothing in a break', () => {
    const match = playMatch([[900]]);

    expect(applySteps(match, [[950, endMatch]]).events).toEqual(match.events);
  });
});

describe('device time set back', () => {
  const steps = [[100, pauseClock], [200, startClock], [150]];

  test('pauses at the last saved reading and records why', () => {
    expect(playMatch(steps)).toMatchObject({
      state: 'paused',
      periodElapsedMs: 100_000,
      isPausedByTimeChange: true,
    });
  });

  test('clears the reason on Resume', () => {
    expect(playMatch([...steps, [160, startClock]]).isPausedByTimeChange).toBe(false);
  });
});
