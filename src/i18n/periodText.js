import { isHalfTimeBreak } from '../match/clock';
import { formatMinutes } from './formatting';
import { i18n } from './i18n';

function getPeriodKind({ periodCount }) {
  if (periodCount === 4) {
    return 'quarter';
  }
  return periodCount === 2 ? 'half' : 'period';
}

/**
 * Returns the text about a period in one `form`: 'name' ("2nd quarter"), 'short' ("Q2"), 'start'
 * ("Start 2nd quarter"), 'started' ("Start of 2nd quarter") or 'ended' ("End of 2nd quarter").
 */
export function getPeriodText(match, period, form) {
  const kind = getPeriodKind(match);
  // Ordinals agree with their noun in most languages, so each kind has its own.
  const ordinal = kind === 'period' ? period : i18n.t(`periods.${kind}.ordinals.${period}`);
  return i18n.t(`periods.${kind}.${form}`, { ordinal, number: period });
}

/** Returns the name of the period in progress, or of the break. */
export function getStageName(match) {
  if (match.state !== 'break') {
    return getPeriodText(match, match.currentPeriod, 'name');
  }
  return i18n.t(isHalfTimeBreak(match) ? 'periods.halfTime' : 'periods.break');
}

/** Returns the format of a match or preset, such as "4 × 17.5 min". */
export function describeFormat({ periodCount, periodSeconds }) {
  return `${periodCount} × ${formatMinutes(periodSeconds)}`;
}
