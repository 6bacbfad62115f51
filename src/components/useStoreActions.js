import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePendingTask } from '../hooks/usePendingTask';
import { purchasePlan, restorePurchases } from '../redux/billingThunks';
import { showErrorToast, showToast } from './Toast';

/**
 * Purchase and Restore with their toasts. `pendingAction` is 'purchase', 'restore' or null, and
 * `onUnlocked` is called when either gives an active entitlement.
 */
export function useStoreActions(onUnlocked) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [pendingAction, runTask] = usePendingTask();

  function runStoreAction(name, thunk, inactiveText) {
    return runTask(name, async () => {
      try {
        if (await dispatch(thunk)) {
          showToast(t('paywall.unlocked'));
          onUnlocked?.();
        } else {
          showErrorToast(inactiveText);
        }
      } catch (error) {
        showErrorToast(t([`paywall.failures.${error.code}`, 'paywall.failures.unavailable']));
      }
    });
  }

  return {
    pendingAction,
    purchase: (planId) =>
      runStoreAction('purchase', purchasePlan(planId), t('paywall.failures.refused')),
    restore: () => runStoreAction('restore', restorePurchases(), t('paywall.nothingToRestore')),
  };
}
