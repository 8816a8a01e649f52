import pLimit from 'p-limit';
import { create } from 'zustand';

import { trackActiveWork } from '@/services/activeWork';
import { trackEvent } from '@/services/analytics';
import { getAdapter } from '@/services/device';
import { waitForForeground } from '@/services/scheduler';
import { logError } from '@/utils/logging';

import { classifyImportError, type ImportFailure } from './importFailure';
import { importFile, type ImportRequest } from './importFile';
import {
  deletePendingImport,
  deleteUnusedCopies,
  insertPendingImports,
  listPendingImports,
  startLocalCopy,
  waitForLocalCopy,
  type PendingImport,
} from './pendingImports';

export type ImportJobState =
  | { status: 'queued' | 'converting' | 'skipped' | 'canceled' }
  | { status: 'done' | 'duplicate'; bookId: string }
  | { status: 'failed'; failure: ImportFailure };

export interface ImportJob extends PendingImport {
  readonly state: ImportJobState;
}

export type DuplicateAction = 'skip' | 'keepBoth';

interface ImportQueueState {
  jobs: readonly ImportJob[];
  /** Set when the user applies one action to every duplicate in the current batch. */
  duplicatePolicy: DuplicateAction | null;
}

export const useImportQueue = create<ImportQueueState>(() => ({ jobs: [], duplicatePolicy: null }));

const enqueueTask = pLimit(1);
/** Aborts the jobs that were scheduled since the last cancellation. */
let abortController = new AbortController();

export function isJobActive({ state }: ImportJob): boolean {
  return state.status === 'queued' || state.status === 'converting';
}

/** True when the user can still run the job again, which requires its file. */
function isAwaitingUser(state: ImportJobState): boolean {
  return state.status === 'duplicate' || (state.status === 'failed' && state.failure.isRetryable);
}

function releaseJob(job: PendingImport): void {
  deletePendingImport(job).catch((error: unknown) => logError('deletePendingImport', error));
}

function setJobState(pendingImport: PendingImport, state: ImportJobState): void {
  const updatedJob = { ...pendingImport, state };
  useImportQueue.setState(({ jobs }) => ({
    jobs: jobs.map((job) => (job.id === updatedJob.id ? updatedJob : job)),
  }));
  if (!isJobActive(updatedJob) && !isAwaitingUser(state)) releaseJob(updatedJob);
}

async function runImport(job: PendingImport, signal: AbortSignal): Promise<ImportJobState> {
  const releaseLock = getAdapter('wakeLock').acquireLock('import');
  try {
    const { outcome, book } = await importFile(job.request, {
      localCopyPath: waitForLocalCopy(job.id),
      signal,
      // A book that was stored just as the user canceled is still reported.
      onStored: ({ id }) => setJobState(job, { status: 'done', bookId: id }),
    });
    if (outcome === 'imported') trackEvent('book_imported');
    return { status: outcome === 'duplicate' ? 'duplicate' : 'done', bookId: book.id };
  } catch (error) {
    if (signal.aborted) return { status: 'canceled' };
    const failure = classifyImportError(error);
    if (failure.code === 'internal') logError('importFile', error);
    return { status: 'failed', failure };
  } finally {
    releaseLock();
  }
}

async function runJob(job: PendingImport, signal: AbortSignal): Promise<ImportJobState> {
  await waitForForeground();
  if (signal.aborted) return { status: 'canceled' };
  setJobState(job, { status: 'converting' });
  const state = await runImport(job, signal);
  if (state.status === 'done') return state;
  if (signal.aborted) return { status: 'canceled' };
  setJobState(job, state);
  const { duplicatePolicy } = useImportQueue.getState();
  if (state.status === 'duplicate' && duplicatePolicy) resolveDuplicate(job, duplicatePolicy);
  return state;
}

export function retryJob(job: PendingImport): void {
  setJobState(job, { status: 'queued' });
  void trackActiveWork(enqueueTask(runJob, job, abortController.signal));
}

export function resolveDuplicate(job: PendingImport, action: DuplicateAction): void {
  if (action === 'keepBoth') retryJob({ ...job, request: { ...job.request, allowDuplicate: true } });
  else setJobState(job, { status: 'skipped' });
}

/** Applies `action` to every waiting duplicate and to those found later in the same batch. */
export function resolveAllDuplicates(action: DuplicateAction): void {
  useImportQueue.setState({ duplicatePolicy: action });
  for (const job of useImportQueue.getState().jobs) {
    if (job.state.status === 'duplicate') resolveDuplicate(job, action);
  }
}

/** Cancels the running job and every queued one. Books that are already imported stay. */
export function cancelImports(): void {
  abortController.abort();
  abortController = new AbortController();
  const { jobs } = useImportQueue.getState();
  useImportQueue.setState({
    jobs: jobs.map((job) => (isJobActive(job) ? { ...job, state: { status: 'canceled' } } : job)),
  });
  jobs.filter(isJobActive).forEach(releaseJob);
}

export function clearFinishedBatch(): void {
  const { jobs } = useImportQueue.getState();
  if (jobs.some(isJobActive)) return;
  jobs.filter(({ state }) => isAwaitingUser(state)).forEach(releaseJob);
  useImportQueue.setState({ jobs: [], duplicatePolicy: null });
}

function startJobs(imports: readonly PendingImport[]): Promise<ImportJobState[]> {
  const newJobs = imports.map((pendingImport): ImportJob => ({
    ...pendingImport,
    state: { status: 'queued' },
  }));
  useImportQueue.setState(({ jobs }) => ({ jobs: [...jobs, ...newJobs] }));
  newJobs.forEach(startLocalCopy);
  return trackActiveWork(Promise.all(newJobs.map((job) => enqueueTask(runJob, job, abortController.signal))));
}

/** Imports `requests` one at a time, after any that are already queued. Resolves with the state of each. */
export function enqueueImports(requests: readonly ImportRequest[]): Promise<ImportJobState[]> {
  clearFinishedBatch();
  const imports = requests.map((request) => ({ id: getAdapter('random').createUuid(), request }));
  // On a full disk the jobs still run, and each reports that failure in its row.
  insertPendingImports(imports).catch((error: unknown) => logError('insertPendingImports', error));
  return startJobs(imports);
}

/** Continues the imports that were unfinished when the app last ended. */
export async function resumeImports(): Promise<void> {
  const imports = await listPendingImports();
  const startedIds = new Set(useImportQueue.getState().jobs.map(({ id }) => id));
  await Promise.all([startJobs(imports.filter(({ id }) => !startedIds.has(id))), deleteUnusedCopies()]);
}
