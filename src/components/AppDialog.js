import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal, Text, useTheme } from 'react-native-paper';

import { RADII } from '../theme/metrics';

/**
 * A dialog that is open while it is mounted. Its content scrolls, and it stays above the keyboard.
 * It is built on Paper's Modal, because Paper's Dialog does neither.
 */
export function AppDialog({ title, titleAction, onDismiss, actions, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);

  // A field behind the dialog must not keep the keyboard open.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles.wrapper, keyboardHeight > 0 && { marginBottom: keyboardHeight }]}
        contentContainerStyle={[styles.surface, { backgroundColor: colors.raisedSurface }]}
      >
        <View role="dialog" style={styles.dialog}>
          <ScrollView
            style={styles.scroll}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="headlineSmall" style={styles.title}>
                {title}
              </Text>
              {titleAction && <View style={styles.titleAction}>{titleAction}</View>}
            </View>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: 16 },
  surface: { width: '100%', maxWidth: 420, maxHeight: '100%', borderRadius: RADII.panel },
  dialog: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  titleAction: { margin: -10 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, padding: 20, paddingTop: 22, paddingBottom: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    padding: 16,
    paddingTop: 10,
  },
});
