import { lightFormat } from 'date-fns/lightFormat';
import { create } from 'zustand';

import { trackEvent } from '@/services/analytics';
import { finishFileOperations } from '@/services/backup/fileOperations';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { createExportPath } from '@/services/exportPaths';
import { i18n } from '@/services/i18n';
import { flushProgress } from '@/services/reading/progress';
import { scheduleTask } from '@/services/scheduler';
import { saveSetting } from '@/services/settings';
import { showErrorToast, showToast } from '@/services/toasts';
import { logError } from '@/utils/logging';

import {
  commitRestore,
  findReplaceLosses,
  finishRestore,
  type ReplaceLosses,
  type RestoreMode,
} from './applyBackup';
import { exportBackup } from './exportBackup';
import { BackupError } from './format';
import { openBackup, type OpenedBackup } from './openBackup';
import type { BackupStep, OperationOptions } from './operation';

type BackupDestination = 'file' | 'cloud';
export type BackupOperation = 'export' | 'restore';

export type BackupJob = { operation: BackupOperation } & (
  | { status: 'running'; step: BackupStep; fraction: number; controller: AbortController }
  | { status: 'confirming'; backup: OpenedBackup; losses: ReplaceLosses }
  | { status: 'restored' }
  /** `isCommitted` is true when a restore failed after its transaction, so the next start completes it. */
  | { status: 'failed'; error: unknown; isCommitted?: boolean }
);

export const useBackupJob = create<{ job: BackupJob | null }>(() => ({ job: null }));

/** The receiving app may still be reading a shared file, so it is deleted only before the next export. */
let lastSharedPath: string | null = null;

async function runJob(
  operation: BackupOperation,
  firstStep: BackupStep,
  task: (options: OperationOptions) => Promise<BackupJob | null>,
): Promise<void> {
  if (useBackupJob.getState().job?.status === 'running') return;
  const controller = new AbortController();
  const onProgress = (step: BackupStep, fraction: number) =>
    useBackupJob.setState({ job: { operation, status: 'running', step, fraction, controller } });
  const releaseLock = getAdapter('wakeLock').acquireLock('backup');
  try {
    onProgress(firstStep, 0);
    await flushProgress();
    useBackupJob.setState({ job: await task({ signal: controller.signal, onProgress }) });
  } catch (error) {
    if (!controller.signal.aborted && !(error instanceof BackupError)) logError(`Backup ${operation}`, error);
    useBackupJob.setState({ job: controller.signal.aborted ? null : { operation, status: 'failed', error } });
  } finally {
    releaseLock();
  }
}

async function uploadToCloud(path: string, startedAt: number): Promise<void> {
  try {
    if (!(await getAdapter('cloudBackup').uploadBackup(path))) return;
    await saveSetting('lastCloudBackupAt', startedAt);
    showToast({ message: i18n.t('backup.saved') });
  } finally {
    await getAdapter('files').deletePath(path);
  }
}

async function shareBackup(path: string): Promise<void> {
  lastSharedPath = path;
  await getAdapter('sharing').shareFile(path, { mimeType: 'application/zip', title: i18n.t('backup.title') });
}

export function startExport(destination: BackupDestination): Promise<void> {
  return runJob('export', 'collect', async (options) => {
    const startedAt = Date.now();
    const path = createExportPath(
      i18n.t('backup.fileName', { date: lightFormat(startedAt, 'yyyy-MM-dd') }),
      'zip',
    );
    if (lastSharedPath) await getAdapter('files').deletePath(lastSharedPath);
    await scheduleTask('backup', () => exportBackup(path, options));
    await (destination === 'cloud' ? uploadToCloud(path, startedAt) : shareBackup(path));
    trackEvent('backup_exported');
    return null;
  });
}

async function pickBackupFile(source: BackupDestination): Promise<PickedFile | null> {
  if (source === 'cloud') return getAdapter('cloudBackup').downloadBackup();
  return (await getAdapter('filePicker').pickFiles({ multiple: false }))[0] ?? null;
}

export async function startRestore(source: BackupDestination): Promise<void> {
  const file = await pickBackupFile(source).catch(showErrorToast);
  if (!file) return;
  await runJob('restore', 'read', async (options) => {
    const backup = await scheduleTask('backup', () => openBackup(file, options)).finally(() =>
      getAdapter('filePicker').releaseFile(file),
    );
    return {
      operation: 'restore',
      status: 'confirming',
      backup,
      losses: await findReplaceLosses(backup.records),
    };
  });
}

export function confirmRestore({ records }: OpenedBackup, mode: RestoreMode): Promise<void> {
  return runJob('restore', 'apply', async () => {
    await commitRestore(records, mode);
    trackEvent('backup_restored');
    return finishRestore().then(
      () => ({ operation: 'restore', status: 'restored' }),
      (error: unknown) => ({ operation: 'restore', status: 'failed', error, isCommitted: true }),
    );
  });
}

export function isCancellable(step: BackupStep): boolean {
  return step !== 'apply' && step !== 'save';
}

/** Cancels a running job if its step allows that, and otherwise discards the job and its extracted files. */
export function dismissJob(): void {
  const { job } = useBackupJob.getState();
  if (job?.status === 'running') {
    if (isCancellable(job.step)) job.controller.abort();
    else showToast({ message: i18n.t('backup.pleaseWait') });
    return;
  }
  useBackupJob.setState({ job: null });
  finishFileOperations().catch((error: unknown) => logError('finishFileOperations', error));
}
