import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playTapHaptic } from '../../components/haptics';
import { PillButton } from '../../components/PillButton';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../i18n/formatting';
import { isFinished } from '../../match/details';
import { CORNER_WARNING_MS, getCornerRemainingMs } from '../../match/penaltyCorner';
import { cornerTimerStarted, cornerTimerStopped } from '../../redux/matchCommands';
import { TYPEFACES } from '../../theme/fonts';

/**
 * Starts the penalty-corner timer, and then shows its countdown until a tap stops it. After
 * full time it is shown only while the timer runs.
 */
export function CornerButton({ match, showsIcon, ...buttonProps }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const remainingMs = getCornerRemainingMs(
    match,
    useNow(match.cornerEndsAtMs, { stopsAtAnchor: true }),
  );
  const toggleTimer = useDoubleTapGuard(() => {
    dispatchCommand(remainingMs > 0 ? cornerTimerStopped : cornerTimerStarted);
    playTapHaptic();
  });

  if (remainingMs === 0 && isFinished(match)) {
    return null;
  }
  if (remainingMs === 0) {
    return (
      <PillButton
        {...buttonProps}
        mode="tonal"
        icon={showsIcon && 'timer-outline'}
        label={t('live.corner')}
        accessibilityHint={t('live.startCorner')}
        onPress={toggleTimer}
      />
    );
  }
  return (
    <PillButton
      {...buttonProps}
      mode={remainingMs <= CORNER_WARNING_MS ? 'warning' : 'accent'}
      icon={showsIcon && 'close'}
      label={
        isFinished(match)
          ? `${t('live.corner')} ${formatCountdown(remainingMs)}`
          : formatCountdown(remainingMs)
      }
      labelStyle={styles.countdown}
      aria-label={t('live.stopCorner')}
      aria-valuetext={formatCountdown(remainingMs)}
      onPress={toggleTimer}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { ...TYPEFACES.numerals, fontSize: 28, lineHeight: 34 },
});
