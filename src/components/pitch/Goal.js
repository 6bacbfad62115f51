import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

const NET_COLUMN_COUNT = 8;
const NET_ROW_COUNT = 3;
const POST_WIDTH = 3.5;

function getNetPath(width, height) {
  let path = '';
  for (let column = 1; column < NET_COLUMN_COUNT; column += 1) {
    path += `M${(width * column) / NET_COLUMN_COUNT} 0v${height}`;
  }
  for (let row = 1; row < NET_ROW_COUNT; row += 1) {
    path += `M0 ${(height * row) / NET_ROW_COUNT}h${width}`;
  }
  return path;
}

/** Returns the style that places a Goal on its pitch. */
export function getGoalPosition({ centerX, goalWidth, goalLineY, goalDepth }) {
  return { position: 'absolute', left: centerX - goalWidth / 2, top: goalLineY - goalDepth };
}

export function Goal({ geometry: { goalWidth, goalDepth } }) {
  const { colors } = useTheme();
  const inset = POST_WIDTH / 2;
  return (
    <Svg width={goalWidth} height={goalDepth} aria-hidden>
      <Path d={getNetPath(goalWidth, goalDepth)} stroke={colors.pitchLine} strokeOpacity={0.6} />
      <Path
        d={`M${inset} ${goalDepth}V${inset}H${goalWidth - inset}V${goalDepth}`}
        stroke={colors.pitchLine}
        strokeWidth={POST_WIDTH}
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
