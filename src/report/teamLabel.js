import { getTeamName } from '../match/teams';
import { html } from './html';
import { renderShirt } from './icons';

export function renderTeamLabel(match, team) {
  return html`<div class="team-label">
    ${renderShirt(match, team)}
    <bdi>${getTeamName(match, team)}</bdi>
  </div>`;
}
