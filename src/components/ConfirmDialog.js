import { AppDialog, CancelButton } from './AppDialog';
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
          <CancelButton label={cancelLabel} onPress={onClose} />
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
