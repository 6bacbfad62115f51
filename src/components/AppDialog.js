import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';

import { RADII } from '../theme/metrics';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

/** A dialog's surface. Unlike Paper's Dialog, it stays above the keyboard. */
export function DialogFrame({ onDismiss, children }) {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Overlay
      onDismiss={onDismiss}
      style={[styles.wrapper, keyboardHeight > 0 && { marginBottom: keyboardHeight }]}
      surfaceStyle={styles.surface}
    >
      {children}
    </Overlay>
  );
}

/** A dialog's title and content, which scroll, and its buttons, which do not. */
export function DialogBody({ title, titleAction, actions, children }) {
  return (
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
  );
}

export function CancelButton({ label, onPress }) {
  const { t } = useTranslation();
  return <PillButton mode="text" label={label ?? t('common.cancel')} onPress={onPress} />;
}

/** A dialog that is open while it is mounted. */
export function AppDialog({ onDismiss, ...bodyProps }) {
  return (
    <DialogFrame onDismiss={onDismiss}>
      <DialogBody {...bodyProps} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: 16 },
  surface: { width: '100%', maxWidth: 420, borderRadius: RADII.panel },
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
