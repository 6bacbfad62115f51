import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { getCountryOptions } from '../../components/countryOptions';
import { Section } from '../../components/Section';
import { VARIANTS } from '../../match/constants';
import { findPreset, resolvePreset } from '../../match/presets';
import { selectSettings, settingsChanged } from '../../redux/settingsSlice';
import { ChoiceRow } from './SettingRows';

export function DefaultsSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preset = findPreset(useSelector(selectSettings).defaultPresetId);

  function setDefaultPreset(country, variant) {
    dispatch(settingsChanged({ defaultPresetId: resolvePreset(country, variant).id }));
  }

  return (
    <Section title={t('settings.newMatches')}>
      <ChoiceRow
        icon="earth"
        title={t('settings.defaultCountry')}
        options={getCountryOptions()}
        selectedValue={preset.country}
        onSelect={(country) => setDefaultPreset(country, preset.variant)}
      />
      <Divider />
      <ChoiceRow
        icon="stadium-outline"
        title={t('settings.defaultVariant')}
        options={VARIANTS.map((value) => ({ value, label: t(`variants.${value}`) }))}
        selectedValue={preset.variant}
        onSelect={(variant) => setDefaultPreset(preset.country, variant)}
      />
    </Section>
  );
}
