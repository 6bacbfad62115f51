import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const FONT_FILES = {
  Barlow_400Regular,
  Barlow_600SemiBold,
  BarlowCondensed_700Bold,
  MaterialDesignIcons,
};

// Each weight is its own family. With any other fontWeight, Android substitutes the system font.
export const TYPEFACES = {
  regular: { fontFamily: 'Barlow_400Regular', fontWeight: 'normal' },
  semiBold: { fontFamily: 'Barlow_600SemiBold', fontWeight: 'normal' },
  numerals: {
    fontFamily: 'BarlowCondensed_700Bold',
    fontWeight: 'normal',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
};
