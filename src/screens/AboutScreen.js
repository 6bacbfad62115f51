import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';

import appConfig from '../../app.json';
import { AppBar } from '../components/AppBar';
import { AppIconPreview } from '../components/AppIconPreview';
import { Screen, useScrollContentStyle } from '../components/Screen';
import { SecondaryText } from '../components/SecondaryText';
import { Section } from '../components/Section';
import { selectSettings } from '../redux/settingsSlice';

const TOPICS = ['privacy', 'rules', 'credits'];

export function AboutScreen() {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const { iconName } = useSelector(selectSettings);

  return (
    <Screen header={<AppBar title={t('about.title')} />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.identity}>
          <AppIconPreview iconName={iconName} size={88} />
          <Text variant="headlineMedium" style={styles.name}>
            Pushback
          </Text>
          <SecondaryText variant="labelMedium">
            {t('about.version', { version: appConfig.expo.version })}
          </SecondaryText>
          <SecondaryText variant="bodyMedium" style={styles.description}>
            {t('about.description')}
          </SecondaryText>
        </View>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`about.${topic}Title`)} isPadded>
            <Text variant="bodyMedium">{t(`about.${topic}Body`)}</Text>
          </Section>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 28, paddingHorizontal: 24 },
  name: { marginTop: 12 },
  description: { marginTop: 10, textAlign: 'center' },
});
