import pLimit from 'p-limit';
import { create } from 'zustand';

import { getAdapter } from '@/services/device';
import { waitForForeground } from '@/services/scheduler';
import { logError } from '@/utils/logging';

import { classifyImportError, type ImportFailure } from './importFailure';
import { importFile, type ImportRequest } from './importFile';

export type ImportJobState =
  | { status: 'queued' | 'converting' | 'skipped' }
  | { status: 'done' | 'duplicate'; bookId: string }
  | { status: 'failed'; failure: ImportFailure };

export interface ImportJob {
  readonly id: string;
  readonly request: ImportRequest;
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

export function isJobActive({ state }: ImportJob): boolean {
  return state.status === 'queued' || state.status === 'converting';
}

function setJobState(jobId: string, state: ImportJobState): void {
  useImportQueue.setState(({ jobs }) => ({
    jobs: jobs.map((job) => (job.id === jobId ? { ...job, state } : job)),
  }));
}

function releaseJobFile({ request }: ImportJob): void {
  getAdapter('filePicker')
    .releaseFile(request.file)
    .catch((error: unknown) => logError('releaseFile', error));
}

async function runImport(request: ImportRequest): Promise<ImportJobState> {
  const releaseLock = getAdapter('wakeLock').acquireLock('import');
  try {
    const { outcome, book } = await importFile(request);
    return { status: outcome === 'imported' ? 'done' : 'duplicate', bookId: book.id };
  } catch (error) {
    const failure = classifyImportError(error);
    if (failure.code === 'internal') logError('importFile', error);
    return { status: 'failed', failure };
  } finally {
    releaseLock();
  }
}

async function runJob(job: ImportJob): Promise<ImportJobState> {
  await waitForForeground();
  setJobState(job.id, { status: 'converting' });
  const state = await runImport(job.request);
  setJobState(job.id, state);
  if (state.status === 'done') releaseJobFile(job);
  const { duplicatePolicy } = useImportQueue.getState();
  if (state.status === 'duplicate' && duplicatePolicy) resolveDuplicate(job, duplicatePolicy);
  return state;
}

export function retryJob(job: ImportJob): void {
  setJobState(job.id, { status: 'queued' });
  void enqueueTask(() => runJob(job));
}

export function resolveDuplicate(job: ImportJob, action: DuplicateAction): void {
  if (action === 'keepBoth') retryJob({ ...job, request: { ...job.request, allowDuplicate: true } });
  else setJobState(job.id, { status: 'skipped' });
}

/** Applies `action` to every waiting duplicate and to those found later in the same batch. */
export function resolveAllDuplicates(action: DuplicateAction): void {
  useImportQueue.setState({ duplicatePolicy: action });
  for (const job of useImportQueue.getState().jobs) {
    if (job.state.status === 'duplicate') resolveDuplicate(job, action);
  }
}

export function clearFinishedBatch(): void {
  const { jobs } = useImportQueue.getState();
  if (jobs.some(isJobActive)) return;
  jobs.filter(({ state }) => state.status !== 'done').forEach(releaseJobFile);
  useImportQueue.setState({ jobs: [], duplicatePolicy: null });
}

/** Imports `requests` one at a time, after any that are already queued. Resolves with the state of each. */
export function enqueueImports(requests: readonly ImportRequest[]): Promise<ImportJobState[]> {
  clearFinishedBatch();
  const newJobs = requests.map((request): ImportJob => ({
    id: getAdapter('random').createUuid(),
    request,
    state: { status: 'queued' },
  }));
  useImportQueue.setState(({ jobs }) => ({ jobs: [...jobs, ...newJobs] }));
  return enqueueTask.map(newJobs, runJob);
}
