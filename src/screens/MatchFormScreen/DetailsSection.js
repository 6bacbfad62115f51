import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldFrame';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';

function toggleSign(text) {
  const unsignedText = text.trim().replace(/^[-−+]/, '');
  return /^[-−]/.test(text.trim()) ? unsignedText : `−${unsignedText}`;
}

function TemperatureField({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { temperature, tempUnit } = form.values;
  const otherUnit = tempUnit === 'C' ? 'F' : 'C';

  // The iOS decimal pad has no minus key, hence the sign button.
  return (
    <TextField
      form={form}
      name="temperature"
      label={t('form.temperature')}
      inputMode="decimal"
      trailing={
        <View style={styles.temperatureButtons}>
          <RoundButton
            icon="plus-minus-variant"
            label={t('form.toggleSign')}
            color={colors.primary}
            onPress={() => form.setFieldValue('temperature', toggleSign(temperature))}
          />
          <Chip
            label={`°${tempUnit}`}
            aria-label={t('form.switchUnit', { unit: otherUnit })}
            onPress={() => form.setFieldValue('tempUnit', otherUnit)}
          />
        </View>
      }
    />
  );
}

export function DetailsSection({ form }) {
  const { t } = useTranslation();
  const getErrorText = useFormErrors(form);
  return (
    <Section title={t('form.details')} isPadded>
      <TextField form={form} name="location" label={t('form.location')} />
      <FieldError text={getErrorText('location')} />
      <TemperatureField form={form} />
      <FieldError text={getErrorText('temperature')} />
      <TextField form={form} name="notes" label={t('form.notes')} multiline />
      <FieldError text={getErrorText('notes')} />
    </Section>
  );
}

const styles = StyleSheet.create({
  temperatureButtons: { flexDirection: 'row', gap: 2, paddingRight: 8 },
});
