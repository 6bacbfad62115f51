import { canPlayerReturn } from '../match/cards';
import { describeCardHolder } from './eventText';
import { i18n } from './i18n';
import { describeFixture } from './matchText';
import { getPeriodText } from './periodText';

function getCardTitle(match, { cardId, fireAtMs }) {
  const card = match.cards.find(({ id }) => id === cardId);
  const values = {
    card: i18n.t(`cards.names.${card.colour}`),
    holder: describeCardHolder(match, card),
  };
  const key = canPlayerReturn(match, card, fireAtMs) ? 'cardOver' : 'cardOverStillSuspended';
  return i18n.t(`alerts.${key}`, values);
}

function getAlertTitle(match, alert) {
  switch (alert.alertType) {
    case 'period_end':
      return alert.period === match.periodCount
        ? i18n.t('alerts.fullTime')
        : i18n.t('alerts.periodEnd', { periodEnd: getPeriodText(match, alert.period, 'ended') });
    case 'card_expiry':
      return getCardTitle(match, alert);
    default:
      return i18n.t(`alerts.titles.${alert.alertType}`);
  }
}

/** Returns the `{ title, body }` of an alert's notification and banner. */
export function describeAlert(match, alert) {
  return { title: getAlertTitle(match, alert), body: describeFixture(match) };
}
