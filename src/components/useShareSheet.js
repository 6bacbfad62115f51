import { useTranslation } from 'react-i18next';

import { usePendingTask } from '../hooks/usePendingTask';
import { withTimeout } from '../redux/withTimeout';
import { showErrorToast } from './Toast';

// A share stays pending while its sheet is open, so this frees the button without meaning failure.
const SHARE_TIMEOUT_MS = 45_000;

/** Returns `[isSharing, runShare]`. `runShare(share, failureText)` shows a toast if `share()` fails. */
export function useShareSheet() {
  const { t } = useTranslation();
  const [pendingTaskName, runTask] = usePendingTask();

  function runShare(share, failureText) {
    return runTask('share', async () => {
      try {
        await withTimeout(share(), SHARE_TIMEOUT_MS);
      } catch (error) {
        showErrorToast(error.code === 'timeout' ? t('summary.shareSlow') : failureText);
      }
    });
  }
  return [pendingTaskName !== null, runShare];
}
