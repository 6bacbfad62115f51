import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { CardIcon } from '../../components/CardIcon';
import { Chip } from '../../components/Chip';
import { getCountryName } from '../../components/countryOptions';
import { SecondaryText } from '../../components/SecondaryText';
import { useOpenLink } from '../../components/useOpenLink';
import { formatMinutes } from '../../i18n/formatting';
import { describeFormat } from '../../i18n/periodText';
import { getRulesLink, INTERNATIONAL } from '../../match/countries';
import { getLevelPresets } from '../../match/presets';
import { RADII } from '../../theme/metrics';

function CardTime({ colour, seconds }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={`${t(`cards.names.${colour}`)}: ${formatMinutes(seconds)}`}
      style={styles.cardTime}
    >
      <CardIcon colour={colour} size={15} />
      <SecondaryText variant="labelMedium">{formatMinutes(seconds)}</SecondaryText>
    </View>
  );
}

function PresetTimes({ preset }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const breaks = [
    preset.breakSeconds > 0 &&
      t('rules.breakLength', { duration: formatMinutes(preset.breakSeconds) }),
    t('rules.halfTimeLength', { duration: formatMinutes(preset.halfTimeBreakSeconds) }),
  ];
  return (
    <View accessible style={[styles.preset, { backgroundColor: colors.background }]}>
      <View style={styles.format}>
        <Text variant="titleMedium">{describeFormat(preset)}</Text>
        {preset.level && <SecondaryText>{t(`levels.${preset.level}`)}</SecondaryText>}
      </View>
      <SecondaryText style={styles.breaks}>{breaks.filter(Boolean).join('\n')}</SecondaryText>
    </View>
  );
}

/** One country's times and links for `variant`. A federation's home page has the FIH's beside it. */
export function VariantRules({ country, variant }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const presets = getLevelPresets(country, variant);
  const variantName = t(`variants.${variant}`);
  const { isHomePage } = getRulesLink(country, variant);

  function renderLink(label, url) {
    return (
      <Chip
        role="link"
        label={label}
        aria-label={`${getCountryName(country)}, ${variantName}: ${label}`}
        picture={<Icon source="open-in-new" size={16} color={colors.onTonal} />}
        onPress={() => openLink(url)}
      />
    );
  }

  return (
    <View style={[styles.variant, { borderTopColor: colors.divider }]}>
      <View style={styles.heading}>
        <Text variant="titleMedium" style={[styles.name, { color: colors.primary }]}>
          {variantName}
        </Text>
        <CardTime colour="green" seconds={presets[0].greenSeconds} />
        <CardTime colour="yellow" seconds={presets[0].yellowSeconds} />
      </View>
      {presets.map((preset) => (
        <PresetTimes key={preset.id} preset={preset} />
      ))}
      <View style={styles.links}>
        {renderLink(
          t(isHomePage ? 'rules.federationWebsite' : 'rules.officialRules'),
          presets[0].rulesUrl,
        )}
        {isHomePage && renderLink(t('rules.fihRulebook'), getRulesLink(INTERNATIONAL, variant).url)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  variant: { gap: 6, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8, borderTopWidth: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  name: { flexGrow: 1 },
  cardTime: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  preset: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 12,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.field,
  },
  format: { flexGrow: 1 },
  breaks: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
