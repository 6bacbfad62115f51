import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPEFACES } from '../theme/fonts';
import { FieldFrame } from './FieldFrame';

/** A text input bound to the Formik field `name` of `form`. `trailing` is shown inside the outline. */
export function TextField({
  form,
  name,
  label,
  isReadOnly = false,
  surfaceColor,
  trailing,
  style,
  onFocus,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isFocused={isFocused}
      hasError={Boolean(form.touched[name] && form.errors[name])}
      isReadOnly={isReadOnly}
      surfaceColor={surfaceColor}
      style={style}
    >
      <TextInput
        aria-label={label}
        value={form.values[name]}
        editable={!isReadOnly}
        onChangeText={(text) => form.setFieldValue(name, text)}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          // An empty field is not an error until the form is submitted.
          if (form.values[name] !== '') {
            form.setFieldTouched(name);
          }
        }}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: isReadOnly ? colors.secondaryText : colors.text },
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPEFACES.regular,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 13,
    paddingRight: 4,
    paddingVertical: 12,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingTop: 15, paddingRight: 13, textAlignVertical: 'top' },
});
