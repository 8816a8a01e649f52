import pLimit from 'p-limit';

import { MEGABYTE } from '@/books/limits';
import { INBOX_ROOT, STAGING_ROOT } from '@/books/storageLayout';
import { getDatabase, insertRow } from '@/services/database';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';

import { copyPickedFile, type ImportRequest } from './importFile';

export interface PendingImport {
  readonly id: string;
  readonly request: ImportRequest;
}

type PendingImportRow = PickedFile & Pick<ImportRequest, 'source'> & { id: string };

/** Copying ahead stops at this much free space, which is left for the running import. */
const RESERVED_BYTES = 300 * MEGABYTE;

const enqueueCopy = pLimit(1);
/** Has an entry from `startLocalCopy` until `deletePendingImport`. */
const copiesByImportId = new Map<string, Promise<void>>();

function getInboxPath(importId: string): string {
  return `${INBOX_ROOT}/${importId}`;
}

export function insertPendingImports(imports: readonly PendingImport[]): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    for (const { id, request } of imports) {
      const { uri, name, size } = request.file;
      await insertRow(transaction, 'pendingImports', { id, uri, name, size, source: request.source });
    }
  });
}

export async function listPendingImports(): Promise<PendingImport[]> {
  const rows = await getDatabase().queryRows<PendingImportRow>('SELECT * FROM pendingImports ORDER BY rowid');
  return rows.map(({ id, source, ...file }) => ({ id, request: { file, source } }));
}

async function copyToInbox({ id, request: { file } }: PendingImport): Promise<void> {
  const files = getAdapter('files');
  if (!copiesByImportId.has(id)) return;
  const [hasCopy, freeBytes] = await Promise.all([files.hasPath(getInboxPath(id)), files.getFreeBytes()]);
  if (hasCopy || freeBytes < (file.size ?? 0) + RESERVED_BYTES) return;
  const temporaryPath = `${STAGING_ROOT}/${id}.part`;
  try {
    await copyPickedFile(file, temporaryPath);
    await files.movePath(temporaryPath, getInboxPath(id));
  } catch (error) {
    await files.deletePath(temporaryPath);
    throw error;
  }
}

/** Copies the file ahead of its import, because the permission to read a picked file ends with the process. */
export function startLocalCopy(pendingImport: PendingImport): void {
  // Without a copy, the import reads the picked file itself and reports the same failure.
  copiesByImportId.set(
    pendingImport.id,
    enqueueCopy(copyToInbox, pendingImport).catch(() => undefined),
  );
}

/** Resolves with the path of the copy, or with undefined when none could be made. */
export async function waitForLocalCopy(importId: string): Promise<string | undefined> {
  await copiesByImportId.get(importId);
  const path = getInboxPath(importId);
  return (await getAdapter('files').hasPath(path)) ? path : undefined;
}

export async function deletePendingImport({ id, request }: PendingImport): Promise<void> {
  const copy = copiesByImportId.get(id);
  copiesByImportId.delete(id);
  await getDatabase().runStatement('DELETE FROM pendingImports WHERE id = ?', [id]);
  await copy;
  await getAdapter('files').deletePath(getInboxPath(id));
  await getAdapter('filePicker').releaseFile(request.file);
}

/** Deletes the copies that a killed process left behind. Call it after every pending import has started. */
export async function deleteUnusedCopies(): Promise<void> {
  const files = getAdapter('files');
  for (const { name } of await files.listDirectory(INBOX_ROOT)) {
    if (!copiesByImportId.has(name)) await files.deletePath(getInboxPath(name));
  }
}
