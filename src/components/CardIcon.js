import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CARD_SHAPES } from '../theme/cardShapes';

export const CardIcon = memo(function CardIcon({ colour, size = 20 }) {
  const { path, fill, stroke } = CARD_SHAPES[colour];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={path} fill={fill} stroke={stroke} strokeWidth={1.2} strokeLinejoin="round" />
    </Svg>
  );
});
