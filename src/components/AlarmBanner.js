import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { dismissAlarms } from '../redux/alertThunks';
import { selectBanners } from '../redux/bannersSlice';
import { contentColumn, limitedTextScale, RADII, TOUCH_TARGET } from '../theme/metrics';

const MAX_VISIBLE_BANNERS = 3;
const ALARM_ICONS = { period_end: 'whistle', card_expiry: 'cards' };

function BannerLine({ banner, color }) {
  const { title, body, alertType } = banner;
  useAnnouncement(`${title}. ${body}`);

  return (
    <View style={styles.line}>
      <Icon source={ALARM_ICONS[alertType] ?? 'bell-ring-outline'} size={26} color={color} />
      <View style={styles.grow}>
        <Text variant="titleMedium" style={{ color }} {...limitedTextScale}>
          {title}
        </Text>
        <Text variant="bodySmall" style={{ color }} numberOfLines={1} {...limitedTextScale}>
          {body}
        </Text>
      </View>
    </View>
  );
}

/** Shows the alerts that have come due over any screen, until one tap dismisses them all. */
export function AlarmBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const banners = useSelector(selectBanners);

  if (banners.length === 0) {
    return null;
  }
  const hasAlarm = banners.some((banner) => banner.alertType in ALARM_ICONS);
  const backgroundColor = hasAlarm ? colors.alarmBanner : colors.inverseSurface;
  const color = hasAlarm ? colors.onAlarmBanner : colors.onInverseSurface;
  const hiddenCount = banners.length - MAX_VISIBLE_BANNERS;
  const dismissBanners = () => dispatch(dismissAlarms());

  return (
    <View style={[styles.host, { top: insets.top }]}>
      <Pressable
        accessible={false}
        onPress={dismissBanners}
        style={[styles.banner, { backgroundColor, boxShadow: `0 3px 12px ${colors.backdrop}` }]}
      >
        <View role="alert" style={styles.lines}>
          {banners.slice(-MAX_VISIBLE_BANNERS).map((banner) => (
            <BannerLine key={banner.id} banner={banner} color={color} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="labelMedium" style={{ color }} {...limitedTextScale}>
              {t('alerts.more', { number: hiddenCount })}
            </Text>
          )}
        </View>
        <Pressable
          role="button"
          onPress={dismissBanners}
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: color },
            pressed && styles.pressed,
          ]}
        >
          <Text variant="titleMedium" style={{ color: backgroundColor }} {...limitedTextScale}>
            {t('common.ok')}
          </Text>
        </Pressable>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: 8,
    pointerEvents: 'box-none',
  },
  banner: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 4,
    paddingLeft: 14,
    borderRadius: RADII.surface,
  },
  lines: { flex: 1, gap: 6, paddingVertical: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1 },
  button: {
    minWidth: 60,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.surface - 4,
  },
  pressed: { opacity: 0.8 },
});
