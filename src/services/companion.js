import { createLockScreenNotification } from './receivers/lockScreenNotification';
import { createPublisher } from './receivers/publisher';

/**
 * Android has a lock-screen notification and no watch app, so no command ever arrives.
 *
 * @returns {import('./interfaces').Companion}
 */
export function createCompanion() {
  return {
    publish: createPublisher([createLockScreenNotification()]),
    onCommand: () => () => {},
  };
}
