import { Platform, Vibration } from 'react-native';

/** Plays the vibration pattern of a signal from `signals.js`. */
export function createVibrator() {
  let pulseTimeoutIds = [];

  function start(signal) {
    if (Platform.OS === 'android') {
      Vibration.vibrate(signal.androidVibrationMs);
      return;
    }
    // On iOS, Vibration.cancel() leaves a pattern's timeout pending, and that timeout can cut the
    // next pattern short. Single pulses have no such state.
    pulseTimeoutIds = signal.iosPulseOffsetsMs.map((offsetMs) =>
      setTimeout(() => Vibration.vibrate(), offsetMs),
    );
  }

  function stop() {
    pulseTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    Vibration.cancel();
  }

  return { start, stop };
}
