import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List, Menu, useTheme } from 'react-native-paper';

import { RADII } from '../theme/metrics';
import { AppBarAction } from './AppBar';

/** `items` are `{ icon, label, onPress, isDestructive? }`; falsy items are left out. */
export function OverflowMenu({ items }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderItem({ icon, label, onPress, isDestructive }) {
    // List.Item in place of Menu.Item, whose title cannot wrap.
    return (
      <List.Item
        key={label}
        role="menuitem"
        aria-label={label}
        title={label}
        titleNumberOfLines={3}
        titleStyle={isDestructive && { color: colors.error }}
        style={styles.item}
        left={(props) => (
          <List.Icon {...props} icon={icon} color={isDestructive ? colors.error : colors.primary} />
        )}
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
      />
    );
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      statusBarHeight={0}
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={styles.menu}
      anchor={
        <AppBarAction
          icon="dots-vertical"
          label={t('common.moreOptions')}
          onPress={() => setIsOpen(true)}
        />
      }
    >
      {items.filter(Boolean).map(renderItem)}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { width: 280, borderRadius: RADII.surface },
  item: { paddingVertical: 6, paddingRight: 12 },
});
