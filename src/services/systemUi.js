import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** @returns {import('./interfaces').SystemUi} */
export function createSystemUi() {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setBackgroundColor: setBackgroundColorAsync,
  };
}
