import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { Numerals } from '../../../components/Numerals';
import { MAX_DISPLAYED_MS, useClockReading } from '../../../hooks/useClockReading';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { formatMatchMinute, formatStopwatch, joinParts } from '../../../i18n/formatting';
import { getStageName } from '../../../i18n/periodText';
import { getMatchMinute } from '../../../match/matchMinute';
import { MAX_CONTENT_WIDTH } from '../../../theme/metrics';
import { PeriodProgress } from './PeriodProgress';

const SIDE_PADDING = 22;
// The width of one character of the clock, as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.445;

function getPausedLabel(t, match, nowMs) {
  const pausedMs = Math.max(nowMs - match.stoppedAtMs, 0);
  return pausedMs > MAX_DISPLAYED_MS
    ? t('match.states.paused')
    : t('live.pausedFor', { duration: formatStopwatch(pausedMs) });
}

/** Returns the left and right labels, which give the clock's state in words. */
function getLabels(t, match, { nowMs, isOverrun }) {
  const stageName = getStageName(match);
  switch (match.state) {
    case 'ready':
      return [stageName, t('match.states.ready')];
    case 'break':
      return [stageName, t(isOverrun ? 'live.breakOver' : 'live.breakLeft')];
    case 'paused':
      return [
        getPausedLabel(t, match, nowMs),
        joinParts([stageName, formatMatchMinute(getMatchMinute(match, nowMs))]),
      ];
    default:
      // nowMs is the start of the displayed second, and a minute begins just after that instant.
      return [stageName, formatMatchMinute(getMatchMinute(match, nowMs + 1))];
  }
}

/** The ticking part of the clock panel. Nothing else on Live match re-renders with the clock. */
export function ClockReadout({ match, color }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isNarrow } = useWindowClass();
  const reading = useClockReading(match, { ticksWhilePaused: true });
  const [leftLabel, rightLabel] = getLabels(t, match, reading);

  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SIDE_PADDING;
  const getFittingSize = (characterCount) =>
    availableWidth / (characterCount * CHARACTER_WIDTH_RATIO);
  const fullSize = Math.min(getFittingSize(5), (height - 330) * 0.32);
  const labelProps = {
    variant: isNarrow ? 'titleSmall' : 'titleMedium',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.15,
  };

  return (
    <View style={styles.readout}>
      <View style={styles.labels}>
        {match.state === 'paused' && <Icon source="pause" size={20} color={color} />}
        <Text style={[styles.leftLabel, { color }]} {...labelProps}>
          {leftLabel}
        </Text>
        <Text style={[styles.rightLabel, { color }]} {...labelProps}>
          {rightLabel}
        </Text>
      </View>
      <View style={[styles.digits, { height: fullSize * 0.72 + Math.min(fullSize * 0.22, 34) }]}>
        <Numerals
          testID="match-clock"
          role="timer"
          size={Math.min(fullSize, getFittingSize(reading.text.length))}
          color={color}
          isTrimmed
        >
          {reading.text}
        </Numerals>
      </View>
      <PeriodProgress match={match} nowMs={reading.nowMs} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: SIDE_PADDING, paddingBottom: 16 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  leftLabel: { flexGrow: 1, flexShrink: 0, marginRight: 8, fontVariant: ['tabular-nums'] },
  rightLabel: { flexShrink: 1 },
  digits: { alignItems: 'center', justifyContent: 'center' },
});
