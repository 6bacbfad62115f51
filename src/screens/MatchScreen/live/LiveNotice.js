import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { showErrorToast } from '../../../components/Toast';
import { useServices } from '../../../hooks/useServices';
import { refreshAlertPermission } from '../../../redux/alertThunks';
import { selectAlertPermission, selectFailingServices } from '../../../redux/sessionSlice';
import { selectStorageStatus } from '../../../redux/storageSlice';

function AlertsOffNotice({ permission }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { alerts } = useServices();

  // The system settings list no notifications for an app that has never asked.
  const action =
    permission === 'denied'
      ? {
          label: t('notices.openSettings'),
          'aria-label': t('notices.openSystemSettings'),
          onPress: () =>
            alerts.openSettings().catch(() => showErrorToast(t('notices.openSettingsFailed'))),
        }
      : {
          label: t('notices.allowAlerts'),
          onPress: () => dispatch(refreshAlertPermission({ shouldRequest: true })),
        };

  return (
    <Notice
      icon="bell-off-outline"
      text={t('notices.alertsOff')}
      action={
        <PillButton
          mode="text"
          isDense
          labelStyle={{
            color: colors.onWarningTonal,
            textDecorationLine: 'underline',
            fontSize: 14,
          }}
          {...action}
        />
      }
    />
  );
}

/** Live match has room for one notice, so this shows the most urgent, and yields to "Not saved". */
export function LiveNotice({ match }) {
  const { t } = useTranslation();
  const permission = useSelector(selectAlertPermission);
  const failingServices = useSelector(selectFailingServices);
  const { hasWriteFailed } = useSelector(selectStorageStatus);

  if (match.isPausedByTimeChange) {
    return <Notice icon="clock-alert-outline" text={t('notices.timeChanged')} isError />;
  }
  if (hasWriteFailed) {
    return null;
  }
  if (failingServices.alarm) {
    return <Notice icon="volume-off" text={t('notices.alarmFailing')} isError />;
  }
  if (failingServices.alerts) {
    return <Notice icon="bell-off-outline" text={t('notices.alertsFailing')} />;
  }
  if (permission !== 'granted') {
    return <AlertsOffNotice permission={permission} />;
  }
  if (failingServices.companion) {
    return <Notice icon="watch" text={t('notices.companionFailing')} />;
  }
  return null;
}
