import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';

const OverlayCountContext = createContext(null);

/** Shows the overlays of `children` above them, and meanwhile hides `children` from screen readers. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * A raised surface over a backdrop, open while it is mounted. Paper's Portal passes `children` on
 * one commit late, so the state of a text input must live inside them.
 */
export function Overlay({ onDismiss, style, surfaceStyle, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setOverlayCount = use(OverlayCountContext);

  useEffect(() => {
    // A field behind the overlay must not keep the keyboard open.
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={style}
        contentContainerStyle={[
          styles.surface,
          { backgroundColor: colors.raisedSurface },
          surfaceStyle,
        ]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  surface: { maxHeight: '100%' },
});
