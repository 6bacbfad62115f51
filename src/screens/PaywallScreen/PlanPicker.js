import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { Numerals } from '../../components/Numerals';
import { SecondaryText } from '../../components/SecondaryText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { limitedTextScale, RADII } from '../../theme/metrics';

const PLAN_HEIGHT = 100;

/** Returns the whole percentage that `offer` saves over twelve monthly payments, or 0. */
function getSavingPercent(offer, offers) {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) {
    return 0;
  }
  return Math.floor(100 * (1 - offer.price / (12 * monthlyOffer.price)));
}

function Plan({ offer, savingPercent, isSelected, disabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`paywall.plans.${offer.period}`);
  const per = t(`paywall.per.${offer.period}`);
  const borderColor = isSelected ? colors.primary : colors.divider;

  return (
    <View style={styles.grow}>
      <TouchableRipple
        role="radio"
        aria-label={`${name}, ${offer.displayPrice} ${per}`}
        aria-checked={isSelected}
        borderless
        disabled={disabled}
        style={[styles.plan, { borderColor, backgroundColor: colors.surface }]}
        onPress={onPress}
      >
        <View style={styles.planContent}>
          <View style={styles.planTitle}>
            <Text variant="labelLarge" style={styles.grow} {...limitedTextScale}>
              {name}
            </Text>
            <Icon
              source={isSelected ? 'check-circle' : 'circle-outline'}
              size={22}
              color={isSelected ? colors.primary : colors.outline}
            />
          </View>
          <Numerals size={offer.displayPrice.length > 8 ? 22 : 30}>{offer.displayPrice}</Numerals>
          <SecondaryText>{per}</SecondaryText>
        </View>
      </TouchableRipple>
      {savingPercent > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="labelSmall" style={{ color: colors.onAccent }} {...limitedTextScale}>
            {t('paywall.saving', { percent: savingPercent })}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PlanPicker({ offers, selectedPlanId, disabled, onSelect }) {
  return (
    <View role="radiogroup" style={styles.plans}>
      {offers.map((offer) => (
        <Plan
          key={offer.planId}
          offer={offer}
          savingPercent={getSavingPercent(offer, offers)}
          isSelected={offer.planId === selectedPlanId}
          disabled={disabled}
          onPress={() => onSelect(offer.planId)}
        />
      ))}
    </View>
  );
}

export function PlansLoading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.status, { backgroundColor: colors.surface }]}>
      <ActivityIndicator aria-label={t('common.loading')} style={styles.grow} />
    </View>
  );
}

/** Takes the place of the plans when they are not on sale or not needed. */
export function StatusCard({ icon, title, body, isPositive = false }) {
  const { colors } = useTheme();
  const color = isPositive ? colors.onSuccessTonal : colors.onWarningTonal;
  useAnnouncement(title);
  return (
    <View
      accessible
      style={[
        styles.status,
        { backgroundColor: isPositive ? colors.successTonal : colors.warningTonal },
      ]}
    >
      <Icon source={icon} size={36} color={color} />
      <View style={styles.grow}>
        <Text variant="titleMedium" style={{ color }}>
          {title}
        </Text>
        <Text variant="bodyMedium" style={{ color }}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  plans: { flexDirection: 'row', gap: 10 },
  plan: { flexGrow: 1, minHeight: PLAN_HEIGHT, borderWidth: 2, borderRadius: RADII.surface },
  planContent: { paddingHorizontal: 14, paddingTop: 13, paddingBottom: 10 },
  planTitle: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -10,
    left: 14,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  status: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: RADII.surface,
  },
});
