import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../components/FieldFrame';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';
import { getBreakFields } from '../../match/matchForm';

const MIN_FIELD_WIDTH = 80;

export function LengthFields({ form, arePeriodsLocked }) {
  const { t } = useTranslation();
  const getErrorText = useFormErrors(form);
  const { hasBreak, hasHalfTime } = getBreakFields(form.values.periodCount);
  const fieldWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const fields = [
    {
      name: 'periodCount',
      label: t('form.periods'),
      inputMode: 'numeric',
      isReadOnly: arePeriodsLocked,
    },
    { name: 'periodMinutes', label: t('form.minutes'), isReadOnly: arePeriodsLocked },
    hasBreak && { name: 'breakMinutes', label: t('form.break') },
    hasHalfTime && { name: 'halfTimeMinutes', label: t('form.halfTime') },
  ].filter(Boolean);

  function renderField(field) {
    return (
      <TextField
        key={field.name}
        form={form}
        inputMode="decimal"
        selectTextOnFocus
        style={styles.field}
        {...field}
      />
    );
  }

  // Fields wrap in pairs, so that a narrow phone or large text gives two even rows.
  function renderPair(pair) {
    const widthStyle = { flexGrow: pair.length, flexBasis: pair.length * fieldWidth };
    return (
      pair.length > 0 && <View style={[styles.pair, widthStyle]}>{pair.map(renderField)}</View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        {renderPair(fields.slice(0, 2))}
        {renderPair(fields.slice(2))}
      </View>
      {fields.map(({ name }) => (
        <FieldError key={name} text={getErrorText(name)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10 },
  pair: { flexShrink: 1, flexDirection: 'row', gap: 6 },
  field: { flex: 1 },
});
