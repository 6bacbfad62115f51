import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getPitchGeometry } from './pitchGeometry';

const PLANK_WIDTH = 22;
const PLANK_LENGTH = 96;

/** The circle is two quarter arcs from the goalposts, joined by a straight line. */
function getCirclePath({ centerX, goalLineY, circleWidth, circleDepth }, margin) {
  const radiusX = circleWidth * 0.41 + margin;
  const radiusY = circleDepth + margin;
  const straightLength = circleWidth * 0.18;
  const arc = `a${radiusX} ${radiusY} 0 0 0 ${radiusX}`;
  const startX = centerX - straightLength / 2 - radiusX;
  return `M${startX} ${goalLineY}${arc} ${radiusY}h${straightLength}${arc} ${-radiusY}`;
}

function getFloorPath(width, height) {
  let path = '';
  for (let column = 0; column * PLANK_WIDTH < width; column += 1) {
    const x = column * PLANK_WIDTH;
    path += `M${x} 0v${height}`;
    for (let y = (column * 37) % PLANK_LENGTH; y < height; y += PLANK_LENGTH) {
      path += `M${x} ${y}h${PLANK_WIDTH}`;
    }
  }
  return path;
}

/** One end of an outdoor pitch or an indoor floor, without its goal and ball. */
export const Pitch = memo(function Pitch({ width, height, variant }) {
  const { colors } = useTheme();
  const geometry = getPitchGeometry({ width, height });
  const { centerX, goalLineY, circleDepth } = geometry;
  const isIndoor = variant === 'indoor';
  const line = { stroke: colors.pitchLine, strokeWidth: 2, strokeOpacity: 0.9, fill: 'none' };

  return (
    <Svg width={width} height={height} aria-hidden>
      <Rect width={width} height={height} fill={isIndoor ? colors.indoorFloor : colors.turf} />
      {isIndoor ? (
        <>
          <Path
            d={getFloorPath(width, height)}
            stroke={colors.indoorFloorSeam}
            strokeOpacity={0.6}
          />
          <Path d={getCirclePath(geometry, 0)} fill={colors.turf} />
        </>
      ) : (
        <Path
          d={getCirclePath(geometry, circleDepth * 0.3)}
          {...line}
          strokeOpacity={0.55}
          strokeDasharray="3 9"
        />
      )}
      <Path d={`M0 ${goalLineY}h${width}${getCirclePath(geometry, 0)}`} {...line} />
      <Circle cx={centerX} cy={goalLineY + circleDepth * 0.43} r={2.4} fill={colors.pitchLine} />
    </Svg>
  );
});
