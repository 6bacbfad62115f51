import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { useProGate } from '../../../hooks/useProGate';
import { isLastPeriod, isPeriodInProgress } from '../../../match/clock';
import { periodEnded } from '../../../redux/matchCommands';
import { CornerButton } from '../CornerButton';

export function ActionRow({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowClass();
  const { isLocked, requirePro } = useProGate();
  const dispatchCommand = useMatchCommand(match.id);
  // The dialog is tied to its period, so that it can never end a later one.
  const [periodToEnd, setPeriodToEnd] = useState(null);
  const buttonProps = { isDense: true, labelStyle: styles.label };

  return (
    <View style={styles.row}>
      <PillButton
        mode="tonal"
        icon={!isNarrow && 'cards'}
        label={t('cards.add')}
        isLocked={isLocked}
        style={styles.wideButton}
        onPress={() => requirePro(() => navigation.navigate('AddCard', { matchId: match.id }))}
        {...buttonProps}
      />
      <CornerButton
        match={match}
        showsIcon={!isNarrow}
        style={styles.cornerButton}
        {...buttonProps}
      />
      <PillButton
        mode="outlined"
        icon={!isNarrow && 'flag-checkered'}
        label={t('live.endPeriod')}
        disabled={!isPeriodInProgress(match)}
        style={styles.wideButton}
        onPress={() => setPeriodToEnd(match.currentPeriod)}
        {...buttonProps}
      />
      {periodToEnd !== null && (
        <ConfirmDialog
          title={t('live.endPeriodTitle')}
          body={t(isLastPeriod(match) ? 'live.endLastPeriodBody' : 'live.endPeriodBody')}
          confirmLabel={t('live.endPeriod')}
          onConfirm={() => dispatchCommand(periodEnded, { period: periodToEnd })}
          onClose={() => setPeriodToEnd(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 48, flexDirection: 'row', gap: 8 },
  wideButton: { flex: 6 },
  cornerButton: { flex: 5 },
  label: { fontSize: 15, lineHeight: 17 },
});
