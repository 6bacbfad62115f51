import { buildMatch } from '../../../dev/buildMatch';
import { buildCompanionState } from '../../../src/redux/companion/buildCompanionState';
import { START_MS } from './companionStates';

const INCIDENTS = [
  { minute: 3, team: 'home' },
  { minute: 13, team: 'home', card: 'yellow', playerNumber: 14 },
  { minute: 14, team: 'away', card: 'green', playerNumber: 7 },
];

const MATCH_OPTIONS = {
  ready: { playedMinutes: 0 },
  running: { playedMinutes: 14.5, incidents: INCIDENTS },
  paused: { playedMinutes: 14.5, incidents: INCIDENTS, isPaused: true },
  break: { playedMinutes: 15, incidents: INCIDENTS },
};

export const MATCH_STATES = Object.keys(MATCH_OPTIONS);

/** Returns what the store publishes at START_MS for a match in `matchState`, or for none if null. */
export function buildRealState(matchState, { isSubscriber = true } = {}) {
  const match =
    matchState && buildMatch({ id: 'match-1', nowMs: START_MS, ...MATCH_OPTIONS[matchState] });
  return buildCompanionState({ match, isSubscriber, nowMs: START_MS });
}
