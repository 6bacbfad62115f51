import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { selectStorageStatus } from '../../redux/storageSlice';
import { contentColumn, GUTTER } from '../../theme/metrics';

/** Reports the stored rows that could not be loaded, until dismissed for this launch. */
export function UnreadableNotices() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unreadableMatches, hasUnreadableSettings } = useSelector(selectStorageStatus);
  const [isDismissed, setIsDismissed] = useState(false);

  const newerCount = unreadableMatches.filter(({ cause }) => cause === 'newer_version').length;
  const damagedCount = unreadableMatches.length - newerCount;
  const messages = [
    damagedCount > 0 && t('notices.unreadableMatches', { count: damagedCount }),
    newerCount > 0 && t('notices.newerMatches', { count: newerCount }),
    hasUnreadableSettings && t('notices.unreadableSettings'),
  ].filter(Boolean);

  if (isDismissed || messages.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        icon="database-alert-outline"
        text={messages.join('\n')}
        action={
          <RoundButton
            icon="close"
            label={t('common.dismiss')}
            color={colors.onWarningTonal}
            onPress={() => setIsDismissed(true)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
