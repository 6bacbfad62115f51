import { Text, useTheme } from 'react-native-paper';

import { TYPEFACES } from '../theme/fonts';

// Barlow Condensed's own line height. A smaller lineHeight clips the glyphs on iOS.
const LINE_HEIGHT_RATIO = 1.2;
// The space above and below the digits within that line, as a share of the font size.
const TOP_SPACE_RATIO = 0.24;
const BOTTOM_SPACE_RATIO = 0.14;

/** Scoreboard digits. `isTrimmed` takes the line's empty space out of the layout. */
export function Numerals({ size, color, isTrimmed = false, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[
        TYPEFACES.numerals,
        {
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIO),
          color: color ?? colors.text,
        },
        isTrimmed && {
          marginTop: -size * TOP_SPACE_RATIO,
          marginBottom: -size * BOTTOM_SPACE_RATIO,
        },
        // The trimmed line overlaps its neighbours, which must stay tappable.
        isTrimmed && { pointerEvents: 'none' },
        style,
      ]}
      {...textProps}
    />
  );
}
