import { clampToRange } from '../../match/numbers';

/** Returns the positions of the goal, the shooting circle and the ball on a pitch of this size. */
export function getPitchGeometry({ width, height }) {
  const ballRadius = clampToRange(Math.min(height * 0.16, width * 0.15), 15, 40);
  const goalWidth = Math.min(width * 0.38, height * 0.6);
  const goalDepth = clampToRange(height * 0.11, 10, goalWidth * 0.34);
  const goalLineY = goalDepth + clampToRange(height * 0.055, 4, 20);
  const ballY = height - ballRadius - clampToRange(height * 0.11 - 4, 4, 48);
  return {
    centerX: width / 2,
    ballRadius,
    ballY,
    goalWidth,
    goalDepth,
    goalLineY,
    circleWidth: width * 0.88,
    circleDepth: Math.min(width * 0.37, (height - goalLineY) * 0.56),
    shotDistance: ballY - (goalLineY - goalDepth / 2),
  };
}
