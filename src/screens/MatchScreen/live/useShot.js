import { Gesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MIN_SHOT_DISTANCE = 36;
const MAX_SHOT_DISTANCE = 100;
const FLICK_VELOCITY = 700;
const FLIGHT_MS = 110;
const IN_NET_MS = 420;

/** A shot goes mostly upwards, and either far enough or as a fast flick. */
function isShotOnGoal({ translationX, translationY, velocityY }, shotDistance) {
  'worklet';
  const distance = -translationY;
  const requiredDistance =
    -velocityY >= FLICK_VELOCITY
      ? MIN_SHOT_DISTANCE
      : Math.min(Math.max(shotDistance * 0.55, MIN_SHOT_DISTANCE), MAX_SHOT_DISTANCE);
  return distance >= requiredDistance && Math.abs(translationX) < distance * 0.75;
}

/**
 * Returns the pan gesture of a ball that is `shotDistance` from its goal, and the shared values that
 * it drives on the UI thread: the ball's offset, and `celebration`, which runs 0 → 1 → 0 on a goal.
 * Reanimated skips these animations when the system asks for reduced motion.
 */
export function useShot({ testID, shotDistance, onGoal }) {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const celebration = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId(testID)
    .maxPointers(1)
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX * 0.4);
      offsetY.set(Math.min(Math.max(translationY, -shotDistance), 12));
    })
    .onEnd((event, isCompleted) => {
      offsetX.set(withSpring(0));
      if (!isCompleted || !isShotOnGoal(event, shotDistance)) {
        offsetY.set(withSpring(0));
        return;
      }
      scheduleOnRN(onGoal);
      offsetY.set(
        withSequence(
          withTiming(-shotDistance, { duration: FLIGHT_MS }),
          withDelay(IN_NET_MS, withTiming(0, { duration: 220 })),
        ),
      );
      celebration.set(
        withSequence(
          withTiming(1, { duration: FLIGHT_MS + 60 }),
          withDelay(IN_NET_MS, withTiming(0, { duration: 220 })),
        ),
      );
    });

  return { pan, offsetX, offsetY, celebration };
}
