import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { describeFixture } from '../i18n/matchText';
import { matchDeleted } from '../redux/matchesSlice';
import { ConfirmDialog } from './ConfirmDialog';

export function DeleteMatchDialog({ match, onDeleted, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function deleteMatch() {
    dispatch(matchDeleted({ matchId: match.id }));
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('match.deleteTitle')}
      body={t('match.deleteBody', { fixture: describeFixture(match) })}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={deleteMatch}
      onClose={onClose}
    />
  );
}
