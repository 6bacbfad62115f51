import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { IconDisc } from '../../components/IconDisc';
import { PillButton } from '../../components/PillButton';
import { SecondaryText } from '../../components/SecondaryText';
import { Section } from '../../components/Section';
import { useStoreActions } from '../../components/useStoreActions';
import { formatDate } from '../../i18n/formatting';
import { selectEntitlement } from '../../redux/entitlementSlice';
import { selectIsSubscriber } from '../../redux/sessionSlice';

function getStatusText(t, isSubscriber, { active, expiresAt, checkedAt }) {
  if (!isSubscriber) {
    return t(active ? 'settings.subscriptionUnconfirmed' : 'settings.subscriptionInactive');
  }
  // In the store's billing grace period, an active subscription has a past expiry date.
  return expiresAt > checkedAt
    ? t('settings.subscriptionActiveUntil', { date: formatDate(expiresAt) })
    : t('settings.subscriptionActive');
}

export function SubscriptionSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubscriber = useSelector(selectIsSubscriber);
  const entitlement = useSelector(selectEntitlement);
  const { pendingAction, restore } = useStoreActions();

  return (
    <Section isPadded>
      <View accessible style={styles.status}>
        <IconDisc icon={isSubscriber ? 'check-decagram' : 'star-four-points'} size={48} />
        <View style={styles.text}>
          <Text variant="titleMedium">Pushback Pro</Text>
          <SecondaryText variant="bodyMedium">
            {getStatusText(t, isSubscriber, entitlement)}
          </SecondaryText>
        </View>
      </View>
      <View style={styles.buttons}>
        <PillButton
          mode="tonal"
          label={t('paywall.restore')}
          isLoading={pendingAction !== null}
          style={styles.button}
          onPress={restore}
        />
        {!isSubscriber && (
          <PillButton
            label={t('settings.subscribe')}
            style={styles.button}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  button: { flexGrow: 1 },
});
