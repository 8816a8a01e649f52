import type { ArchiveEntry } from '@/books/archive';
import { RESTORE_ROOT } from '@/books/storageLayout';
import { finishFileOperations } from '@/services/backup/fileOperations';
import { getAdapter } from '@/services/device';
import type { PickedFile } from '@/services/device/system';
import { sumBy } from '@/utils/arrays';
import { getErrorMessage, isStorageFullError } from '@/utils/codedError';

import {
  BACKUP_VERSION,
  BackupError,
  FILE_LIST_PATH,
  fileListSchema,
  MANIFEST_PATH,
  manifestSchema,
  parseRecords,
  RECORDS_PATH,
  versionSchema,
  type BackupManifest,
  type FileEntry,
  type LibraryRecords,
} from './format';
import { assertFreeSpace, reportProgress, type OperationOptions } from './operation';

export const EXTRACTED_DIRECTORY = `${RESTORE_ROOT}/content`;
const ARCHIVE_PATH = `${RESTORE_ROOT}/backup.zip`;
/** A JSON entry is read as one string. 100,000 annotations take about 60 MB. */
const MAX_JSON_BYTES = 200 * 1024 * 1024;

/** A backup that is verified and extracted to `EXTRACTED_DIRECTORY`. */
export interface OpenedBackup {
  readonly manifest: BackupManifest;
  readonly records: LibraryRecords;
  readonly byteCount: number;
}

function assertIntact(condition: boolean, message: string): void {
  if (!condition) throw new BackupError('damaged', message);
}

async function assertChecksum(path: string, expectedHash: string): Promise<void> {
  const actualHash = await getAdapter('files').hashFile(`${EXTRACTED_DIRECTORY}/${path}`);
  assertIntact(actualHash === expectedHash, `${path} has SHA-256 ${actualHash}, expected ${expectedHash}`);
}

async function extractJsonEntry(entries: ArchiveEntry[], path: string): Promise<unknown> {
  const size = entries.find((entry) => entry.path === path)?.size;
  assertIntact(
    size !== undefined && size <= MAX_JSON_BYTES,
    `${path} is missing or has too many bytes: ${size}`,
  );
  const extractedPath = `${EXTRACTED_DIRECTORY}/${path}`;
  if (!(await getAdapter('files').hasPath(extractedPath)))
    await getAdapter('archives').extractEntries(ARCHIVE_PATH, EXTRACTED_DIRECTORY, [path]);
  return JSON.parse(await getAdapter('files').readText(extractedPath));
}

async function readManifest(entries: ArchiveEntry[]): Promise<BackupManifest> {
  const json = entries.some(({ path }) => path === MANIFEST_PATH)
    ? await extractJsonEntry(entries, MANIFEST_PATH)
    : null;
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new BackupError('foreign', 'The archive has no backup manifest');
  if (version > BACKUP_VERSION)
    throw new BackupError('newer', `Backup version ${version} exceeds ${BACKUP_VERSION}`);
  return manifestSchema.parse(json);
}

async function readFileList(entries: ArchiveEntry[], manifest: BackupManifest): Promise<FileEntry[]> {
  const fileList = fileListSchema.parse(await extractJsonEntry(entries, FILE_LIST_PATH));
  await assertChecksum(FILE_LIST_PATH, manifest.checksum);
  assertIntact(
    fileList.some(({ path }) => path === RECORDS_PATH),
    `${RECORDS_PATH} has no checksum`,
  );
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  assertIntact(sizesByPath.size === entries.length, 'The archive has duplicate entry paths');
  for (const { path, size } of fileList)
    assertIntact(sizesByPath.get(path) === size, `${path} does not have ${size} bytes`);
  return fileList;
}

function assertReferences(
  { books, collections, recordsByType }: LibraryRecords,
  manifest: BackupManifest,
): void {
  const bookIds = new Set<unknown>(books.map(({ id }) => id));
  assertIntact(
    bookIds.size === books.length && books.length === manifest.bookCount,
    `Expected ${manifest.bookCount} distinct books`,
  );
  const referencedIds = [
    ...collections.flatMap((collection) => collection.bookIds),
    ...Object.values(recordsByType)
      .flat()
      .flatMap(({ bookId }) => bookId ?? []),
  ];
  assertIntact(
    referencedIds.every((bookId) => bookIds.has(bookId)),
    'A record refers to a book that is not in the backup',
  );
}

async function verifyArchive(options: OperationOptions): Promise<OpenedBackup> {
  const files = getAdapter('files');
  const signature = String.fromCharCode(...(await files.readBytes(ARCHIVE_PATH, 0, 2)));
  if (signature !== 'PK' && signature !== '')
    throw new BackupError('foreign', 'The file is not a ZIP archive');
  const entries = await getAdapter('archives').listEntries(ARCHIVE_PATH);
  const manifest = await readManifest(entries);
  const fileList = await readFileList(entries, manifest);

  const byteCount = sumBy(fileList, ({ size }) => size);
  await assertFreeSpace(byteCount);
  reportProgress(options, 'read', 0.5);
  await getAdapter('archives').extractEntries(
    ARCHIVE_PATH,
    EXTRACTED_DIRECTORY,
    fileList.map(({ path }) => path),
  );
  await files.deletePath(ARCHIVE_PATH);
  for (const [index, { path, sha256 }] of fileList.entries()) {
    reportProgress(options, 'verify', index / fileList.length);
    await assertChecksum(path, sha256);
  }

  const records = parseRecords(await extractJsonEntry(entries, RECORDS_PATH));
  assertReferences(records, manifest);
  return { manifest, records, byteCount };
}

/** Copies, verifies and extracts `file` without changing the library. `finishFileOperations` discards it. */
export async function openBackup(file: PickedFile, options: OperationOptions): Promise<OpenedBackup> {
  await finishFileOperations();
  try {
    reportProgress(options, 'read');
    // The copy of the archive and its extracted content exist at the same time.
    await assertFreeSpace((file.size ?? 0) * 2);
    await getAdapter('files').copyFromUri(file.uri, ARCHIVE_PATH);
    return await verifyArchive(options).catch((error: unknown) => {
      throw error instanceof BackupError || isStorageFullError(error)
        ? error
        : new BackupError('damaged', getErrorMessage(error));
    });
  } catch (error) {
    await finishFileOperations();
    throw error;
  }
}
