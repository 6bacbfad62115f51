import { useRef, useState } from 'react';

/**
 * Returns `[pendingTaskName, runTask]`. `runTask(name, task)` awaits `task()`, and does nothing
 * while an earlier task is pending, so a double tap acts once.
 */
export function usePendingTask() {
  const [pendingTaskName, setPendingTaskName] = useState(null);
  // Two taps can arrive before the state has rendered.
  const isPending = useRef(false);

  async function runTask(name, task) {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setPendingTaskName(name);
    try {
      await task();
    } finally {
      isPending.current = false;
      setPendingTaskName(null);
    }
  }
  return [pendingTaskName, runTask];
}
