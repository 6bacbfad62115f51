import AR from 'country-flag-icons/string/3x2/AR';
import AU from 'country-flag-icons/string/3x2/AU';
import BE from 'country-flag-icons/string/3x2/BE';
import DE from 'country-flag-icons/string/3x2/DE';
import ES from 'country-flag-icons/string/3x2/ES';
import FR from 'country-flag-icons/string/3x2/FR';
import ENG from 'country-flag-icons/string/3x2/GB-ENG';
import IN from 'country-flag-icons/string/3x2/IN';
import NL from 'country-flag-icons/string/3x2/NL';
import NZ from 'country-flag-icons/string/3x2/NZ';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { SvgXml } from 'react-native-svg';

// Drawn flags, because many Android versions have no emoji for England.
const FLAG_SVGS = { AR, AU, BE, DE, ES, FR, 'GB-ENG': ENG, IN, NL, NZ };

/** A country's flag, or `fallbackIcon` in the same frame for a `country` without one. */
export function Flag({ country, fallbackIcon = 'earth' }) {
  const { colors } = useTheme();
  const svg = FLAG_SVGS[country];
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderColor: colors.divider, backgroundColor: colors.tonal }]}
    >
      {svg ? (
        <SvgXml xml={svg} width={30} height={20} />
      ) : (
        <Icon source={fallbackIcon} size={16} color={colors.onTonal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 32,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 5,
    overflow: 'hidden',
  },
});
