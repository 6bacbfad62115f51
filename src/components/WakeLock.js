import { useKeepAwake } from 'expo-keep-awake';
import { useSelector } from 'react-redux';

import { selectHasRunningMatch } from '../redux/matchesSlice';

/** Keeps the screen awake while it is mounted. */
export function WakeLock() {
  // On Android, deactivation rejects when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps every screen awake while a clock is running. */
export function RunningMatchWakeLock() {
  return useSelector(selectHasRunningMatch) ? <WakeLock /> : null;
}
