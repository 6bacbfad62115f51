import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getActivationProps } from '../../components/activationProps';
import { playTapHaptic } from '../../components/haptics';
import { useBackInterception } from '../../hooks/useBackInterception';
import { useWindowClass } from '../../hooks/useWindowClass';
import { contentColumn, GUTTER, limitedTextScale, RADII } from '../../theme/metrics';

const UNLOCK_HOLD_MS = 1200;
// The fill reports how long is left to hold, so it runs even with reduced motion.
const FILL_TIMING = {
  duration: UNLOCK_HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

function UnlockBar({ onUnlock }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The bar is as high as Live match's two rows of buttons, which it covers.
  const { isShort } = useWindowClass();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  useBackInterception(playTapHaptic);

  function handleUnlock() {
    playTapHaptic();
    onUnlock();
  }

  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, paddingBottom: Math.max(insets.bottom, GUTTER) },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('live.unlock')}
        delayLongPress={UNLOCK_HOLD_MS}
        onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
        onPressOut={() => progress.set(withTiming(0))}
        onLongPress={handleUnlock}
        style={[
          styles.bar,
          { height: isShort ? 112 : 128, backgroundColor: colors.inverseSurface },
        ]}
        {...getActivationProps(t('live.unlock'), handleUnlock)}
      >
        <Animated.View style={[styles.fill, { backgroundColor: colors.outline }, fillStyle]} />
        <Icon source="lock" size={36} color={colors.onInverseSurface} />
        <Text
          variant="headlineSmall"
          style={[styles.label, { color: colors.onInverseSurface }]}
          {...limitedTextScale}
        >
          {t('live.holdToUnlock')}
        </Text>
      </Pressable>
    </View>
  );
}

/** While `isLocked`, `children` stay visible but ignore touches, and a bar covers their buttons. */
export function TouchLock({ isLocked, onUnlock, children }) {
  return (
    <View style={styles.screen}>
      <View style={[styles.screen, isLocked && styles.inert]}>{children}</View>
      {isLocked && <UnlockBar onUnlock={onUnlock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inert: { pointerEvents: 'none' },
  footer: { ...contentColumn, position: 'absolute', bottom: 0, paddingHorizontal: GUTTER },
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.surface + 4,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.55 },
  label: { paddingHorizontal: 16, textAlign: 'center' },
});
