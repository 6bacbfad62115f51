import { createLiveActivity } from 'expo-widgets';

import { CARD_SHAPES } from '../../theme/cardShapes';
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
      startActivity(factory, props, staleDate);
      return;
    }
    await activities[0].update(props, staleDate);
    await endActivities(activities.slice(1));
  }

  return { show };
}

// Starting throws when the user has turned Live Activities off or the app is in the background.
// Neither is a failure to show during a match, and the next publish tries again.
function startActivity(factory, props, staleDate) {
  try {
    factory.start(props, undefined, staleDate);
  } catch (error) {
    console.info('The Live Activity was not started.', error);
  }
}

function endActivities(activities) {
  return Promise.all(activities.map((activity) => activity.end('immediate')));
}

function buildTeam(name, score, colour) {
  return { name, score, colour };
}

function buildViewProps(view) {
  const cards = view.cards
    .slice(0, MAX_CARD_COUNT)
    .map((card) => ({ ...card, fill: CARD_SHAPES[card.colour].fill }));
  return { ...view, cards, colors: PHASE_COLORS[view.phase] };
}
