import {
  createMatchState,
  GREEN_CARD,
  HALF_TIME,
  PAUSED,
  START_MS,
  YELLOW_CARD,
} from '../../../tests/native/helpers/companionStates';
import { buildClockViews } from './clockView';

const CARDS = [GREEN_CARD, YELLOW_CARD];

test('counts a running period down and then shows time-up', () => {
  expect(buildClockViews(createMatchState(), START_MS + 1000)).toEqual({
    current: {
      phase: 'running',
      caption: '2nd quarter',
      timer: { mode: 'count_down', startMs: START_MS, endMs: START_MS + 504_000 },
      cards: [],
    },
    expiresAtMs: START_MS + 504_000,
    expired: {
      phase: 'timeUp',
      caption: 'Time’s up · 2nd quarter',
      timer: { mode: 'fixed', text: '0:00' },
      cards: [],
    },
  });
});

test('shows time-up at once for a period that has already run out', () => {
  expect(buildClockViews(createMatchState(), START_MS + 504_000)).toMatchObject({
    current: { phase: 'timeUp' },
    expiresAtMs: null,
    expired: null,
  });
});

test.each([
  [899_001, '15:00'],
  [899_000, '14:59'],
  [1, '0:01'],
])('freezes a paused clock with %i ms left at %s', (remainingMs, text) => {
  expect(buildClockViews(createMatchState({ ...PAUSED, remainingMs }), START_MS)).toMatchObject({
    current: { phase: 'paused', caption: 'Paused · 2nd quarter', timer: { mode: 'fixed', text } },
    expiresAtMs: null,
  });
});

test('shows the period length of a match that is ready', () => {
  const state = createMatchState({
    state: 'ready',
    periodLabel: '1st quarter',
    remainingMs: 1_050_000,
    runningSinceMs: null,
  });

  expect(buildClockViews(state, START_MS).current).toMatchObject({
    caption: 'Ready · 1st quarter',
    timer: { mode: 'fixed', text: '17:30' },
  });
});

test('counts a break down and then up', () => {
  expect(buildClockViews(createMatchState(HALF_TIME), START_MS)).toMatchObject({
    current: { phase: 'break', timer: { mode: 'count_down', endMs: START_MS + 600_000 } },
    expiresAtMs: START_MS + 600_000,
    expired: { phase: 'break', timer: { mode: 'count_up', startMs: START_MS + 600_000 } },
  });
});

test('counts the cards down with a running clock', () => {
  const { current } = buildClockViews(createMatchState({ cards: CARDS }), START_MS);

  expect(current.cards.map((card) => card.timer)).toEqual([
    { mode: 'count_down', startMs: START_MS, endMs: START_MS + 52_000 },
    { mode: 'count_down', startMs: START_MS, endMs: START_MS + 600_000 },
  ]);
});

test('omits a card that has expired since the state was built', () => {
  const { current } = buildClockViews(createMatchState({ cards: CARDS }), START_MS + 52_000);

  expect(current.cards.map((card) => card.label)).toEqual(['#14 Riverside']);
});

test('freezes a card that outlasts the period at time-up', () => {
  const { expired } = buildClockViews(createMatchState({ cards: CARDS }), START_MS);

  expect(expired.cards).toEqual([
    { id: 'c2', colour: 'yellow', label: '#14 Riverside', timer: { mode: 'fixed', text: '1:36' } },
  ]);
});

test('freezes the cards in a break', () => {
  const state = createMatchState({ ...HALF_TIME, cards: CARDS });

  const { current } = buildClockViews(state, START_MS + 300_000);

  expect(current.cards.map((card) => card.timer.text)).toEqual(['0:52', '10:00']);
});
