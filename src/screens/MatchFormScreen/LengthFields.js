import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldFrame';
import { TextField } from '../../components/TextField';
import { useFormErrors } from '../../hooks/useFormErrors';
import { getBreakFields } from '../../match/matchForm';

export function LengthFields({ form, arePeriodsLocked }) {
  const { t } = useTranslation();
  const getErrorText = useFormErrors(form);
  const { hasBreak, hasHalfTime } = getBreakFields(form.values.periodCount);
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

  // Two pairs, so that a narrow phone wraps to two even rows.
  return (
    <>
      <View style={styles.row}>
        <View style={styles.pair}>{fields.slice(0, 2).map(renderField)}</View>
        {fields.length > 2 && (
          <View style={[styles.pair, fields.length === 3 && styles.single]}>
            {fields.slice(2).map(renderField)}
          </View>
        )}
      </View>
      {fields.map(({ name }) => (
        <FieldError key={name} text={getErrorText(name)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10 },
  pair: { flexGrow: 2, flexBasis: 162, flexDirection: 'row', gap: 6 },
  single: { flexGrow: 1, flexBasis: 78 },
  field: { flex: 1 },
});
