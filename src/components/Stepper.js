import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { formatMinutes } from '../i18n/formatting';
import { LIMITS } from '../match/constants';
import { clampToRange } from '../match/numbers';
import { FieldFrame } from './FieldFrame';
import { RoundButton } from './RoundButton';

/** Steps a number by one within `range`, and shows it as `text`. */
export function Stepper({ label, value, text, range, onChange, ...frameProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepBy = (step) => onChange(clampToRange(value + step, range.min, range.max));

  return (
    <FieldFrame label={label} {...frameProps}>
      <Text variant="titleMedium" aria-label={`${label}: ${text}`} style={styles.value}>
        {text}
      </Text>
      <RoundButton
        icon="minus"
        label={t('stepper.decrease', { label })}
        aria-valuetext={text}
        color={colors.primary}
        disabled={value <= range.min}
        onPress={() => stepBy(-1)}
      />
      <RoundButton
        icon="plus"
        label={t('stepper.increase', { label })}
        aria-valuetext={text}
        color={colors.primary}
        disabled={value >= range.max}
        onPress={() => stepBy(1)}
      />
    </FieldFrame>
  );
}

/** The stepper for the `durationSeconds` field of a card's `form`. */
export function CardDurationStepper({ form, ...frameProps }) {
  const { t } = useTranslation();
  const { durationSeconds } = form.values;
  return (
    <Stepper
      label={t('cards.duration')}
      value={durationSeconds / 60}
      text={formatMinutes(durationSeconds)}
      range={LIMITS.cardMinutes}
      onChange={(minutes) => form.setFieldValue('durationSeconds', minutes * 60)}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingLeft: 13 },
});
