import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getActivationProps } from '../../../components/activationProps';
import { Numerals } from '../../../components/Numerals';
import {
  Ball,
  getBallPosition,
  getChevronPosition,
  SwipeChevron,
} from '../../../components/pitch/Ball';
import { getGoalPosition, Goal } from '../../../components/pitch/Goal';
import { Pitch } from '../../../components/pitch/Pitch';
import { getPitchGeometry } from '../../../components/pitch/pitchGeometry';
import { RADII } from '../../../theme/metrics';
import { useShot } from './useShot';

// The size on a typical phone, used until the first layout.
const INITIAL_SIZE = { width: 178, height: 200 };
const MIN_HEIGHT_FOR_PROMPT = 80;

/** The chevron above the ball, and until the first goal the hint above that. */
function SwipePrompt({ geometry, showsHint }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chevronPosition = getChevronPosition(geometry);
  return (
    <>
      <View style={chevronPosition}>
        <SwipeChevron width={geometry.ballRadius} />
      </View>
      {showsHint && (
        <View style={[styles.hintArea, { height: chevronPosition.top - 5 }]}>
          <Text
            variant="labelSmall"
            allowFontScaling={false}
            style={[styles.hint, { color: colors.onAccent, backgroundColor: colors.accent }]}
          >
            {t('live.swipeHint')}
          </Text>
        </View>
      )}
    </>
  );
}

/** A team's ball and goal. The swipe may start anywhere on the pitch, so a thumb need not aim. */
export const SwipePitch = memo(function SwipePitch({ testID, label, variant, showsHint, onGoal }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, setSize] = useState(INITIAL_SIZE);
  const geometry = getPitchGeometry(size);
  const { shotDistance, ballRadius, goalLineY } = geometry;
  const { pan, offsetX, offsetY, celebration } = useShot({ testID, shotDistance, onGoal });

  const ballStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: 1 + (0.55 * Math.min(offsetY.get(), 0)) / Math.max(shotDistance, 1) },
    ],
  }));
  const promptStyle = useAnimatedStyle(() => ({ opacity: Math.max(1 + offsetY.get() / 24, 0) }));
  const netStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 + 0.08 * celebration.get() }, { scaleY: 1 + 0.35 * celebration.get() }],
  }));
  const celebrationStyle = useAnimatedStyle(() => ({
    opacity: celebration.get(),
    transform: [{ scale: 0.7 + 0.3 * celebration.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        testID={testID}
        accessible
        role="button"
        aria-label={label}
        collapsable={false}
        style={styles.pitch}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
        {...getActivationProps(label, onGoal)}
      >
        <View aria-hidden style={styles.drawing}>
          <Pitch {...size} variant={variant} />
          <Animated.View style={[getGoalPosition(geometry), styles.net, netStyle]}>
            <Goal geometry={geometry} />
          </Animated.View>
          {size.height >= MIN_HEIGHT_FOR_PROMPT && (
            <Animated.View style={[styles.drawing, promptStyle]}>
              <SwipePrompt geometry={geometry} showsHint={showsHint} />
            </Animated.View>
          )}
          <Animated.View style={[styles.celebration, { top: goalLineY }, celebrationStyle]}>
            <Numerals size={size.width * 0.2} color={colors.pitchLine}>
              {t('live.goal')}
            </Numerals>
          </Animated.View>
          <Animated.View style={[getBallPosition(geometry), ballStyle]}>
            <Ball radius={ballRadius} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  pitch: { flex: 1, overflow: 'hidden' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  net: { transformOrigin: 'bottom' },
  hintArea: { alignItems: 'center', justifyContent: 'flex-end' },
  hint: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.field,
    overflow: 'hidden',
    textAlign: 'center',
  },
  celebration: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
