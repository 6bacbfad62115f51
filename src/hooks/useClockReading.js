import { formatClock, formatStopwatch } from '../i18n/formatting';
import {
  getBreakEndsAtMs,
  getBreakRemainingMs,
  getPeriodEndsAtMs,
  getRemainingMs,
} from '../match/clock';
import { useNow } from './useNow';

export const MAX_DISPLAYED_MS = (99 * 60 + 59) * 1000;

/**
 * Returns the ticking `{ text, isOverrun, nowMs }` of the match's clock: the time left in the period
 * or the break, or the time by which the break has overrun. With `ticksWhilePaused`, `nowMs` also
 * advances during a pause.
 */
export function useClockReading(match, { ticksWhilePaused = false } = {}) {
  const pausedAtMs = ticksWhilePaused && match.state === 'paused' ? match.stoppedAtMs : null;
  const nowMs = useNow(getPeriodEndsAtMs(match) ?? getBreakEndsAtMs(match) ?? pausedAtMs);

  if (match.state !== 'break') {
    return { text: formatClock(getRemainingMs(match, nowMs)), isOverrun: false, nowMs };
  }
  const remainingMs = getBreakRemainingMs(match, nowMs);
  if (remainingMs >= 0) {
    return { text: formatClock(remainingMs), isOverrun: false, nowMs };
  }
  // The panel has room for two digits of minutes.
  const overrunMs = Math.min(-remainingMs, MAX_DISPLAYED_MS);
  return { text: `+${formatStopwatch(overrunMs)}`, isOverrun: true, nowMs };
}
