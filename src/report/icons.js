import { i18n } from '../i18n/i18n';
import { getShirtColour } from '../match/teams';
import { CARD_SHAPES } from '../theme/cardShapes';
import { SHIRT_COLORS } from '../theme/shirtColors';
import { SHIRT_PATH } from '../theme/shirtShape';
import { html } from './html';

export function renderShirt(match, team) {
  const fill = SHIRT_COLORS[getShirtColour(match, team)];
  return html`<svg class="icon shirt" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${SHIRT_PATH}" fill="${fill}" />
  </svg>`;
}

export function renderCardShape(colour) {
  const { path, fill, stroke } = CARD_SHAPES[colour];
  const label = i18n.t(`cards.names.${colour}`);
  return html`<svg class="icon" viewBox="0 0 24 24" role="img" aria-label="${label}">
    <path d="${path}" fill="${fill}" stroke="${stroke}" />
  </svg>`;
}

/** Returns a tick or a cross, so that the outcome also reads on a monochrome print. */
export function renderAttemptMark(isScored) {
  const outcome = isScored ? 'scored' : 'missed';
  const label = i18n.t(`shootOut.${outcome}`);
  const path = isScored ? 'm7 12.5 3.5 3.5 6.5-7.5' : 'm8 8 8 8m0-8-8 8';
  return html`<svg class="icon ${outcome}" viewBox="0 0 24 24" role="img" aria-label="${label}">
    <circle cx="12" cy="12" r="11" />
    <path d="${path}" />
  </svg>`;
}
