import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from '../hooks/useServices';
import { selectSettings } from '../redux/settingsSlice';
import { darkTheme, lightTheme } from '../theme/themes';

/** Provides the theme of the appearance setting, and applies it to the system's own views. */
export function ThemeProvider({ children }) {
  const { systemUi } = useServices();
  const appearance = useSelector((state) => selectSettings(state).appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  useEffect(() => {
    // The root view shows only during transitions, so a failure is harmless.
    systemUi.setBackgroundColor(theme.colors.background).catch(() => {});
  }, [systemUi, theme]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
