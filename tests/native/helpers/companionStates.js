export const START_MS = 1_800_000_000_000;

const LABELS = {
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  goal: 'Goal',
  ready: 'Ready',
  paused: 'Paused',
  timeUp: 'Time’s up',
  noMatch: 'No match',
  subscriptionNeeded: 'Pushback Pro needed',
  phoneNotConnected: 'Phone not connected',
  lockScreenChannel: 'Match status',
};

export const NO_MATCH_STATE = { status: 'no_match', match: null, labels: LABELS, refusals: {} };

export const GREEN_CARD = { id: 'c1', colour: 'green', label: '#7 Northgate', remainingMs: 52_000 };
export const YELLOW_CARD = {
  id: 'c2',
  colour: 'yellow',
  label: '#14 Riverside',
  remainingMs: 600_000,
};

export const PAUSED = { state: 'paused', runningSinceMs: null };
export const HALF_TIME = {
  state: 'break',
  periodLabel: 'Half-time',
  remainingMs: 0,
  runningSinceMs: null,
  breakEndsAtMs: START_MS + 600_000,
};

/** Returns a CompanionState at 2–1 that has been running since START_MS with 8:24 left. */
export function createMatchState(matchOverrides) {
  return {
    ...NO_MATCH_STATE,
    status: 'match',
    match: {
      id: 'match-1',
      state: 'running',
      homeName: 'Riverside',
      awayName: 'Northgate',
      homeColour: '#C8321E',
      awayColour: '#FFFFFF',
      homeTextColour: '#FFFFFF',
      awayTextColour: '#111827',
      homeScore: 2,
      awayScore: 1,
      periodLabel: '2nd quarter',
      remainingMs: 504_000,
      runningSinceMs: START_MS,
      breakEndsAtMs: null,
      cards: [],
      ...matchOverrides,
    },
  };
}
