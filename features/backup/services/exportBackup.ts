import pLimit from 'p-limit';

import { BOOKS_ROOT, getBookPaths, STAGING_ROOT } from '@/books/storageLayout';
import { getDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { listContributions } from '@/services/features';
import { listFiles } from '@/services/listFiles';
import { sumBy } from '@/utils/arrays';

import {
  ATTACHMENTS_DIRECTORY,
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  FILE_LIST_PATH,
  MANIFEST_PATH,
  RECORDS_PATH,
  type BackupManifest,
  type FileEntry,
  type LibraryRecords,
} from './format';
import { assertFreeSpace, reportProgress, type OperationOptions } from './operation';
import { readRecords } from './readRecords';

const WORKING_DIRECTORY = `${STAGING_ROOT}/backup`;
/** Holds every entry except the book directories, which are archived from where they are. */
const CONTENT_DIRECTORY = `${WORKING_DIRECTORY}/content`;
const PARTIAL_ARCHIVE_PATH = `${WORKING_DIRECTORY}/partial.zip`;
const HASH_CONCURRENCY = 2;

async function copyAttachments({ recordsByType }: LibraryRecords): Promise<void> {
  const directories = listContributions('backupRecordTypes').flatMap(({ name, getDirectory }) =>
    getDirectory ? (recordsByType[name] ?? []).map(getDirectory) : [],
  );
  for (const directory of directories) {
    for (const path of await listFiles(directory)) {
      await getAdapter('files').copyFile(
        `${directory}/${path}`,
        `${CONTENT_DIRECTORY}/${ATTACHMENTS_DIRECTORY}/${directory}/${path}`,
      );
    }
  }
}

async function createFileList({ books }: LibraryRecords, options: OperationOptions): Promise<FileEntry[]> {
  const files = getAdapter('files');
  const sources = (await listFiles(CONTENT_DIRECTORY)).map((path) => ({ root: CONTENT_DIRECTORY, path }));
  for (const { id } of books) {
    for (const name of await listFiles(getBookPaths(id).bookDirectory))
      sources.push({ root: BOOKS_ROOT, path: `${id}/${name}` });
  }
  return pLimit(HASH_CONCURRENCY).map(sources, async ({ root, path }, index) => {
    reportProgress(options, 'checksum', index / sources.length);
    return {
      path,
      size: await files.getSize(`${root}/${path}`),
      sha256: await files.hashFile(`${root}/${path}`),
    };
  });
}

async function writeManifest(fileList: FileEntry[], bookCount: number): Promise<void> {
  const files = getAdapter('files');
  await files.writeFile(`${CONTENT_DIRECTORY}/${FILE_LIST_PATH}`, JSON.stringify(fileList));
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    bookCount,
    checksum: await files.hashFile(`${CONTENT_DIRECTORY}/${FILE_LIST_PATH}`),
  };
  await files.writeFile(`${CONTENT_DIRECTORY}/${MANIFEST_PATH}`, JSON.stringify(manifest));
}

/** Fails the export, instead of a later restore, when a file changed after it was hashed. */
async function assertArchiveComplete(fileList: FileEntry[]): Promise<void> {
  const entries = await getAdapter('archives').listEntries(PARTIAL_ARCHIVE_PATH);
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  const mismatch = fileList.find(({ path, size }) => sizesByPath.get(path) !== size);
  if (mismatch) throw new Error(`Archive entry ${mismatch.path} does not have ${mismatch.size} bytes`);
}

/** Writes a backup of the library. `outputPath` exists only once the archive is complete. */
export async function exportBackup(outputPath: string, options: OperationOptions): Promise<void> {
  const files = getAdapter('files');
  await files.deletePath(WORKING_DIRECTORY);
  try {
    reportProgress(options, 'collect');
    const records = await getDatabase().runTransaction(readRecords);
    await files.writeFile(`${CONTENT_DIRECTORY}/${RECORDS_PATH}`, JSON.stringify(records));
    await copyAttachments(records);

    const fileList = await createFileList(records, options);
    await writeManifest(fileList, records.books.length);

    await assertFreeSpace(sumBy(fileList, ({ size }) => size));
    reportProgress(options, 'pack');
    await getAdapter('archiveWriter').writeArchive({
      sourceDirectories: records.books.length > 0 ? [BOOKS_ROOT, CONTENT_DIRECTORY] : [CONTENT_DIRECTORY],
      archivePath: PARTIAL_ARCHIVE_PATH,
      signal: options.signal,
      onProgress: (fraction) => options.onProgress('pack', fraction),
    });
    await assertArchiveComplete(fileList);
    reportProgress(options, 'save');
    await files.movePath(PARTIAL_ARCHIVE_PATH, outputPath);
  } finally {
    await files.deletePath(WORKING_DIRECTORY);
  }
}
