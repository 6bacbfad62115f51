import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { AppBar } from '../../components/AppBar';
import { getCountryName, getSortedCountries } from '../../components/countryOptions';
import { Flag } from '../../components/Flag';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import { SecondaryText } from '../../components/SecondaryText';
import { Section } from '../../components/Section';
import { VARIANTS } from '../../match/constants';
import { findPreset } from '../../match/presets';
import { selectSettings } from '../../redux/settingsSlice';
import { VariantRules } from './VariantRules';

function CountryRules({ country }) {
  return (
    <Section>
      <View style={styles.country}>
        <Flag country={country} />
        <Text role="heading" variant="titleLarge" style={styles.name}>
          {getCountryName(country)}
        </Text>
      </View>
      {VARIANTS.map((variant) => (
        <VariantRules key={variant} country={country} variant={variant} />
      ))}
    </Section>
  );
}

export function RulesScreen() {
  const { t } = useTranslation();
  const contentStyle = useScrollContentStyle();
  const defaultCountry = findPreset(useSelector(selectSettings).defaultPresetId).country;
  const countries = [
    defaultCountry,
    ...getSortedCountries().filter((country) => country !== defaultCountry),
  ];

  return (
    <Screen header={<AppBar title={t('rules.title')} />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <SecondaryText style={styles.intro}>{t('rules.intro')}</SecondaryText>
        {countries.map((country) => (
          <CountryRules key={country} country={country} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: 8, paddingTop: 14 },
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  name: { flex: 1, fontSize: 20 },
});
