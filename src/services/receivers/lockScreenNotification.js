import { requireNativeModule } from 'expo';

import { formatScore } from '../../i18n/formatting';
import { buildClockViews } from './clockView';
import { PHASE_COLORS } from './phaseColors';

/** Android's ongoing notification, from modules/lock-screen-notification, as a receiver. */
export function createLockScreenNotification() {
  const nativeModule = requireNativeModule('LockScreenNotification');

  async function show(state) {
    if (state.match === null) {
      await nativeModule.hide();
      return;
    }
    await nativeModule.show(JSON.stringify(buildStatus(state, Date.now())));
  }

  return { show };
}

function buildStatus(state, nowMs) {
  const { homeName, homeScore, awayName, awayScore } = state.match;
  const { current, expiresAtMs, expired } = buildClockViews(state, nowMs);
  return {
    channelName: state.labels.lockScreenChannel,
    title: `${homeName} ${formatScore({ home: homeScore, away: awayScore })} ${awayName}`,
    current: buildContent(current, state.labels),
    expiresAtMs,
    expired: expired && buildContent(expired, state.labels),
  };
}

function buildContent({ phase, caption, timer }, labels) {
  const color = PHASE_COLORS[phase].background;
  if (timer.mode === 'count_down') {
    return { text: caption, color, chronometerBaseMs: timer.endMs };
  }
  if (timer.mode === 'count_up') {
    // A chronometer has no plus sign, so the text says that the break has run out.
    return { text: `${labels.timeUp} · ${caption}`, color, chronometerBaseMs: timer.startMs };
  }
  return { text: `${timer.text} · ${caption}`, color, chronometerBaseMs: null };
}
