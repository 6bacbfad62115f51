import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { AppBar } from '../../components/AppBar';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { raiseTestAlert } from '../../redux/alertThunks';
import { BackupSection } from './BackupSection';
import { DefaultsSection } from './DefaultsSection';
import { DisplaySection } from './DisplaySection';
import { SettingRow, SwitchRow } from './SettingRows';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contentStyle = useScrollContentStyle();

  return (
    <Screen header={<AppBar title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <SubscriptionSection />
        <DefaultsSection />
        <Section title={t('settings.alerts')}>
          <SwitchRow settingName="sound" icon="volume-high" />
          <Divider />
          <SwitchRow settingName="vibration" icon="vibrate" />
          <Divider />
          <SettingRow
            icon="whistle"
            title={t('settings.testAlert')}
            description={t('settings.testAlertDescription')}
            onPress={() => dispatch(raiseTestAlert())}
          />
        </Section>
        <Section title={t('settings.reminders')}>
          <SwitchRow
            settingName="remindPaused"
            icon="pause-circle-outline"
            description={t('settings.remindPausedDescription')}
          />
          <Divider />
          <SwitchRow settingName="remindOneMinuteLeft" icon="timer-sand" />
          <Divider />
          <SwitchRow settingName="remindBreakOver" icon="coffee-outline" />
        </Section>
        <DisplaySection />
        <BackupSection />
        <Section>
          <SettingRow
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}
