import { StyleSheet, View } from 'react-native';

import { getElapsedMs, getPeriodMs } from '../../../match/clock';
import { getPeriodNumbers } from '../../../match/statistics';

function getProgress(match, period, nowMs) {
  if (period === match.currentPeriod && match.state !== 'break') {
    return getElapsedMs(match, nowMs) / getPeriodMs(match);
  }
  return period <= match.currentPeriod ? 1 : 0;
}

/** One bar per period, filled as far as it has been played. */
export function PeriodProgress({ match, nowMs, color }) {
  return (
    <View aria-hidden style={styles.row}>
      {getPeriodNumbers(match).map((period) => (
        <View key={period} style={styles.bar}>
          <View style={[styles.track, { backgroundColor: color }]} />
          <View
            style={{ width: `${getProgress(match, period, nowMs) * 100}%`, backgroundColor: color }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  bar: { flex: 1, height: 7, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
  track: { ...StyleSheet.absoluteFill, opacity: 0.26 },
});
