import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppBarAction } from '../../../components/AppBar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { showToast } from '../../../components/Toast';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { describeEntry } from '../../../i18n/eventText';
import { isPeriodInProgress } from '../../../match/clock';
import { matchEnded, sidesSwapped } from '../../../redux/matchCommands';
import { selectUndoableEvent, undoLastEvent } from '../../../redux/matchThunks';
import { useMatchMenu } from '../useMatchMenu';
import { AdjustClockDialog } from './AdjustClockDialog';

function UndoAction({ match }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canUndo = useSelector((state) => selectUndoableEvent(state, match.id) !== undefined);
  const handleUndo = useDoubleTapGuard(() => {
    const entry = dispatch(undoLastEvent(match.id));
    if (entry) {
      showToast(t('live.undone', { event: describeEntry(match, entry) }));
    }
  });
  return (
    <AppBarAction icon="undo" label={t('live.undo')} disabled={!canUndo} onPress={handleUndo} />
  );
}

/** The app bar's buttons and overflow menu, with the dialogs that they open. */
export function LiveActions({ match, onLock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchCommand = useMatchCommand(match.id);
  const { reopenItem, deleteItem, deleteDialog } = useMatchMenu(match);
  const [adjustedPeriod, setAdjustedPeriod] = useState(null);
  const [isEndingMatch, setIsEndingMatch] = useState(false);
  const routeParams = { matchId: match.id };

  const menuItems = [
    isPeriodInProgress(match) && {
      icon: 'clock-edit-outline',
      label: t('adjust.title'),
      onPress: () => setAdjustedPeriod(match.currentPeriod),
    },
    reopenItem,
    { icon: 'lock-outline', label: t('live.lockScreen'), onPress: onLock },
    {
      icon: 'swap-horizontal',
      label: t('live.swapSides'),
      onPress: () => dispatchCommand(sidesSwapped),
    },
    {
      icon: 'pencil-outline',
      label: t('form.editTitle'),
      onPress: () => navigation.navigate('MatchForm', routeParams),
    },
    {
      icon: 'stop-circle-outline',
      label: t('live.endMatch'),
      onPress: () => setIsEndingMatch(true),
    },
    deleteItem,
  ];

  return (
    <>
      <UndoAction match={match} />
      <AppBarAction
        icon="format-list-bulleted"
        label={t('events.title')}
        onPress={() => navigation.navigate('EventLog', routeParams)}
      />
      <OverflowMenu items={menuItems} />
      {isPeriodInProgress(match) && adjustedPeriod === match.currentPeriod && (
        <AdjustClockDialog match={match} onClose={() => setAdjustedPeriod(null)} />
      )}
      {isEndingMatch && (
        <ConfirmDialog
          title={t('live.endMatchTitle')}
          body={t('live.endMatchBody')}
          confirmLabel={t('live.endMatch')}
          onConfirm={() => dispatchCommand(matchEnded)}
          onClose={() => setIsEndingMatch(false)}
        />
      )}
      {deleteDialog}
    </>
  );
}
