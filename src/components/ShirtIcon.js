import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { SHIRT_COLORS } from '../theme/shirtColors';
import { SHIRT_PATH } from '../theme/shirtShape';

/** The outline keeps a white shirt visible on white, and a navy one on the dark theme. */
export const ShirtIcon = memo(function ShirtIcon({ colour, size = 20, outlineColor }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path
        d={SHIRT_PATH}
        fill={SHIRT_COLORS[colour]}
        stroke={outlineColor ?? colors.outline}
        strokeWidth={24 / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
