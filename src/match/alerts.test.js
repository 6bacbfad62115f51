import {
  addDefaultCard,
  applySteps,
  playMatch,
  playShootOut,
  START_MS,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import { getImpliedAlerts, getPendingAlerts } from './alerts';
import { adjustClock } from './clockCorrections';
import { deleteEvent } from './events';
import { startCornerTimer } from './penaltyCorner';
import { startAttemptTimer } from './shootOut';
import { endMatch, endPeriod, pauseClock, startClock } from './transitions';

const NO_REMINDERS = { remindPaused: false, remindOneMinuteLeft: false, remindBreakOver: false };

/** Returns the alerts pending at `seconds` as `[alertType, seconds]`, soonest first. */
function getSchedule(match, seconds, reminders = {}) {
  return getPendingAlerts(match, { ...NO_REMINDERS, ...reminders }, toEpochMs(seconds))
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .map((alert) => [alert.alertType, (alert.fireAtMs - START_MS) / 1000]);
}

describe('period and card alerts', () => {
  test('are pending while the clock runs', () => {
    expect(getSchedule(playMatch([[10, addDefaultCard]]), 10)).toEqual([
      ['card_expiry', 130],
      ['period_end', 900],
    ]);
  });

  test.each([
    ['Pause', pauseClock],
    ['End period', endPeriod],
    ['End match', endMatch],
  ])('are withdrawn by %s', (_, rule) => {
    expect(
      getSchedule(
        playMatch([
          [10, addDefaultCard],
          [20, rule, { period: 1 }],
        ]),
        20,
      ),
    ).toEqual([]);
  });

  test('move by the length of a pause', () => {
    const match = playMatch([
      [10, addDefaultCard],
      [20, pauseClock],
      [50, startClock],
    ]);

    expect(getSchedule(match, 50)).toEqual([
      ['card_expiry', 160],
      ['period_end', 930],
    ]);
  });

  test('move with a clock adjustment', () => {
    const match = playMatch([
      [270, addDefaultCard],
      [300, adjustClock, { adjustmentMs: 40_000 }],
    ]);

    expect(getSchedule(match, 300)).toEqual([
      ['card_expiry', 350],
      ['period_end', 860],
    ]);
  });

  test('keep their ids across a pause', () => {
    const getIds = (match) => getImpliedAlerts(match, NO_REMINDERS).map((alert) => alert.id);
    const match = playMatch([[10, addDefaultCard]]);

    expect(
      getIds(
        applySteps(match, [
          [20, pauseClock],
          [50, startClock],
        ]),
      ),
    ).toEqual(getIds(match));
  });

  test('have distinct ids across cards and matches', () => {
    const match = playMatch([
      [10, addDefaultCard],
      [10, addDefaultCard],
    ]);

    const alerts = [match, { ...match, id: 'match-2' }].flatMap((each) =>
      getImpliedAlerts(each, NO_REMINDERS),
    );

    expect(new Set(alerts.map((alert) => alert.id)).size).toBe(6);
  });

  test.each([
    ['a red card', [[10, addDefaultCard, { colour: 'red' }]]],
    ['an expired card', [[10, addDefaultCard]]],
    ['a card that outlasts the period', [[855, addDefaultCard]]],
    [
      'a deleted card',
      [
        [750, addDefaultCard, { eventId: 'card' }],
        [760, deleteEvent, { eventId: 'card' }],
      ],
    ],
  ])('include none for %s', (_, steps) => {
    expect(getSchedule(playMatch(steps), 860)).toEqual([['period_end', 900]]);
  });

  test('include a carried-over card once the next period starts', () => {
    const match = playMatch([
      [855, addDefaultCard],
      [1000, startClock],
    ]);

    expect(getSchedule(match, 1000)).toEqual([
      ['card_expiry', 1075],
      ['period_end', 1900],
    ]);
  });

  test('include none for a card that expires at full time', () => {
    expect(getSchedule(playMatch([[780, addDefaultCard]], { periodCount: 1 }), 780)).toEqual([
      ['period_end', 900],
    ]);
  });
});

describe('reminders', () => {
  test('a paused clock reminds after 60 s, three times', () => {
    expect(getSchedule(playMatch([[100, pauseClock]]), 100, { remindPaused: true })).toEqual([
      ['pause_reminder', 160],
      ['pause_reminder', 220],
      ['pause_reminder', 280],
    ]);
  });

  test('one minute left fires 60 s before the end', () => {
    expect(getSchedule(playMatch(), 0, { remindOneMinuteLeft: true })).toEqual([
      ['one_minute_left', 840],
      ['period_end', 900],
    ]);
  });

  test('one minute left never fires in a 1-minute period', () => {
    const match = playMatch([], { periodSeconds: 60 });

    expect(getImpliedAlerts(match, { remindOneMinuteLeft: true })).toMatchObject([
      { alertType: 'period_end' },
    ]);
  });

  test('break over is pending from the Start, for a period that ends in the background', () => {
    expect(getSchedule(playMatch(), 0, { remindBreakOver: true })).toEqual([
      ['period_end', 900],
      ['break_over', 1020],
    ]);
  });

  test('break over follows an early half-time by its 10 minutes', () => {
    const match = playMatch([
      [900, startClock],
      [1000, endPeriod, { period: 2 }],
    ]);

    expect(getSchedule(match, 1000, { remindBreakOver: true })).toEqual([['break_over', 1600]]);
  });

  test.each([
    ['a break of 0', { breakSeconds: 0 }],
    ['the last period', { periodCount: 1 }],
  ])('break over is omitted for %s', (_, details) => {
    expect(getSchedule(playMatch([], details), 0, { remindBreakOver: true })).toEqual([
      ['period_end', 900],
    ]);
  });
});

describe('timers', () => {
  test.each([
    ['nl-outdoor', 130, 140],
    ['nl-indoor', 120, 130],
  ])(
    'under %s, a corner at second 100 signals at %i and %i',
    (presetId, warningSeconds, endSeconds) => {
      const match = playMatch(
        [
          [90, pauseClock],
          [100, startCornerTimer],
        ],
        { presetId },
      );

      expect(getSchedule(match, 100)).toEqual([
        ['corner_warning', warningSeconds],
        ['corner_end', endSeconds],
      ]);
    },
  );

  test('a shoot-out attempt signals after 8 s', () => {
    expect(getSchedule(applySteps(playShootOut(''), [[300, startAttemptTimer]]), 300)).toEqual([
      ['attempt_end', 308],
    ]);
  });
});
