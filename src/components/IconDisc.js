import { View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

/** An icon on a tonal disc. */
export function IconDisc({ icon, size = 96 }) {
  const { colors } = useTheme();
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tonal,
  };
  return (
    <View style={discStyle}>
      <Icon source={icon} size={size * 0.52} color={colors.onTonal} />
    </View>
  );
}
