import { createStore } from 'zustand';

import { getAdapter } from '@/services/device';
import { createDeferred } from '@/utils/deferred';

/** CPU-bound workloads, highest priority first. */
const PRIORITY_ORDER = ['speech', 'backup', 'translation', 'indexing'] as const;
export type Workload = (typeof PRIORITY_ORDER)[number];

const activeTaskCounts = createStore<Record<Workload, number>>(() => ({
  speech: 0,
  backup: 0,
  translation: 0,
  indexing: 0,
}));

/** Uses no timers, because Android suspends them in the background. */
async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  while (!isSatisfied()) {
    const stateChange = createDeferred<unknown>();
    const unsubscribeCounts = activeTaskCounts.subscribe(stateChange.resolve);
    const unsubscribeLifecycle = getAdapter('lifecycle').addListener(stateChange.resolve);
    await stateChange.promise;
    unsubscribeCounts();
    unsubscribeLifecycle();
  }
}

function canRunWorkload(workload: Workload): boolean {
  if (workload === 'speech') return true;
  const higherPriorities = PRIORITY_ORDER.slice(0, PRIORITY_ORDER.indexOf(workload));
  const counts = activeTaskCounts.getState();
  return getAdapter('lifecycle').isForeground() && higherPriorities.every((name) => counts[name] === 0);
}

export function waitForForeground(): Promise<void> {
  return waitUntil(() => getAdapter('lifecycle').isForeground());
}

/**
 * Runs one short unit of `workload` once no higher-priority task is active. Only speech runs in the
 * background. Tasks are not preempted, so a long job schedules each of its steps separately.
 */
export async function scheduleTask<Result>(workload: Workload, task: () => Promise<Result>): Promise<Result> {
  await waitUntil(() => canRunWorkload(workload));
  activeTaskCounts.setState((counts) => ({ [workload]: counts[workload] + 1 }));
  try {
    return await task();
  } finally {
    activeTaskCounts.setState((counts) => ({ [workload]: counts[workload] - 1 }));
  }
}
