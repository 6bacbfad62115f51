import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { contentColumn, RADII } from '../theme/metrics';

const OVERSCROLL_HEIGHT = 1000;

/** The first child of a scroll view that continues the app bar above it, also when pulled down. */
export function ScrollingPanel({ children }) {
  const backgroundColor = useTheme().colors.appBar;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View style={[styles.overscroll, { backgroundColor }]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderBottomLeftRadius: RADII.panel, borderBottomRightRadius: RADII.panel },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
  },
  content: { ...contentColumn, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 18 },
});
