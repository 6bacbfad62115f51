import { StyleSheet, View } from 'react-native';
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
  const lineHeight = Math.round(size * LINE_HEIGHT_RATIO);
  const text = (
    <Text
      allowFontScaling={false}
      style={[
        TYPEFACES.numerals,
        { fontSize: size, lineHeight, color: color ?? colors.text },
        style,
      ]}
      {...textProps}
    />
  );
  if (!isTrimmed) {
    return text;
  }
  // A trimmed line overlaps its neighbours, and on Android only a View lets their taps through.
  const margins = { marginTop: -size * TOP_SPACE_RATIO, marginBottom: -size * BOTTOM_SPACE_RATIO };
  return <View style={[styles.inert, margins]}>{text}</View>;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
