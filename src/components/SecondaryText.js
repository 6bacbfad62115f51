import { Text, useTheme } from 'react-native-paper';

export function SecondaryText({ variant = 'bodySmall', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors.secondaryText }, style]} {...textProps} />;
}
