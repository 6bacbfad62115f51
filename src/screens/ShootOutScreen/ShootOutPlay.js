import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppBar, AppBarAction } from '../../components/AppBar';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { playTapHaptic } from '../../components/haptics';
import { OverflowMenu } from '../../components/OverflowMenu';
import { PillButton } from '../../components/PillButton';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShootOutTally } from '../../components/ShootOutTally';
import { WakeLock } from '../../components/WakeLock';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { getShootOutWinner } from '../../match/shootOut';
import {
  attemptRecorded,
  attemptTimerStarted,
  attemptUndone,
  shootOutDeleted,
} from '../../redux/matchCommands';
import { AttemptReadout, WinnerReadout } from './Readouts';

function AttemptControls({ shootOut, onStartTimer, onRecord }) {
  const { t } = useTranslation();
  const { isShort } = useWindowClass();
  const outcomeProps = { size: isShort ? 'regular' : 'hero', isDense: true, style: styles.outcome };
  return (
    <>
      <View style={styles.outcomes}>
        <PillButton
          mode="tonal"
          icon="close"
          label={t('shootOut.missed')}
          onPress={() => onRecord(false)}
          {...outcomeProps}
        />
        <PillButton
          mode="accent"
          icon="check-bold"
          label={t('shootOut.scored')}
          onPress={() => onRecord(true)}
          {...outcomeProps}
        />
      </View>
      <PillButton
        size={isShort ? 'large' : 'hero'}
        isDense
        icon="timer-outline"
        label={t(
          shootOut.attemptEndsAtMs === null ? 'shootOut.startTimer' : 'shootOut.restartTimer',
        )}
        onPress={onStartTimer}
      />
    </>
  );
}

export function ShootOutPlay({ match, onChangeFormat }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const contentStyle = useScrollContentStyle({ hasFooter: true });
  const dispatchCommand = useMatchCommand(match.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const { shootOut } = match;
  const winner = getShootOutWinner(shootOut);
  const hasAttempts = shootOut.attempts.length > 0;

  const undoAttempt = useDoubleTapGuard(() => dispatchCommand(attemptUndone));
  const startTimer = useDoubleTapGuard(() => dispatchCommand(attemptTimerStarted));
  const recordAttempt = useDoubleTapGuard((isScored) => {
    dispatchCommand(attemptRecorded, { isScored });
    playTapHaptic();
  });

  function deleteShootOut() {
    navigation.goBack();
    dispatchCommand(shootOutDeleted);
  }

  const menuItems = [
    !hasAttempts && {
      icon: 'tune-variant',
      label: t('shootOut.changeFormat'),
      onPress: onChangeFormat,
    },
    {
      icon: 'delete-outline',
      label: t('shootOut.deleteAction'),
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <Screen
      header={
        <AppBar
          title={t('shootOut.title')}
          backgroundColor={winner ? colors.breakClock : undefined}
          actions={
            <>
              <AppBarAction
                icon="undo"
                label={t('live.undo')}
                disabled={!hasAttempts}
                onPress={undoAttempt}
              />
              <OverflowMenu items={menuItems} />
            </>
          }
        >
          {winner ? (
            <WinnerReadout match={match} winner={winner} />
          ) : (
            <AttemptReadout match={match} />
          )}
        </AppBar>
      }
      footer={
        winner ? (
          <PillButton size="large" label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <AttemptControls shootOut={shootOut} onStartTimer={startTimer} onRecord={recordAttempt} />
        )
      }
    >
      <WakeLock />
      <ScrollView contentContainerStyle={contentStyle}>
        <Section>
          <ShootOutTally match={match} />
        </Section>
      </ScrollView>
      {isDeleting && (
        <ConfirmDialog
          title={t('shootOut.deleteTitle')}
          body={t('shootOut.deleteBody')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteShootOut}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcomes: { flexDirection: 'row', gap: 8 },
  outcome: { flex: 1 },
});
