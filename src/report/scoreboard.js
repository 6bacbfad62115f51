import { formatScore } from '../i18n/formatting';
import { i18n } from '../i18n/i18n';
import { describeShootOutResult } from '../i18n/matchText';
import { isFinished } from '../match/details';
import { getScore } from '../match/score';
import { getTeamName } from '../match/teams';
import { html } from './html';
import { renderShirt } from './icons';

function renderTeam(match, team) {
  return html`<div class="team">
    ${renderShirt(match, team)}
    <div dir="auto">${getTeamName(match, team)}</div>
  </div>`;
}

export function renderScoreboard(match) {
  return html`<header>
    <div class="title-row">
      <h1>${i18n.t('report.title')}</h1>
      <span>${isFinished(match) && i18n.t('periods.fullTime')}</span>
    </div>
    <div class="scoreboard">
      ${renderTeam(match, 'home')}
      <div>
        <div class="score numerals">${formatScore(getScore(match))}</div>
        <div class="shoot-out-result">${describeShootOutResult(match)}</div>
      </div>
      ${renderTeam(match, 'away')}
    </div>
  </header>`;
}
