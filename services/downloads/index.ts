import pLimit from 'p-limit';
import { create } from 'zustand';

import { DOWNLOADS_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import { isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import { downloadFile } from './downloadFile';
import { DownloadError, type DownloadFailure, type DownloadRequest, type DownloadState } from './types';

export * from './types';

const MAX_CONCURRENT_DOWNLOADS = 2;
const FREE_SPACE_FACTOR = 2;

/** The state of each unfinished download, by request ID. */
export const useDownloads = create<Record<string, DownloadState | undefined>>(() => ({}));

interface ActiveDownload {
  controller: AbortController;
  hasStarted: boolean;
  result: Promise<boolean>;
}

const activeDownloads = new Map<string, ActiveDownload>();
const limitConcurrency = pLimit(MAX_CONCURRENT_DOWNLOADS);

function setDownloadState(id: string, state: DownloadState | undefined): void {
  useDownloads.setState({ [id]: state });
}

function getDownloadDirectory(id: string): string {
  if (!/^\w[\w.-]*$/.test(id)) throw new Error(`Download id "${id}" is not a valid directory name`);
  return `${DOWNLOADS_ROOT}/${id}`;
}

/** Publishes whole percentages only, which limits a download to 100 renders. */
function reportProgress(id: string, exactFraction: number): void {
  const state = useDownloads.getState()[id];
  const fraction = Math.min(Math.floor(exactFraction * 100), 99) / 100;
  if (state?.status === 'downloading' && fraction > state.fraction) {
    setDownloadState(id, { status: 'downloading', fraction });
  }
}

async function assertCanDownload({ id, sizeBytes = 0 }: DownloadRequest): Promise<void> {
  if (!(await getAdapter('network').isOnline())) throw new DownloadError('offline', 'The device is offline');
  const files = getAdapter('files');
  const availableBytes = (await files.getFreeBytes()) + (await files.getSize(getDownloadDirectory(id)));
  if (availableBytes < FREE_SPACE_FACTOR * sizeBytes) {
    throw new DownloadError('lowStorage', `${availableBytes} bytes are free for sizeBytes ${sizeBytes}`);
  }
}

async function downloadAndInstall(request: DownloadRequest, signal: AbortSignal): Promise<void> {
  await assertCanDownload(request);
  const files = getAdapter('files');
  const directory = getDownloadDirectory(request.id);
  let completedBytes = 0;
  for (const file of request.files) {
    const destinationPath = `${directory}/${file.name}`;
    await downloadFile(file, destinationPath, {
      signal,
      onProgress(receivedBytes, fileBytes = Infinity) {
        const totalBytes = request.sizeBytes ?? completedBytes + fileBytes;
        reportProgress(request.id, (completedBytes + receivedBytes) / totalBytes);
      },
    });
    completedBytes += await files.getSize(destinationPath);
  }
  if (signal.aborted) throw new DownloadError('interrupted', `Download "${request.id}" was canceled`);
  setDownloadState(request.id, { status: 'installing' });
  try {
    await request.installFiles(directory);
  } finally {
    await files.deletePath(directory);
  }
}

function getFailureReason(error: unknown): DownloadFailure {
  if (error instanceof DownloadError) return error.code;
  return isStorageFullError(error) ? 'lowStorage' : 'installFailed';
}

async function runDownload(request: DownloadRequest, download: ActiveDownload): Promise<boolean> {
  const { signal } = download.controller;
  if (signal.aborted) return false;
  download.hasStarted = true;
  try {
    await downloadAndInstall(request, signal);
    setDownloadState(request.id, undefined);
    return true;
  } catch (error) {
    if (signal.aborted) return false;
    logError(`Download "${request.id}"`, error);
    setDownloadState(request.id, { status: 'failed', reason: getFailureReason(error) });
    return false;
  } finally {
    activeDownloads.delete(request.id);
  }
}

/** Starts, resumes or retries `request`. Resolves with whether it was installed; a failure becomes its state. */
export function startDownload(request: DownloadRequest): Promise<boolean> {
  const runningDownload = activeDownloads.get(request.id);
  if (runningDownload) return runningDownload.result;
  const download: ActiveDownload = {
    controller: new AbortController(),
    hasStarted: false,
    result: limitConcurrency(() => runDownload(request, download)),
  };
  activeDownloads.set(request.id, download);
  setDownloadState(request.id, { status: 'downloading', fraction: 0 });
  return download.result;
}

/** Stops a running download or dismisses a failed one, and deletes its partial files. */
export async function cancelDownload(id: string): Promise<void> {
  const download = activeDownloads.get(id);
  download?.controller.abort();
  if (download?.hasStarted) await download.result;
  activeDownloads.delete(id);
  await getAdapter('files').deletePath(getDownloadDirectory(id));
  setDownloadState(id, undefined);
}

/** Marks the downloads that a killed process left unfinished, so that they can be resumed or dismissed. */
export async function loadInterruptedDownloads(): Promise<void> {
  const entries = await getAdapter('files').listDirectory(DOWNLOADS_ROOT);
  const state: DownloadState = { status: 'failed', reason: 'interrupted' };
  useDownloads.setState(Object.fromEntries(entries.map(({ name }) => [name, state])), true);
}
