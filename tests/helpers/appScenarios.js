import { buildMatch } from '../../dev/buildMatch';
import {
  advanceTime,
  launchApp,
  returnToForeground,
  sendToBackground,
  START_MS,
} from './launchApp';
import { press } from './userActions';

export const DAY_MS = 86_400_000;

/** Longer than the interval in which a second tap counts as a double tap. */
export const TAP_INTERVAL_MS = 500;

/** Returns Riverside v Northgate as it stands at START_MS: finished, without `playedMinutes`. */
export function buildTestMatch(options) {
  return buildMatch({ id: 'match', nowMs: START_MS, ...options });
}

/** Launches the app with one match, which takes the options of `buildMatch`, and opens it. */
export async function launchIntoMatch({ isSubscriber, arrange, ...matchOptions } = {}) {
  const matches = [buildTestMatch(matchOptions)];
  const services = await launchApp({ matches, isSubscriber, arrange });
  await press(/ \d+–\d+ /);
  return services;
}

/** Opens a match that runs at 10:00 in the 1st quarter, unless `options` say otherwise. */
export function launchIntoLiveMatch(options) {
  return launchIntoMatch({ playedMinutes: 5, ...options });
}

/** Lets time pass without rendering each of its seconds. */
export async function waitInBackground(durationMs) {
  await sendToBackground();
  await advanceTime(durationMs);
  await returnToForeground();
}
