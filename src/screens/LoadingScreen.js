import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { IconDisc } from '../components/IconDisc';
import { MessageView } from '../components/MessageView';
import { PillButton } from '../components/PillButton';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { readRetried, selectStorageStatus } from '../redux/storageSlice';

/** Shown until the stored matches have been read. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasReadFailed } = useSelector(selectStorageStatus);

  return (
    <StandaloneScreen>
      {hasReadFailed ? (
        <MessageView
          picture={<IconDisc icon="database-alert-outline" />}
          title={t('storage.readFailedTitle')}
          body={t('storage.readFailedBody')}
        >
          <PillButton
            size="large"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => dispatch(readRetried())}
          />
        </MessageView>
      ) : (
        <ActivityIndicator size={36} aria-label={t('common.loading')} style={styles.spinner} />
      )}
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
