import { formatDate, formatTemperature, formatTime } from '../i18n/formatting';
import { i18n } from '../i18n/i18n';
import { describeRuleset } from '../i18n/matchText';
import { describeFormat } from '../i18n/periodText';
import { getMatchDateMs, hasStarted } from '../match/details';
import { html } from './html';

/** Returns a labelled value, or null for a `value` of null. */
function renderDetail(labelKey, value, widthClass = 'narrow') {
  if (value === null) {
    return null;
  }
  return html`<div class="${widthClass}">
    <dt>${i18n.t(labelKey)}</dt>
    <dd><bdi>${value}</bdi></dd>
  </div>`;
}

export function renderDetails(match) {
  const details = [
    renderDetail('report.date', formatDate(getMatchDateMs(match)), 'medium'),
    renderDetail('report.startTime', hasStarted(match) ? formatTime(match.startedAtMs) : null),
    renderDetail('report.variant', i18n.t(`variants.${match.variant}`)),
    renderDetail('form.playingTime', describeFormat(match)),
    renderDetail('form.rules', describeRuleset(match), 'medium'),
    renderDetail('form.temperature', match.temperature === null ? null : formatTemperature(match)),
    renderDetail('form.location', match.location, 'wide'),
  ];
  return html`<dl class="unbreakable">${details}</dl>`;
}

export function renderNotes({ notes }) {
  if (notes === null) {
    return null;
  }
  return html`<section class="unbreakable">
    <h2>${i18n.t('form.notes')}</h2>
    <div class="notes" dir="auto">${notes}</div>
  </section>`;
}
