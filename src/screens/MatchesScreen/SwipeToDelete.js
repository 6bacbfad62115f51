import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, Text, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { limitedTextScale } from '../../theme/metrics';

const DELETE_DISTANCE = 80;

/** Calls `onDelete` after a swipe to the left. The row always slides back, to await confirmation. */
export function SwipeToDelete({ testID, onDelete, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-14)
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0, { duration: 180 }, () => scheduleOnRN(setIsSwiping, false)));
      if (isCompleted && translationX <= -DELETE_DISTANCE) {
        scheduleOnRN(onDelete);
      }
    });
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={[styles.underlay, { backgroundColor: colors.error }]}>
            <View style={styles.action}>
              <Icon source="delete-outline" size={26} color={colors.onError} />
              <Text variant="labelMedium" style={{ color: colors.onError }} {...limitedTextScale}>
                {t('common.delete')}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          <View style={isSwiping && styles.inert}>{children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  underlay: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'center' },
  action: { alignItems: 'center', gap: 2, paddingHorizontal: 20 },
  inert: { pointerEvents: 'none' },
});
