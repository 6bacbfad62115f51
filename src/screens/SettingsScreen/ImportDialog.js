import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppDialog } from '../../components/AppDialog';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { SecondaryText } from '../../components/SecondaryText';
import { showToast } from '../../components/Toast';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../match/backup';
import { matchesImported } from '../../redux/matchesSlice';

function MessageDialog({ title, body, onClose }) {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<PillButton label={t('common.ok')} onPress={onClose} />}
    >
      <SecondaryText variant="bodyLarge">{body}</SecondaryText>
    </AppDialog>
  );
}

function describeFailure(t, error) {
  return error instanceof BackupError
    ? t(`backup.failures.${error.code}`, { ...error.details, megabytes: MAX_BACKUP_MEGABYTES })
    : t('backup.failures.unreadable');
}

/** Shows what `readBackup` gave, `{ newMatches, existingCount }` or `{ error }`, and imports it. */
export function ImportDialog({ result: { newMatches, existingCount, error }, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (error) {
    return (
      <MessageDialog
        title={t('backup.refusedTitle')}
        body={describeFailure(t, error)}
        onClose={onClose}
      />
    );
  }
  const count = newMatches.length;
  if (count === 0) {
    return (
      <MessageDialog
        title={t('backup.nothingNewTitle')}
        body={t('backup.nothingNewBody')}
        onClose={onClose}
      />
    );
  }

  function importMatches() {
    dispatch(matchesImported(newMatches));
    showToast(t('backup.imported', { count }));
  }

  const skippedText = existingCount > 0 ? t('backup.skipped', { count: existingCount }) : '';
  return (
    <ConfirmDialog
      title={t('backup.confirmTitle', { count })}
      body={`${t('backup.confirmBody')} ${skippedText}`.trim()}
      confirmLabel={t('backup.confirm')}
      onConfirm={importMatches}
      onClose={onClose}
    />
  );
}
