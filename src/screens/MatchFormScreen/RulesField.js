import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { ChoiceDialog } from '../../components/ChoiceDialog';
import { getCountryOptions } from '../../components/countryOptions';
import { FieldFrame } from '../../components/FieldFrame';
import { Flag } from '../../components/Flag';
import { RADII } from '../../theme/metrics';

/** Picks a country's rules. A null `country` is Custom. */
export function RulesField({ country, disabled, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const customOption = {
    value: null,
    label: t('form.custom'),
    description: t('form.customDescription'),
    picture: <Flag fallbackIcon="tune-variant" />,
  };
  const options = [customOption, ...getCountryOptions()];
  const selectedOption = options.find((option) => option.value === country);

  return (
    <FieldFrame label={t('form.rules')} isReadOnly={disabled}>
      <TouchableRipple
        role="button"
        aria-label={t('form.rules')}
        aria-valuetext={selectedOption.label}
        borderless
        disabled={disabled}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.content}>
          {selectedOption.picture}
          <Text
            variant="bodyLarge"
            style={[styles.name, disabled && { color: colors.secondaryText }]}
          >
            {selectedOption.label}
          </Text>
          {!disabled && <Icon source="chevron-down" size={24} color={colors.text} />}
        </View>
      </TouchableRipple>
      {isOpen && (
        <ChoiceDialog
          title={t('form.rules')}
          options={options}
          selectedValue={country}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', borderRadius: RADII.field },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 13 },
  name: { flex: 1 },
});
