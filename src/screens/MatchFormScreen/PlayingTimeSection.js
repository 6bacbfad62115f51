import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { SecondaryText } from '../../components/SecondaryText';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VARIANTS } from '../../match/constants';
import { findPreset, getLevelPresets, resolvePreset } from '../../match/presets';
import { selectSettings } from '../../redux/settingsSlice';
import { getPresetValues } from './initialValues';
import { LengthFields } from './LengthFields';
import { RulesField } from './RulesField';

function LevelChips({ selectedPreset, onSelect }) {
  const { t } = useTranslation();
  const levelPresets = getLevelPresets(selectedPreset.country, selectedPreset.variant);
  if (levelPresets.length < 2) {
    return null;
  }
  return (
    <View role="radiogroup" style={styles.levels}>
      {levelPresets.map((preset) => (
        <Chip
          key={preset.id}
          role="radio"
          aria-checked={preset === selectedPreset}
          label={t(`levels.${preset.level}`)}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </View>
  );
}

/** `isStarted` locks the variant, the rules and the periods; the breaks stay editable. */
export function PlayingTimeSection({ form, isStarted }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recentPresetIds } = useSelector(selectSettings);
  const { variant, presetId } = form.values;
  const preset = findPreset(presetId);
  const arePeriodsLocked = isStarted || preset !== undefined;

  function applyPreset(newPreset) {
    form.setValues({ ...form.values, ...getPresetValues(newPreset) });
  }

  /** A null `country` is Custom, which keeps the lengths that were last shown. */
  function selectRules(country, newVariant) {
    if (country === null) {
      form.setValues({ ...form.values, presetId: null, variant: newVariant });
    } else if (country !== preset?.country || newVariant !== variant) {
      applyPreset(resolvePreset(country, newVariant, recentPresetIds));
    }
  }

  return (
    <Section title={t('form.playingTime')} isPadded>
      <SegmentedControl
        options={VARIANTS.map((value) => ({ value, label: t(`variants.${value}`) }))}
        selectedValue={variant}
        disabled={isStarted}
        onSelect={(newVariant) => selectRules(preset?.country ?? null, newVariant)}
      />
      <RulesField
        country={preset?.country ?? null}
        disabled={isStarted}
        onSelect={(country) => selectRules(country, variant)}
      />
      {preset && !isStarted && <LevelChips selectedPreset={preset} onSelect={applyPreset} />}
      <LengthFields form={form} arePeriodsLocked={arePeriodsLocked} />
      {arePeriodsLocked && (
        <View style={styles.hint}>
          <Icon source="lock-outline" size={16} color={colors.secondaryText} />
          <SecondaryText style={styles.hintText}>
            {t(isStarted ? 'form.startedHint' : 'form.presetHint')}
          </SecondaryText>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  hintText: { flex: 1 },
});
