import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Numerals } from '../../components/Numerals';
import { useWindowClass } from '../../hooks/useWindowClass';
import { LIMITS } from '../../match/constants';
import { limitedTextScale, RADII, TOUCH_TARGET } from '../../theme/metrics';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
// One digit more than the limit has, so that a slip shows the limit instead of being dropped.
const MAX_LENGTH = String(LIMITS.playerNumber.max).length + 1;

function Key({ label, isSelected, onPress, children }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      borderless
      style={[styles.key, { backgroundColor: isSelected ? colors.primary : colors.background }]}
      onPress={onPress}
    >
      {children}
    </TouchableRipple>
  );
}

/** Enters the form's `playerNumber`, or `isStaff`. The system keyboard would cover the clock. */
export function Keypad({ form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet } = useWindowClass();
  const { playerNumber, isStaff } = form.values;

  function setRecipient(text, isStaffCard = false) {
    form.setValues({ ...form.values, playerNumber: text, isStaff: isStaffCard });
    form.setFieldTouched('playerNumber', text.length === MAX_LENGTH, false);
  }

  function renderDigit(digit) {
    return (
      <Key
        key={digit}
        label={digit}
        onPress={() => setRecipient((playerNumber + digit).slice(0, MAX_LENGTH))}
      >
        <Numerals size={isTablet ? 38 : 28}>{digit}</Numerals>
      </Key>
    );
  }

  return (
    <View style={[styles.keypad, isTablet && styles.tabletKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          label={t('events.staff')}
          isSelected={isStaff}
          onPress={() => setRecipient('', !isStaff)}
        >
          <Text
            variant="titleSmall"
            style={{ color: isStaff ? colors.onPrimary : colors.primary }}
            {...limitedTextScale}
          >
            {t('events.staff')}
          </Text>
        </Key>
        {renderDigit('0')}
        <Key label={t('cards.deleteDigit')} onPress={() => setRecipient(playerNumber.slice(0, -1))}>
          <Icon source="backspace-outline" size={24} color={colors.text} />
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: 5 },
  tabletKeypad: { height: 380 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
