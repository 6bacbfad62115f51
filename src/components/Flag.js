import { Image, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import AR from 'svg-country-flags/png100px/ar.png';
import AU from 'svg-country-flags/png100px/au.png';
import BE from 'svg-country-flags/png100px/be.png';
import DE from 'svg-country-flags/png100px/de.png';
import ES from 'svg-country-flags/png100px/es.png';
import FR from 'svg-country-flags/png100px/fr.png';
import ENG from 'svg-country-flags/png100px/gb-eng.png';
import IN from 'svg-country-flags/png100px/in.png';
import NL from 'svg-country-flags/png100px/nl.png';
import NZ from 'svg-country-flags/png100px/nz.png';

// Images, because many Android versions have no emoji for England.
const FLAG_IMAGES = { AR, AU, BE, DE, ES, FR, 'GB-ENG': ENG, IN, NL, NZ };

/** A country's flag, or `fallbackIcon` in the same frame for a `country` without one. */
export function Flag({ country, fallbackIcon = 'earth' }) {
  const { colors } = useTheme();
  const image = FLAG_IMAGES[country];
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderColor: colors.divider, backgroundColor: colors.tonal }]}
    >
      {image ? (
        <Image source={image} resizeMode="stretch" style={styles.image} />
      ) : (
        <Icon source={fallbackIcon} size={16} color={colors.onTonal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: 30, height: 20 },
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
