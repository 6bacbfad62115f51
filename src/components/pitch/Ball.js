import { useTheme } from 'react-native-paper';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

const DIMPLES = [
  [24, 24],
  [24, 12],
  [34.4, 18],
  [34.4, 30],
  [24, 36],
  [13.6, 30],
  [13.6, 18],
];

export function Ball({ radius }) {
  const { colors } = useTheme();
  return (
    <Svg width={radius * 2} height={radius * 2.25} viewBox="0 0 48 54" aria-hidden>
      <Ellipse cx={26} cy={47} rx={20} ry={6} fill={colors.shadow} fillOpacity={0.22} />
      <Circle cx={24} cy={24} r={24} fill={colors.ballDimple} />
      <Circle cx={23.2} cy={22.8} r={22.6} fill={colors.ball} />
      {DIMPLES.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x - 0.6} cy={y - 1} r={2.3} fill={colors.ballDimple} />
      ))}
    </Svg>
  );
}

/** The mark above the ball that shows the direction of the swipe. */
export function SwipeChevron({ width }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 28 14" aria-hidden>
      <Path
        d="M3 11.5 14 2.5l11 9"
        stroke={colors.accent}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}

/** Returns the style that places a Ball on its pitch. */
export function getBallPosition({ centerX, ballY, ballRadius }) {
  return { position: 'absolute', left: centerX - ballRadius, top: ballY - ballRadius };
}

/** Returns the style that places a SwipeChevron, as wide as the ball's radius, above the ball. */
export function getChevronPosition({ centerX, ballY, ballRadius }) {
  return { position: 'absolute', left: centerX - ballRadius / 2, top: ballY - ballRadius * 1.75 };
}
