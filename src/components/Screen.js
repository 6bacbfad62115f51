import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { selectStorageStatus } from '../redux/storageSlice';
import { contentColumn, GUTTER } from '../theme/metrics';
import { Notice } from './Notice';
import { OverlayHost } from './Overlay';

function NotSavedNotice() {
  const { t } = useTranslation();
  const { hasWriteFailed } = useSelector(selectStorageStatus);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Notice icon="content-save-alert-outline" text={t('notices.notSaved')} isError />
    </View>
  );
}

/**
 * The frame of every screen: `header`, the "Not saved" notice, the content, and a `footer` that
 * stays above the keyboard and the home bar. It hosts its own dialogs, so that they leave with it
 * and the alarm banner stays above them.
 */
export function Screen({ header, footer, statusBarStyle = 'light', children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundColor = colors.background;

  return (
    <OverlayHost>
      <View style={[styles.fill, { backgroundColor }]}>
        {isFocused && <StatusBar style={statusBarStyle} />}
        {header}
        <NotSavedNotice />
        <View style={styles.fill}>{children}</View>
        {footer && (
          <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor }}>
            <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </OverlayHost>
  );
}

/** Returns the content container style of a screen's scroll view or list. */
export function useScrollContentStyle({ hasFooter = false } = {}) {
  const insets = useSafeAreaInsets();
  return [styles.scrollContent, { paddingBottom: hasFooter ? 4 : insets.bottom + GUTTER }];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { ...contentColumn, paddingHorizontal: GUTTER, paddingTop: 8 },
  footer: { ...contentColumn, gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  scrollContent: { ...contentColumn, flexGrow: 1, paddingHorizontal: GUTTER },
});
