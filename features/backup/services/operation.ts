import { getAdapter } from '@/services/device';

import { BackupError } from './format';

export const EXPORT_STEPS = ['collect', 'checksum', 'pack', 'save'] as const;
export const RESTORE_STEPS = ['read', 'verify', 'apply'] as const;
export type BackupStep = (typeof EXPORT_STEPS | typeof RESTORE_STEPS)[number];

export interface OperationOptions {
  signal: AbortSignal;
  onProgress(step: BackupStep, fraction: number): void;
}

/** Space that stays free for the database and the ZIP headers. */
const RESERVED_BYTES = 32 * 1024 * 1024;

/** Reports progress, or throws when the operation was cancelled. */
export function reportProgress(
  { signal, onProgress }: OperationOptions,
  step: BackupStep,
  fraction = 0,
): void {
  if (signal.aborted) throw new Error(`The operation was cancelled at step "${step}"`);
  onProgress(step, fraction);
}

export async function assertFreeSpace(requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await getAdapter('files').getFreeBytes());
  if (missingBytes > 0)
    throw new BackupError('lowStorage', `${missingBytes} more free bytes are required`, String(missingBytes));
}
