import { createMatchActivity } from './receivers/matchActivity';
import { createPublisher } from './receivers/publisher';
import { createWatch } from './receivers/watch';

/** @returns {import('./interfaces').Companion} */
export function createCompanion() {
  const watch = createWatch();
  return {
    publish: createPublisher([watch, createMatchActivity()]),
    onCommand: watch.onCommand,
  };
}
