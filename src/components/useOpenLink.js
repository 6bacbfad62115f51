import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import { withTimeout } from '../redux/withTimeout';
import { showErrorToast } from './Toast';

const CONNECTIVITY_TIMEOUT_MS = 3000;

/** Returns `openLink(url)`, which opens the browser or says why it cannot. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { browser, connectivity } = useServices();

  return async (url) => {
    // When connectivity is unknown, the browser is the better judge.
    const isOnline = await withTimeout(connectivity.isOnline(), CONNECTIVITY_TIMEOUT_MS).catch(
      () => true,
    );
    if (!isOnline) {
      showErrorToast(t('rules.offline'));
      return;
    }
    await browser.openUrl(url).catch(() => showErrorToast(t('rules.openFailed')));
  };
}
