import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { SECOND_MS } from '../match/constants';
import { selectIsForeground } from '../redux/sessionSlice';

/** Returns the latest instant, up to now, that is a whole number of seconds from `anchorMs`. */
function getLastBoundaryMs(anchorMs) {
  return anchorMs + Math.floor((Date.now() - anchorMs) / SECOND_MS) * SECOND_MS;
}

/**
 * Returns the current time for a countdown to, or a count up from, `anchorMs`, and re-renders the
 * caller exactly when its displayed second changes. It ticks only on the screen in view, and with
 * `stopsAtAnchor` only until `anchorMs`. A null `anchorMs` returns null and never ticks.
 */
export function useNow(anchorMs, { stopsAtAnchor = false } = {}) {
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isTicking = anchorMs !== null && isFocused && isForeground;
  const lastTickMs = stopsAtAnchor ? anchorMs : Infinity;

  const subscribe = useCallback(
    (onTick) => {
      let timeoutId;
      function scheduleTick() {
        const nextTickMs = getLastBoundaryMs(anchorMs) + SECOND_MS;
        if (nextTickMs <= lastTickMs) {
          timeoutId = setTimeout(() => {
            scheduleTick();
            onTick();
          }, nextTickMs - Date.now());
        }
      }
      if (isTicking) {
        scheduleTick();
      }
      return () => clearTimeout(timeoutId);
    },
    [anchorMs, isTicking, lastTickMs],
  );

  return useSyncExternalStore(subscribe, () =>
    anchorMs === null ? null : Math.min(getLastBoundaryMs(anchorMs), lastTickMs),
  );
}
