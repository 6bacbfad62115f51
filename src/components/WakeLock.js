import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectHasRunningMatch } from '../redux/matchesSlice';

// On Android, a tag that is active when the activity is destroyed stays registered, and then no
// activation keeps the next activity awake. So the app has one tag, and releases it before each use.
const TAG = 'match';
let holderCount = 0;

// Both calls reject while there is no activity, when there is also no screen to keep awake.
function ignoreError() {}

function releaseTag() {
  deactivateKeepAwake(TAG).catch(ignoreError);
}

function holdWakeLock() {
  holderCount += 1;
  if (holderCount === 1) {
    releaseTag();
    activateKeepAwakeAsync(TAG).catch(ignoreError);
  }
  return () => {
    holderCount -= 1;
    if (holderCount === 0) {
      releaseTag();
    }
  };
}

/** Keeps the screen awake while it is mounted. */
export function WakeLock() {
  useEffect(() => holdWakeLock(), []);
  return null;
}

/** Keeps every screen awake while a clock is running. */
export function RunningMatchWakeLock() {
  return useSelector(selectHasRunningMatch) ? <WakeLock /> : null;
}
