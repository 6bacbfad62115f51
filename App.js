// Fast Refresh reruns effects, which stops the store, so an edit must remount the app.
// @refresh reset

import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { AlarmBanner } from './src/components/AlarmBanner';
import { RunningMatchWakeLock } from './src/components/WakeLock';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/Toast';
import { useAppStore } from './src/hooks/useAppStore';
import { ServicesContext } from './src/hooks/useServices';
import { i18n } from './src/i18n/i18n';
import { AppContent } from './src/navigation/AppContent';
import { FONT_FILES } from './src/theme/fonts';

/** @param {{ services: import('./src/services/interfaces').Services }} props */
export function App({ services }) {
  const store = useAppStore(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  // The splash screen stays until the first view renders. A match can be run in the system font.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ReduxProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <ThemeProvider>
                  <AppContent />
                  <ToastHost />
                  <AlarmBanner />
                  <RunningMatchWakeLock />
                </ThemeProvider>
              </I18nextProvider>
            </ReduxProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
