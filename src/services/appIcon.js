import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

// The names in the app config. Null selects the primary icon.
const NATIVE_ICON_NAMES = { default: null, green: 'Green', indoor: 'Indoor', night: 'Night' };

/**
 * `setIcon` rejects with the code 'restart_needed' for a second change in one Android launch.
 *
 * @returns {import('./interfaces').AppIcon}
 */
export function createAppIcon() {
  let lastSetIconName = null;

  // On Android the library disables the launcher entry that started the running activity, not the
  // one that is enabled. Once they differ, another change would leave two icons in the launcher.
  function isRestartNeeded() {
    return (
      Platform.OS === 'android' &&
      lastSetIconName !== null &&
      getAppIconName() !== NATIVE_ICON_NAMES[lastSetIconName]
    );
  }

  async function setIcon(iconName) {
    if (iconName === lastSetIconName) {
      return;
    }
    if (isRestartNeeded()) {
      const message = `Cannot set icon "${iconName}" until the app restarts with "${lastSetIconName}".`;
      throw Object.assign(new Error(message), { code: 'restart_needed' });
    }
    await setAlternateAppIcon(NATIVE_ICON_NAMES[iconName]);
    lastSetIconName = iconName;
  }

  return { setIcon };
}
