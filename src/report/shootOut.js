import { i18n } from '../i18n/i18n';
import {
  getShootOut,
  getShootOutScore,
  getShootOutWinner,
  getTeamAttempts,
} from '../match/shootOut';
import { getOpponent, getTeamName } from '../match/teams';
import { html } from './html';
import { renderAttemptMark } from './icons';
import { renderTeamLabel } from './teamLabel';

function renderTeamRow(match, shootOut, team) {
  const marks = getTeamAttempts(shootOut, team).map(renderAttemptMark);
  const suddenDeathMarks = marks.slice(shootOut.attemptsPerTeam);
  return html`<tr>
    <th class="team-column" scope="row">${renderTeamLabel(match, team)}</th>
    <td>
      <div class="attempts">
        ${marks.slice(0, shootOut.attemptsPerTeam)}
        ${suddenDeathMarks.length > 0 && html`<span class="separator"></span>${suddenDeathMarks}`}
      </div>
    </td>
    <td class="total">${getShootOutScore(shootOut)[team]}</td>
  </tr>`;
}

/** Returns the attempts with the starting team's row first, or null before the first attempt. */
export function renderShootOut(match) {
  const shootOut = getShootOut(match);
  if (shootOut === null || shootOut.attempts.length === 0) {
    return null;
  }
  const teams = [shootOut.firstTeam, getOpponent(shootOut.firstTeam)];
  const winner = getShootOutWinner(shootOut);
  return html`<section class="unbreakable">
    <h2>${i18n.t('shootOut.title')}</h2>
    <div class="panel">
      <table>
        <tbody>
          ${teams.map((team) => renderTeamRow(match, shootOut, team))}
        </tbody>
      </table>
    </div>
    <div class="caption">
      <strong
        >${winner && i18n.t('report.shootOutWinner', { team: getTeamName(match, winner) })}</strong
      >
      <div class="legend">
        ${renderAttemptMark(true)} ${i18n.t('shootOut.scored')} ${renderAttemptMark(false)}
        ${i18n.t('shootOut.missed')}
      </div>
    </div>
  </section>`;
}
