import {
  addDefaultCard,
  createReadyMatch,
  createStepsToPeriod,
  playMatch,
  toEpochMs,
} from '../../tests/helpers/matchFixtures';
import {
  canPlayerReturn,
  getActiveCards,
  getCardExpiresAtMs,
  getCardRemainingMs,
  getCardState,
  getDefaultCardSeconds,
  getPlayerCards,
} from './cards';
import { getRemainingMs } from './clock';
import { endMatch, endPeriod, pauseClock, startClock } from './transitions';

function getFirstCardRemainingMs(match, seconds) {
  return getCardRemainingMs(match, match.cards[0], toEpochMs(seconds));
}

describe('adding', () => {
  test.each([
    ['nl-outdoor', 'green', 120],
    ['nl-outdoor', 'yellow', 300],
    ['nl-outdoor', 'red', null],
    ['nl-indoor', 'green', 60],
    ['nl-indoor', 'yellow', 120],
  ])('under %s, a %s card defaults to %p s', (presetId, colour, expectedSeconds) => {
    expect(getDefaultCardSeconds(createReadyMatch({ presetId }), colour)).toBe(expectedSeconds);
  });

  test('records the given minute and serves the card from when it is saved', () => {
    const match = playMatch([[400, addDefaultCard, { matchMinute: 3 }]]);

    expect(match.events.at(-1).matchMinute).toBe(3);
    expect(getFirstCardRemainingMs(match, 400)).toBe(120_000);
  });

  test('files a card under the period of its minute', () => {
    const match = playMatch([
      [900, startClock],
      [1000, addDefaultCard, { matchMinute: 14 }],
    ]);

    expect(match.events.at(-1)).toMatchObject({ period: 1, matchMinute: 14 });
  });

  test('files a card after full time under the last period', () => {
    const match = playMatch([...createStepsToPeriod(4), [3700, addDefaultCard]]);

    expect(match.events.at(-1)).toMatchObject({ type: 'card', period: 4, matchMinute: 60 });
  });

  test('adds one card for a repeated command', () => {
    const step = [10, addDefaultCard, { eventId: 'card' }];

    expect(playMatch([step, step]).cards).toHaveLength(1);
  });
});

describe('countdown', () => {
  test('leaves 90 s of 120 after running 20 s, pausing 30 s and running 10 s', () => {
    const match = playMatch([
      [0, addDefaultCard],
      [20, pauseClock],
      [50, startClock],
    ]);

    expect(getFirstCardRemainingMs(match, 60)).toBe(90_000);
  });

  test.each([900, 1000, 5000])(
    'keeps 75 s of a card given at 00:45 at second %i, in the break',
    (seconds) => {
      expect(getFirstCardRemainingMs(playMatch([[855, addDefaultCard], [seconds]]), seconds)).toBe(
        75_000,
      );
    },
  );

  test('expires a card given at 00:45 at 13:45 of the next period', () => {
    const match = playMatch([
      [855, addDefaultCard],
      [1020, startClock],
    ]);

    expect(getRemainingMs(match, getCardExpiresAtMs(match, match.cards[0]))).toBe(825_000);
  });

  test('does not serve the time that End period skips', () => {
    const match = playMatch([
      [0, addDefaultCard, { durationSeconds: 300 }],
      [60, endPeriod, { period: 1 }],
      [200, startClock],
    ]);

    expect(getFirstCardRemainingMs(match, 200)).toBe(240_000);
  });

  test.each([
    [119.999, 'active'],
    [120, 'expired'],
  ])('after %d s a 2-minute card is %s', (seconds, expectedState) => {
    const match = playMatch([[0, addDefaultCard]]);

    expect(getCardState(match, match.cards[0], toEpochMs(seconds))).toBe(expectedState);
  });

  test('expires every card when the match finishes', () => {
    const match = playMatch([
      [0, addDefaultCard],
      [10, endMatch],
    ]);

    expect(getCardState(match, match.cards[0], toEpochMs(10))).toBe('expired');
  });

  test('keeps a red card permanent, without a duration', () => {
    const match = playMatch([[0, addDefaultCard, { colour: 'red' }]]);

    expect(match.cards[0].durationSeconds).toBeNull();
    expect(getCardState(match, match.cards[0], toEpochMs(800))).toBe('permanent');
  });

  test('lists the active cards soonest first', () => {
    const match = playMatch([
      [0, addDefaultCard, { cardId: 'expired' }],
      [100, addDefaultCard, { cardId: 'later', durationSeconds: 300 }],
      [110, addDefaultCard, { cardId: 'sooner' }],
      [120, addDefaultCard, { cardId: 'permanent', colour: 'red' }],
    ]);

    expect(getActiveCards(match, toEpochMs(130)).map((card) => card.id)).toEqual([
      'sooner',
      'later',
    ]);
  });
});

describe('several cards for one player', () => {
  test('count down independently and keep their colour', () => {
    const yellowCard = { colour: 'yellow', durationSeconds: 300 };
    const match = playMatch([
      [0, addDefaultCard, yellowCard],
      [60, addDefaultCard, yellowCard],
    ]);

    expect(
      match.cards.map((card) => [card.colour, getCardRemainingMs(match, card, toEpochMs(100))]),
    ).toEqual([
      ['yellow', 200_000],
      ['yellow', 260_000],
    ]);
  });

  test.each([
    ['an active card', {}, false],
    ['a red card', { colour: 'red' }, false],
    ['an expired card', { durationSeconds: 60 }, true],
    ['the card of a team-mate', { playerNumber: 8 }, true],
    ['the card of an opponent with the same number', { team: 'away' }, true],
  ])('decide the return when a card expires beside %s', (_, otherCard, expectedCanReturn) => {
    const match = playMatch([
      [0, addDefaultCard],
      [30, addDefaultCard, otherCard],
    ]);

    expect(canPlayerReturn(match, match.cards[0], toEpochMs(120))).toBe(expectedCanReturn);
  });

  test('never include the cards of team staff', () => {
    expect(
      getPlayerCards(playMatch([[0, addDefaultCard, { playerNumber: null }]]), 'home', null),
    ).toEqual([]);
  });
});

test('refuses a card for player number 100', () => {
  expect(playMatch([[10, addDefaultCard, { playerNumber: 100 }]]).cards).toEqual([]);
});
