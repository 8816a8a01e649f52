import { RESTORE_ROOT } from '@/books/storageLayout';
import { getDatabase, type SqlExecutor } from '@/services/database';
import { getAdapter } from '@/services/device';

/** Records that `path` is to be deleted once `transaction` commits. */
export function scheduleDeletion(transaction: SqlExecutor, path: string): Promise<void> {
  return transaction.runStatement('INSERT INTO pendingFileOperations (path) VALUES (?)', [path]);
}

/** Records that the file or directory `sourcePath` is to replace `path` once `transaction` commits. */
export async function scheduleReplacement(
  transaction: SqlExecutor,
  sourcePath: string,
  path: string,
): Promise<void> {
  await scheduleDeletion(transaction, path);
  await transaction.runStatement('INSERT INTO pendingFileOperations (sourcePath, path) VALUES (?, ?)', [
    sourcePath,
    path,
  ]);
}

/**
 * Performs the committed operations in order, then deletes the extracted backup. Each operation is safe
 * to repeat, and startup calls this, so a restore that was killed after its commit is completed.
 */
export async function finishFileOperations(): Promise<void> {
  const files = getAdapter('files');
  const operations = await getDatabase().queryRows<{ id: number; sourcePath: string | null; path: string }>(
    'SELECT * FROM pendingFileOperations ORDER BY id',
  );
  for (const { id, sourcePath, path } of operations) {
    if (sourcePath === null) await files.deletePath(path);
    else if (await files.hasPath(sourcePath)) await files.movePath(sourcePath, path);
    await getDatabase().runStatement('DELETE FROM pendingFileOperations WHERE id = ?', [id]);
  }
  await files.deletePath(RESTORE_ROOT);
}
