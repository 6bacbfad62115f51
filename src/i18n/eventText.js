import { isPeriodEvent } from '../match/events';
import { getTeamName } from '../match/teams';
import { formatAdjustment, formatMinutes, joinParts } from './formatting';
import { i18n } from './i18n';
import { getPeriodText } from './periodText';

export function describePlayer(playerNumber) {
  return i18n.t('events.player', { playerNumber });
}

/** Returns "#7", or "Staff" for a card without a number. */
export function describeCardRecipient(card) {
  return card.playerNumber === null ? i18n.t('events.staff') : describePlayer(card.playerNumber);
}

/** Returns the recipient and team of a card, such as "#7 Northgate". */
export function describeCardHolder(match, card) {
  const team = getTeamName(match, card.team);
  return card.playerNumber === null
    ? i18n.t('events.staffOfTeam', { team })
    : `${describePlayer(card.playerNumber)} ${team}`;
}

/** Returns what a log entry is, such as "Goal" or "End of 2nd quarter". */
export function getEntryTitle(match, { event, card }) {
  if (isPeriodEvent(event)) {
    return getPeriodText(match, event.period, event.type === 'period_start' ? 'started' : 'ended');
  }
  switch (event.type) {
    case 'card':
      return i18n.t(`cards.names.${card.colour}`);
    case 'correction':
      return i18n.t(event.delta === 1 ? 'events.correctionPlus' : 'events.correctionMinus');
    case 'clock_adjustment':
      return i18n.t('events.clockAdjusted');
    default:
      return i18n.t('events.goal');
  }
}

/** Returns a log entry's particulars without its team, such as "#7 · 2 min". It may be empty. */
export function getEntryDetail({ event, card }) {
  if (card) {
    const duration = card.durationSeconds !== null && formatMinutes(card.durationSeconds);
    return joinParts([describeCardRecipient(card), duration]);
  }
  if (event.type === 'clock_adjustment') {
    return i18n.t('events.playingTime', { adjustment: formatAdjustment(event.adjustmentMs) });
  }
  return event.delta === 1 && event.playerNumber !== null ? describePlayer(event.playerNumber) : '';
}

/** Returns a log entry's team and particulars, such as "Northgate · #7 · 2 min". */
export function getEntrySubtitle(match, entry) {
  const { team } = entry.event;
  return joinParts([team && getTeamName(match, team), getEntryDetail(entry)]);
}

/** Returns a whole log entry as one line, for a screen reader or a message. */
export function describeEntry(match, entry) {
  const minute = i18n.t('events.minute', { minute: entry.event.matchMinute });
  return joinParts([getEntryTitle(match, entry), getEntrySubtitle(match, entry), minute]);
}
