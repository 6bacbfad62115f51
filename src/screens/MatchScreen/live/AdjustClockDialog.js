import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { AppDialog, CancelButton } from '../../../components/AppDialog';
import { Numerals } from '../../../components/Numerals';
import { PillButton } from '../../../components/PillButton';
import { SecondaryText } from '../../../components/SecondaryText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { useNow } from '../../../hooks/useNow';
import { formatAdjustment, formatClock, formatMinutes } from '../../../i18n/formatting';
import { getPeriodEndsAtMs, getRemainingMs } from '../../../match/clock';
import { clampAdjustmentMs } from '../../../match/clockCorrections';
import { SECOND_MS } from '../../../match/constants';
import { clockAdjusted } from '../../../redux/matchCommands';
import { RADII } from '../../../theme/metrics';

const STEP_SECONDS = [1, 10, 60];

function AdjustedReading({ match, adjustmentMs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNow(getPeriodEndsAtMs(match));
  const remainingMs = getRemainingMs(match, nowMs) - clampAdjustmentMs(match, adjustmentMs, nowMs);
  const adjustmentText =
    adjustmentMs !== 0 && t('events.playingTime', { adjustment: formatAdjustment(adjustmentMs) });
  useAnnouncement(adjustmentText);

  // A dialog is a live region on Android, so the ticking digits are hidden from screen readers.
  return (
    <View style={[styles.reading, { backgroundColor: colors.background }]}>
      <View aria-hidden>
        <Numerals testID="adjusted-clock" size={64}>
          {formatClock(remainingMs)}
        </Numerals>
      </View>
      <SecondaryText variant="labelMedium" style={styles.centered}>
        {adjustmentText || t('adjust.unchanged')}
      </SecondaryText>
    </View>
  );
}

/** `addsPlay` selects the steps that take time off the clock, or those that put it back. */
function StepRow({ addsPlay, onStep }) {
  const { t } = useTranslation();

  function renderStep(seconds) {
    const step = seconds < 60 ? t('units.seconds', { seconds }) : formatMinutes(seconds);
    return (
      <PillButton
        key={seconds}
        mode="tonal"
        isDense
        label={`${addsPlay ? '−' : '+'}${step}`}
        aria-label={t(addsPlay ? 'adjust.subtractStep' : 'adjust.addStep', { step })}
        style={styles.step}
        onPress={() => onStep((addsPlay ? seconds : -seconds) * SECOND_MS)}
      />
    );
  }

  return (
    <View style={styles.group}>
      <Text variant="titleSmall">{t(addsPlay ? 'adjust.addPlay' : 'adjust.removePlay')}</Text>
      <View style={styles.steps}>{STEP_SECONDS.map(renderStep)}</View>
    </View>
  );
}

/** The steps add up to one adjustment, which Apply records as one log entry. */
export function AdjustClockDialog({ match, onClose }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const [adjustmentMs, setAdjustmentMs] = useState(0);

  function addStep(stepMs) {
    setAdjustmentMs(clampAdjustmentMs(match, adjustmentMs + stepMs, Date.now()));
  }

  function applyAdjustment() {
    onClose();
    dispatchCommand(clockAdjusted, { adjustmentMs });
  }

  return (
    <AppDialog
      title={t('adjust.title')}
      onDismiss={onClose}
      actions={
        <>
          <CancelButton onPress={onClose} />
          <PillButton
            label={t('adjust.apply')}
            disabled={adjustmentMs === 0}
            onPress={applyAdjustment}
          />
        </>
      }
    >
      <AdjustedReading match={match} adjustmentMs={adjustmentMs} />
      <StepRow addsPlay onStep={addStep} />
      <StepRow addsPlay={false} onStep={addStep} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  reading: {
    alignItems: 'center',
    paddingBottom: 12,
    paddingHorizontal: 8,
    borderRadius: RADII.surface,
  },
  centered: { textAlign: 'center' },
  group: { gap: 6 },
  steps: { flexDirection: 'row', gap: 6 },
  step: { flex: 1 },
});
