import { useRef } from 'react';

const DOUBLE_TAP_MS = 400;

/** Returns `onPress` wrapped so that the second tap of a double tap is ignored. */
export function useDoubleTapGuard(onPress) {
  const lastPressAtMs = useRef(-Infinity);
  return (...args) => {
    const nowMs = Date.now();
    // The absolute value keeps the control usable after the device time is set back.
    if (Math.abs(nowMs - lastPressAtMs.current) >= DOUBLE_TAP_MS) {
      lastPressAtMs.current = nowMs;
      onPress(...args);
    }
  };
}
