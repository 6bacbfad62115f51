import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List, Switch, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceDialog } from '../../components/ChoiceDialog';
import { joinParts } from '../../i18n/formatting';
import { selectSettings, settingsChanged } from '../../redux/settingsSlice';

/** A list row with an icon. `trailing` is decorative, since the whole row is the control. */
export function SettingRow({ icon, title, description, trailing, ...itemProps }) {
  const { colors } = useTheme();
  return (
    <List.Item
      role="button"
      aria-label={joinParts([title, description])}
      title={title}
      titleNumberOfLines={3}
      titleStyle={styles.title}
      description={description}
      descriptionNumberOfLines={4}
      style={styles.row}
      left={({ style }) => (
        <List.Icon icon={icon} color={colors.primary} style={[style, styles.centered]} />
      )}
      right={() => (
        <View aria-hidden style={styles.trailing}>
          {trailing}
        </View>
      )}
      {...itemProps}
    />
  );
}

/** Toggles the boolean setting `settingName`, which is also the key of its title. */
export function SwitchRow({ settingName, ...rowProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOn = useSelector(selectSettings)[settingName];
  return (
    <SettingRow
      role="switch"
      aria-checked={isOn}
      title={t(`settings.${settingName}`)}
      trailing={<Switch value={isOn} />}
      onPress={() => dispatch(settingsChanged({ [settingName]: !isOn }))}
      {...rowProps}
    />
  );
}

/** Shows the current one of `options`, and opens a dialog to change it. */
export function ChoiceRow({ title, options, selectedValue, onSelect, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <SettingRow
        title={title}
        description={selectedOption.label}
        trailing={selectedOption.picture}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <ChoiceDialog
          title={title}
          options={options}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: 4, paddingRight: 16 },
  title: { fontSize: 17 },
  centered: { alignSelf: 'center' },
  trailing: { justifyContent: 'center', paddingLeft: 8, pointerEvents: 'none' },
});
