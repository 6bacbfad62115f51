import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteMatchDialog } from '../../components/DeleteMatchDialog';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { getReopenedState } from '../../match/clockCorrections';
import { periodReopened } from '../../redux/matchCommands';

/** Returns the menu items that Live match and the summary share, and the dialog that one opens. */
export function useMatchMenu(match) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchCommand = useMatchCommand(match.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const reopenedState = getReopenedState(match);

  return {
    reopenItem: reopenedState !== null && {
      icon: 'backup-restore',
      label: t(reopenedState === 'paused' ? 'live.reopenPeriod' : 'live.reopenMatch'),
      onPress: () => dispatchCommand(periodReopened),
    },
    deleteItem: {
      icon: 'delete-outline',
      label: t('match.deleteAction'),
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
    deleteDialog: isDeleting && (
      <DeleteMatchDialog
        match={match}
        onDeleted={navigation.goBack}
        onClose={() => setIsDeleting(false)}
      />
    ),
  };
}
