import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconDisc } from '../../components/IconDisc';
import { SecondaryText } from '../../components/SecondaryText';

const FEATURES = [
  { name: 'cards', icon: 'cards' },
  { name: 'report', icon: 'file-document-outline' },
  { name: 'lockScreen', icon: 'cellphone-lock' },
  ...(Platform.OS === 'ios' ? [{ name: 'watch', icon: 'watch' }] : []),
];

export function FeatureList() {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.feature}>
          <IconDisc icon={icon} size={44} />
          <View style={styles.text}>
            <Text variant="labelLarge">{t(`paywall.features.${name}.title`)}</Text>
            <SecondaryText>{t(`paywall.features.${name}.body`)}</SecondaryText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: 12,
    paddingHorizontal: 8,
    paddingTop: 14,
    paddingBottom: 20,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
