import { isJobActive, useImportQueue } from '../services/importQueue';

export function useImportProgress() {
  const jobs = useImportQueue((state) => state.jobs);
  const finishedCount = jobs.filter((job) => !isJobActive(job)).length;
  return {
    jobs,
    counts: { finishedCount, totalCount: jobs.length },
    fraction: finishedCount / Math.max(jobs.length, 1),
    isRunning: finishedCount < jobs.length,
    hasDuplicates: jobs.some(({ state }) => state.status === 'duplicate'),
    hasFailures: jobs.some(({ state }) => state.status === 'failed'),
  };
}
