import { StyleSheet, View } from 'react-native';

import { ClockButton } from '../../components/ClockButton';
import { Numerals } from '../../components/Numerals';
import { useClockReading } from '../../hooks/useClockReading';

function ClockText({ match, ...numeralProps }) {
  return (
    <Numerals testID="card-form-clock" role="timer" isTrimmed {...numeralProps}>
      {useClockReading(match).text}
    </Numerals>
  );
}

/** The match clock and its button, kept in view while a card is entered. */
export function MiniClock({ match, color, isDense }) {
  return (
    <View style={[styles.row, isDense ? styles.denseRow : styles.fullRow]}>
      <ClockText match={match} size={isDense ? 40 : 56} color={color} />
      <ClockButton match={match} mode="tonal" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  fullRow: { paddingLeft: 22, paddingRight: 16, paddingBottom: 16 },
  denseRow: { flex: 1, paddingHorizontal: 8 },
  button: { flexShrink: 1, paddingHorizontal: 8 },
});
