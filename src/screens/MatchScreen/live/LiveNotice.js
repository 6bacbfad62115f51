import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { RoundButton } from '../../../components/RoundButton';
import { showErrorToast } from '../../../components/Toast';
import { useServices } from '../../../hooks/useServices';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { refreshAlertPermission } from '../../../redux/alertThunks';
import { selectAlertPermission, selectFailingServices } from '../../../redux/sessionSlice';
import { selectStorageStatus } from '../../../redux/storageSlice';

function AlertsOffNotice({ permission }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { isNarrow } = useWindowClass();
  const { alerts } = useServices();

  // The system settings list no notifications for an app that has never asked.
  const isDenied = permission === 'denied';
  const label = t(isDenied ? 'notices.openSettings' : 'notices.allowAlerts');
  const accessibleLabel = isDenied ? t('notices.openSystemSettings') : label;
  const color = colors.onWarningTonal;

  function turnOnAlerts() {
    if (isDenied) {
      alerts.openSettings().catch(() => showErrorToast(t('notices.openSettingsFailed')));
    } else {
      dispatch(refreshAlertPermission({ shouldRequest: true }));
    }
  }

  const action = isNarrow ? (
    <RoundButton
      icon="chevron-right"
      label={accessibleLabel}
      color={color}
      onPress={turnOnAlerts}
    />
  ) : (
    <PillButton
      mode="text"
      isDense
      label={label}
      aria-label={accessibleLabel}
      labelStyle={[styles.link, { color }]}
      onPress={turnOnAlerts}
    />
  );
  return <Notice icon="bell-off-outline" text={t('notices.alertsOff')} action={action} />;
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

const styles = StyleSheet.create({
  link: { fontSize: 14, textDecorationLine: 'underline' },
});
