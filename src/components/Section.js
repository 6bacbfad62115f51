import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { GUTTER, RADII } from '../theme/metrics';

export function SectionTitle({ children }) {
  const { colors } = useTheme();
  return (
    <Text role="heading" variant="labelMedium" style={[styles.title, { color: colors.primary }]}>
      {children}
    </Text>
  );
}

/** A rounded surface under an optional title. `isPadded` suits fields; list rows pad themselves. */
export function Section({ title, isPadded = false, fillsHeight = false, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[!title && styles.untitled, fillsHeight && styles.filling]}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View
        style={[
          styles.surface,
          isPadded && styles.padded,
          fillsHeight && styles.filling,
          { backgroundColor: colors.surface },
          style,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

/** One row of a section in a virtualized list, which has no common parent to round. */
export function SectionRow({ isFirst, isLast, hasDivider = !isFirst, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderTopColor: colors.divider },
        styles.row,
        hasDivider && styles.divider,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 8, paddingTop: 18, paddingBottom: 8 },
  filling: { flexGrow: 1 },
  untitled: { paddingTop: GUTTER },
  surface: { borderRadius: RADII.surface, overflow: 'hidden' },
  padded: { padding: 14, gap: 10 },
  row: { overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
  firstRow: { borderTopLeftRadius: RADII.surface, borderTopRightRadius: RADII.surface },
  lastRow: { borderBottomLeftRadius: RADII.surface, borderBottomRightRadius: RADII.surface },
});
