import { useTranslation } from 'react-i18next';

import { AppDialog } from './AppDialog';
import { PillButton } from './PillButton';
import { SecondaryText } from './SecondaryText';

/** Calls `onClose` for either answer, and then `onConfirm` if the user confirmed. */
export function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <PillButton mode="text" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          <PillButton
            mode={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <SecondaryText variant="bodyLarge">{body}</SecondaryText>
    </AppDialog>
  );
}
