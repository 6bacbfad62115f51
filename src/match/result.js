import { isFinished } from './details';
import { getScore } from './score';
import { getShootOut, getShootOutScore, getShootOutWinner } from './shootOut';

/**
 * Returns `{ score, shootOutScore, winner }`. `shootOutScore` is null until a shoot-out is decided,
 * and `winner` is null for a draw and for an unfinished match.
 */
export function getResult(match) {
  const score = getScore(match);
  const shootOut = getShootOut(match);
  const shootOutWinner = shootOut && getShootOutWinner(shootOut);
  if (shootOutWinner) {
    return { score, shootOutScore: getShootOutScore(shootOut), winner: shootOutWinner };
  }
  if (!isFinished(match) || score.home === score.away) {
    return { score, shootOutScore: null, winner: null };
  }
  return { score, shootOutScore: null, winner: score.home > score.away ? 'home' : 'away' };
}
