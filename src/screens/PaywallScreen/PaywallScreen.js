import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppBar, CloseAction } from '../../components/AppBar';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { SecondaryText } from '../../components/SecondaryText';
import { useOpenLink } from '../../components/useOpenLink';
import { useStoreActions } from '../../components/useStoreActions';
import { useWindowClass } from '../../hooks/useWindowClass';
import { selectIsSubscriber } from '../../redux/sessionSlice';
import { contentColumn, GUTTER } from '../../theme/metrics';
import { FeatureList } from './FeatureList';
import { PaywallHero } from './PaywallHero';
import { PlanPicker, PlansLoading, StatusCard } from './PlanPicker';
import { useOffers } from './useOffers';

// The App Store requires a link to the licence agreement on a subscription screen.
const APPLE_TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

function LegalLinks({ navigation }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const linkProps = { mode: 'text', role: 'link', isDense: true, labelStyle: styles.link };
  return (
    <View style={styles.links}>
      {Platform.OS === 'ios' && (
        <PillButton
          label={t('paywall.termsLink')}
          onPress={() => openLink(APPLE_TERMS_URL)}
          {...linkProps}
        />
      )}
      <PillButton
        label={t('paywall.privacyLink')}
        onPress={() => navigation.navigate('About')}
        {...linkProps}
      />
    </View>
  );
}

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const isSubscriber = useSelector(selectIsSubscriber);
  const { status, offers, reloadOffers } = useOffers();
  const [chosenPlanId, setChosenPlanId] = useState(null);
  // The user may have closed the Paywall while the store was answering.
  const { pendingAction, purchase, restore } = useStoreActions(
    () => navigation.isFocused() && navigation.goBack(),
  );
  const { isTablet } = useWindowClass();
  const planId = chosenPlanId ?? offers[0]?.planId;

  function renderPlans() {
    if (isSubscriber) {
      return (
        <StatusCard
          icon="check-decagram"
          isPositive
          title={t('paywall.subscribedTitle')}
          body={t('paywall.subscribedBody')}
        />
      );
    }
    if (status === 'loading') {
      return <PlansLoading />;
    }
    if (status === 'failed') {
      return (
        <StatusCard
          icon="store-off-outline"
          title={t('paywall.unavailableTitle')}
          body={t('paywall.unavailableBody')}
        />
      );
    }
    return (
      <>
        <PlanPicker
          offers={offers}
          selectedPlanId={planId}
          disabled={pendingAction !== null}
          onSelect={setChosenPlanId}
        />
        <SecondaryText style={styles.terms}>{t('paywall.terms')}</SecondaryText>
      </>
    );
  }

  function renderButtons() {
    if (isSubscriber) {
      return <PillButton size="large" label={t('common.done')} onPress={navigation.goBack} />;
    }
    const isBusy = pendingAction !== null;
    return (
      <View style={styles.buttons}>
        <PillButton
          size="large"
          mode="tonal"
          isDense
          label={t('paywall.restore')}
          disabled={isBusy}
          isLoading={pendingAction === 'restore'}
          style={styles.restore}
          onPress={restore}
        />
        {status === 'failed' ? (
          <PillButton
            size="large"
            isDense
            label={t('common.retry')}
            style={styles.purchase}
            onPress={reloadOffers}
          />
        ) : (
          <PillButton
            size="large"
            isDense
            label={t('paywall.purchase')}
            disabled={isBusy || status === 'loading'}
            isLoading={pendingAction === 'purchase'}
            style={styles.purchase}
            onPress={() => purchase(planId)}
          />
        )}
      </View>
    );
  }

  return (
    <Screen
      header={<AppBar leading={<CloseAction />} title="Pushback Pro" />}
      footer={renderButtons()}
    >
      <ScrollView contentContainerStyle={!isTablet && styles.scrollContent}>
        <PaywallHero />
        <View style={styles.content}>
          <FeatureList />
          {renderPlans()}
          <LegalLinks navigation={navigation} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, paddingHorizontal: GUTTER },
  terms: { marginTop: 8, paddingHorizontal: 12, textAlign: 'center', fontSize: 13 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { fontSize: 14 },
  buttons: { flexDirection: 'row', gap: 8 },
  restore: { minWidth: 112, paddingHorizontal: 4, flexShrink: 1 },
  purchase: { flexGrow: 1, flexShrink: 1 },
});
