import { addCard, getDefaultCardSeconds } from '../src/match/cards';
import { getPeriodMs, getTotalPlayedMs } from '../src/match/clock';
import { MINUTE_MS } from '../src/match/constants';
import { createMatch } from '../src/match/details';
import { toLengthValues, toMatchDetails } from '../src/match/matchForm';
import { getMatchMinute } from '../src/match/matchMinute';
import { findPreset } from '../src/match/presets';
import { addGoal } from '../src/match/score';
import { recordAttempt, startShootOut } from '../src/match/shootOut';
import { pauseClock, startClock, synchronizeClock } from '../src/match/transitions';
import { VARIANT_RULES } from '../src/match/variants';

/** Returns the details of Riverside v Northgate under `presetId`, with `overrides` applied. */
export function buildDetails({ presetId = 'nl-outdoor', ...overrides } = {}) {
  const preset = findPreset(presetId ?? 'nl-outdoor');
  const details = toMatchDetails({
    homeName: 'Riverside',
    awayName: 'Northgate',
    homeColour: 'red',
    awayColour: 'white',
    variant: preset.variant,
    presetId,
    ...toLengthValues(preset, String),
    location: '',
    temperature: '',
    tempUnit: 'C',
    notes: '',
  });
  return { ...details, ...overrides };
}

/** Runs the clock without breaks until `playedMs` of the match, and returns `{ match, nowMs }`. */
function playUntil(initialMatch, playedMs) {
  const nowMs = initialMatch.startedAtMs + playedMs;
  let match = synchronizeClock(initialMatch, nowMs);
  while (match.state === 'break' && getTotalPlayedMs(match, nowMs) < playedMs) {
    match = synchronizeClock(startClock(match, { nowMs: match.stoppedAtMs }), nowMs);
  }
  return { match, nowMs };
}

function applyIncident(previousMatch, incident, index) {
  const { minute, team, card: colour, playerNumber = null } = incident;
  const { match, nowMs } = playUntil(previousMatch, Math.round(minute * MINUTE_MS));
  const eventId = `${match.id}-event-${index}`;
  if (!colour) {
    const { events, ...fields } = addGoal(match, { eventId, team, nowMs });
    return { ...fields, events: [...events.slice(0, -1), { ...events.at(-1), playerNumber }] };
  }
  return addCard(match, {
    cardId: `${match.id}-card-${index}`,
    eventId,
    team,
    colour,
    playerNumber,
    durationSeconds: incident.durationSeconds ?? getDefaultCardSeconds(match, colour),
    matchMinute: getMatchMinute(match, nowMs),
    nowMs,
  });
}

function playShootOut(match, attempts) {
  const { shootOutAttempts, shootOutSeconds } = VARIANT_RULES[match.variant];
  const format = { attemptsPerTeam: shootOutAttempts, attemptSeconds: shootOutSeconds };
  return attempts.reduce(
    (current, isScored) => recordAttempt(current, { isScored }),
    startShootOut(match, { firstTeam: 'home', ...format }),
  );
}

/**
 * Builds a match by applying the real rules, so that it is always consistent.
 *
 * @param {object} options
 * @param {string} options.id
 * @param {number} options.nowMs The instant at which `playedMinutes` have been played.
 * @param {object} [options.details] Passed to `buildDetails`.
 * @param {number} [options.playedMinutes] The whole match by default; 0 gives a ready match, and
 *   the end of a period gives a break.
 * @param {boolean} [options.isPaused]
 * @param {{ minute: number, team: string, card?: string, playerNumber?: number,
 *   durationSeconds?: number }[]} [options.incidents] Goals and cards in order of `minute` played.
 * @param {boolean[]} [options.shootOutAttempts]
 */
export function buildMatch(options) {
  const { id, nowMs, playedMinutes, isPaused, incidents = [], shootOutAttempts } = options;
  const details = buildDetails(options.details);
  const playedMs =
    playedMinutes === undefined
      ? details.periodCount * getPeriodMs(details)
      : Math.round(playedMinutes * MINUTE_MS);
  const startedAtMs = nowMs - playedMs;

  const readyMatch = createMatch({ matchId: id, details, nowMs: startedAtMs });
  if (playedMs === 0) {
    return readyMatch;
  }
  const startedMatch = startClock(readyMatch, { nowMs: startedAtMs });
  const { match } = playUntil(incidents.reduce(applyIncident, startedMatch), playedMs);
  if (shootOutAttempts) {
    return playShootOut(match, shootOutAttempts);
  }
  return isPaused ? pauseClock(match, { nowMs }) : match;
}
