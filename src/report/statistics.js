import { i18n } from '../i18n/i18n';
import { getPeriodText } from '../i18n/periodText';
import { CARD_COLOURS, TEAMS } from '../match/constants';
import { getScore } from '../match/score';
import { getCardCounts, getGoalsPerPeriod, getPeriodNumbers } from '../match/statistics';
import { html } from './html';
import { renderCardShape } from './icons';
import { renderTeamLabel } from './teamLabel';

function renderHeaderRow(match) {
  const periodNames = getPeriodNumbers(match).map((period) =>
    getPeriodText(match, period, 'short'),
  );
  return html`<tr>
    <td class="team-column"></td>
    ${periodNames.map((name) => html`<th>${name}</th>`)}
    <th class="total">${i18n.t('report.total')}</th>
    ${CARD_COLOURS.map((colour) => html`<th>${renderCardShape(colour)}</th>`)}
  </tr>`;
}

function renderTeamRow(match, team) {
  const cardCounts = getCardCounts(match, team);
  return html`<tr>
    <th scope="row">${renderTeamLabel(match, team)}</th>
    ${getGoalsPerPeriod(match, team).map((goalCount) => html`<td>${goalCount ?? '–'}</td>`)}
    <td class="total">${getScore(match)[team]}</td>
    ${CARD_COLOURS.map((colour) => html`<td>${cardCounts[colour]}</td>`)}
  </tr>`;
}

export function renderStatistics(match) {
  return html`<section class="unbreakable">
    <h2>${i18n.t('report.statistics')}</h2>
    <div class="panel">
      <table>
        <thead>
          ${renderHeaderRow(match)}
        </thead>
        <tbody>
          ${TEAMS.map((team) => renderTeamRow(match, team))}
        </tbody>
      </table>
    </div>
  </section>`;
}
