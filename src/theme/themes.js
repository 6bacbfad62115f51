import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { TYPEFACES } from './fonts';
import { RADII } from './metrics';
import { darkColors, lightColors } from './palettes';

function createVariant(typeface, fontSize, lineHeight) {
  return { ...typeface, fontSize, lineHeight, letterSpacing: 0 };
}

const { regular, semiBold } = TYPEFACES;
const fonts = configureFonts({
  config: {
    default: { ...regular, letterSpacing: 0 },
    headlineMedium: createVariant(semiBold, 28, 34),
    headlineSmall: createVariant(semiBold, 22, 28),
    titleLarge: createVariant(semiBold, 22, 28),
    titleMedium: createVariant(semiBold, 17, 22),
    titleSmall: createVariant(semiBold, 15, 20),
    labelLarge: createVariant(semiBold, 16, 20),
    labelMedium: createVariant(semiBold, 14, 18),
    labelSmall: createVariant(semiBold, 13, 16),
    bodyLarge: createVariant(regular, 17, 23),
    bodyMedium: createVariant(regular, 15, 21),
    bodySmall: createVariant(regular, 14, 18),
  },
});

/** Returns a Paper theme whose `colors` hold the palette as well as Paper's Material roles. */
function createTheme(paperTheme, navigationTheme, colors) {
  const raised = colors.raisedSurface;
  return {
    ...paperTheme,
    fonts,
    roundness: RADII.field,
    colors: {
      ...paperTheme.colors,
      ...colors,
      primaryContainer: colors.tonal,
      onPrimaryContainer: colors.onTonal,
      secondaryContainer: colors.tonal,
      onSecondaryContainer: colors.onTonal,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.background,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background: colors.background },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);
