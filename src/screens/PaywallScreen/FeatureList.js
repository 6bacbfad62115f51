import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { IconDisc } from '../../components/IconDisc';
import { SecondaryText } from '../../components/SecondaryText';
import { GUTTER, RADII } from '../../theme/metrics';

const FEATURES = [
  { name: 'cards', icon: 'cards' },
  { name: 'report', icon: 'file-document-outline' },
  { name: 'lockScreen', icon: 'cellphone-lock' },
  ...(Platform.OS === 'ios' && !Platform.isPad ? [{ name: 'watch', icon: 'watch' }] : []),
];

export function FeatureList() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.surface }]}>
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
    gap: 10,
    marginTop: GUTTER,
    marginBottom: 20,
    padding: GUTTER,
    borderRadius: RADII.surface,
  },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
