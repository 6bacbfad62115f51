import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppDialog, CancelButton } from '../../../components/AppDialog';
import { playGoalHaptic } from '../../../components/haptics';
import { PillButton } from '../../../components/PillButton';
import { ScoreStepper } from '../../../components/ScoreStepper';
import { SecondaryText } from '../../../components/SecondaryText';
import { TeamButton } from '../../../components/TeamButton';
import { TeamLabel } from '../../../components/TeamLabel';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { TEAMS } from '../../../match/constants';
import { goalScored } from '../../../redux/matchCommands';

function LateGoalDialog({ match, onClose }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const scoreGoal = useDoubleTapGuard((team) => {
    onClose();
    dispatchCommand(goalScored, { team });
    playGoalHaptic();
  });

  return (
    <AppDialog
      title={t('summary.goalAfterTime')}
      onDismiss={onClose}
      actions={<CancelButton onPress={onClose} />}
    >
      <SecondaryText variant="bodyLarge">{t('summary.goalAfterTimeBody')}</SecondaryText>
      <View style={styles.row}>
        {TEAMS.map((team) => (
          <TeamButton key={team} match={match} team={team} onPress={() => scoreGoal(team)} />
        ))}
      </View>
    </AppDialog>
  );
}

function CorrectScoreDialog({ match, onClose }) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('summary.correctScore')}
      onDismiss={onClose}
      actions={<PillButton label={t('common.done')} onPress={onClose} />}
    >
      {TEAMS.map((team) => (
        <View key={team} style={styles.teamRow}>
          <TeamLabel match={match} team={team} numberOfLines={4} style={styles.grow} />
          <View style={styles.stepper}>
            <ScoreStepper match={match} team={team} size={40} />
          </View>
        </View>
      ))}
    </AppDialog>
  );
}

export function ScoreActions({ match }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const buttonProps = { mode: 'tonal', isDense: true, style: styles.grow };

  return (
    <View style={styles.row}>
      <PillButton
        icon="whistle"
        label={t('summary.goalAfterTime')}
        onPress={() => setOpenDialog('lateGoal')}
        {...buttonProps}
      />
      <PillButton
        icon="plus-minus-variant"
        label={t('summary.correctScore')}
        onPress={() => setOpenDialog('correction')}
        {...buttonProps}
      />
      {openDialog === 'lateGoal' && <LateGoalDialog match={match} onClose={closeDialog} />}
      {openDialog === 'correction' && <CorrectScoreDialog match={match} onClose={closeDialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  grow: { flex: 1 },
  teamRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stepper: { width: 142 },
});
