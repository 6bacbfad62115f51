import { createLiveActivity } from 'expo-widgets';

import { buildClockViews } from './clockView';
import { MatchActivityLayout } from './MatchActivityLayout';
import { PHASE_COLORS } from './phaseColors';

// The layout has room for two cards, and ActivityKit rejects content above 4 kB.
const MAX_CARD_COUNT = 2;

/** The Live Activity on the lock screen and in the Dynamic Island, as a receiver. */
export function createMatchActivity() {
  const factory = createLiveActivity('MatchActivity', MatchActivityLayout);

  async function show(state) {
    // An activity outlives the process, and the user or the system can end it at any time.
    const activities = factory.getInstances();
    if (state.match === null) {
      await endActivities(activities);
      return;
    }

    const { current, expiresAtMs, expired } = buildClockViews(state, Date.now());
    const props = {
      home: buildTeam(state.match.homeName, state.match.homeScore, state.match.homeColour),
      away: buildTeam(state.match.awayName, state.match.awayScore, state.match.awayColour),
      current: buildViewProps(current),
      stale: buildViewProps(expired ?? current),
    };
    const staleDate = expiresAtMs === null ? undefined : new Date(expiresAtMs);

    if (activities.length === 0) {
      factory.start(props, undefined, staleDate);
      return;
    }
    await activities[0].update(props, staleDate);
    await endActivities(activities.slice(1));
  }

  return { name: 'Live Activity', show };
}

function endActivities(activities) {
  return Promise.all(activities.map((activity) => activity.end('immediate')));
}

function buildTeam(name, score, colour) {
  return { name, score, colour };
}

function buildViewProps(view) {
  return { ...view, cards: view.cards.slice(0, MAX_CARD_COUNT), colors: PHASE_COLORS[view.phase] };
}
