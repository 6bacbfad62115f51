import { getEntryDetail, getEntryTitle } from '../i18n/eventText';
import { formatMatchMinute, formatScore, joinParts } from '../i18n/formatting';
import { i18n } from '../i18n/i18n';
import { getPeriodText } from '../i18n/periodText';
import { getTimeline } from '../match/timeline';
import { html } from './html';
import { renderCardShape } from './icons';
import { renderTeamLabel } from './teamLabel';

function renderCentreRow(text) {
  return html`<div class="centre-row unbreakable">${text}</div>`;
}

function renderSides({ home, centre, away }) {
  return html`<div class="sides unbreakable">
    <div class="side home">${home}</div>
    <div class="minute">${centre}</div>
    <div class="side away">${away}</div>
  </div>`;
}

function renderEntry(match, entry) {
  const { event, card, score } = entry;
  const minute = formatMatchMinute(event.matchMinute);
  const title = getEntryTitle(match, entry);
  const detail = getEntryDetail(entry);
  if (event.type === 'clock_adjustment') {
    return renderCentreRow(joinParts([minute, title, detail]));
  }
  const marker = card
    ? renderCardShape(card.colour)
    : html`<span class="running-score numerals">${formatScore(score)}</span>`;
  const content = html`<div class="marker">${marker}</div>
    <div><strong>${title}</strong> <span class="secondary">${detail && `· ${detail}`}</span></div>`;
  return renderSides({ centre: minute, [event.team]: content });
}

// WebKit ignores `break-after: avoid`, so the headings share one block with the first row.
function renderPeriod(match, { period, entries }, heading) {
  const rows = entries.map((entry) => renderEntry(match, entry));
  return html`<div class="unbreakable">
      ${heading}
      <h3>${getPeriodText(match, period, 'name')}</h3>
      ${rows[0] ?? renderCentreRow(i18n.t('summary.noEvents'))}
    </div>
    ${rows.slice(1)}`;
}

export function renderTimeline(match) {
  const heading = html`<h2>${i18n.t('report.timeline')}</h2>
    ${renderSides({ home: renderTeamLabel(match, 'home'), away: renderTeamLabel(match, 'away') })}`;
  const periods = getTimeline(match).map((period, index) =>
    renderPeriod(match, period, index === 0 && heading),
  );
  return html`<section class="timeline">${periods}</section>`;
}
