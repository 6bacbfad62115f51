import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { List, useTheme } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, RADII } from '../theme/metrics';
import { AppBarAction } from './AppBar';
import { Overlay } from './Overlay';

// Paper's Menu closes itself when it is opened within 250 ms of mounting, and its titles cannot
// wrap, so this is an overlay of list rows in the app bar's corner.
function MenuPopup({ items, onClose }) {
  const { colors } = useTheme();
  const columnMargin = Math.max(useWindowDimensions().width - MAX_CONTENT_WIDTH, 0) / 2;

  function renderItem({ icon, label, onPress, isDestructive }) {
    return (
      <List.Item
        key={label}
        role="menuitem"
        aria-label={label}
        title={label}
        titleNumberOfLines={3}
        titleStyle={isDestructive && { color: colors.error }}
        style={styles.item}
        left={({ style }) => (
          <List.Icon
            icon={icon}
            color={isDestructive ? colors.error : colors.primary}
            style={[style, styles.icon]}
          />
        )}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Overlay
      onDismiss={onClose}
      style={[styles.wrapper, { paddingRight: columnMargin + 8 }]}
      surfaceStyle={styles.surface}
    >
      <ScrollView role="menu" style={styles.list} contentContainerStyle={styles.listContent}>
        {items.map(renderItem)}
      </ScrollView>
    </Overlay>
  );
}

/** `items` are `{ icon, label, onPress, isDestructive? }`; falsy items are left out. */
export function OverflowMenu({ items }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppBarAction
        icon="dots-vertical"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuPopup items={items.filter(Boolean)} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'flex-end', justifyContent: 'flex-start', paddingVertical: 6 },
  surface: { width: 288, borderRadius: RADII.surface },
  list: { flexGrow: 0, borderRadius: RADII.surface },
  listContent: { paddingVertical: 6 },
  item: { minHeight: 52, justifyContent: 'center', paddingVertical: 4, paddingRight: 12 },
  icon: { alignSelf: 'center' },
});
