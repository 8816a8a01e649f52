import { LRUCache } from 'lru-cache';

import type { AnchorIndex } from '@/books/epub/preparedContent';
import type { CfiMap } from '@/books/locators/cfiMap';
import { getChunkIndex, type BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import type { SectionText } from '@/books/text/types';
import { getAdapter } from '@/services/device';
import { updateBook, type Book } from '@/services/library/books';
import { converter } from '@/services/pages/converter';
import { getItemAt } from '@/utils/arrays';
import { createSingleFlight } from '@/utils/singleFlight';

import { ensureArchiveExtracted } from './unpackedBooks';

/** The limit on the total JSON length of the parsed files kept in memory. */
const MAX_CACHED_LENGTH = 8_000_000;

const parsedFiles = new LRUCache<string, object>({ maxSize: MAX_CACHED_LENGTH });
const runFileRead = createSingleFlight<object>();
const runEpubPreparation = createSingleFlight<void>();

export function clearParsedFiles(): void {
  parsedFiles.clear();
}

function getPdfParams(book: Book) {
  return { bookId: book.id, file: { path: book.filePath, size: book.fileSize } };
}

async function writePreparedFiles(book: Book): Promise<void> {
  await ensureArchiveExtracted(book.id, book.filePath);
  await updateBook(book.id, await converter.prepareEpub({ bookId: book.id }));
}

/** Writes every prepared file of an EPUB and stores the page count that results. */
export function prepareEpub(book: Book): Promise<void> {
  return runEpubPreparation(book.id, () => writePreparedFiles(book));
}

async function deleteDerivedData(bookId: string): Promise<void> {
  const { manifest, archiveEntries, preparedDirectory, unpackedDirectory } = getBookPaths(bookId);
  // The first two mark their directories as complete.
  for (const path of [manifest, archiveEntries, preparedDirectory, unpackedDirectory]) {
    await getAdapter('files').deletePath(path);
  }
  for (const path of [...parsedFiles.keys()]) {
    if (path.startsWith(preparedDirectory)) parsedFiles.delete(path);
  }
}

/** Replaces the file of `book` with the EPUB at `epubPath`, and prepares it again. */
export async function replaceEpub(book: Book, epubPath: string): Promise<void> {
  let isReplaced = false;
  // While a preparation of the old file is running, the call waits for that one instead of starting the task.
  while (!isReplaced) {
    await runEpubPreparation(book.id, async () => {
      isReplaced = true;
      await deleteDerivedData(book.id);
      await getAdapter('files').movePath(epubPath, book.filePath);
      await writePreparedFiles(book);
    });
  }
}

/** Rewrites the section file `sectionIndex` of an EPUB after its unpacked files were evicted. */
export async function restoreEpubSection(book: Book, sectionIndex: number): Promise<void> {
  await ensureArchiveExtracted(book.id, book.filePath);
  await converter.restoreEpubSection({ bookId: book.id, sectionIndex });
}

async function readJsonFile(path: string): Promise<object> {
  const json = await getAdapter('files').readText(path);
  const value: object = JSON.parse(json);
  parsedFiles.set(path, value, { size: json.length });
  return value;
}

/** Reads the prepared file at `path`. When it is missing or corrupt, calls `rebuildFile` and reads again. */
async function loadPreparedFile<Value extends object>(
  path: string,
  rebuildFile: () => Promise<void>,
): Promise<Value> {
  const readOrRebuild = () =>
    readJsonFile(path).catch(async () => {
      await rebuildFile();
      return readJsonFile(path);
    });
  return (parsedFiles.get(path) ?? (await runFileRead(path, readOrRebuild))) as Value;
}

export function loadManifest(book: Book): Promise<BookManifest> {
  return loadPreparedFile(getBookPaths(book.id).manifest, () =>
    book.format === 'pdf' ? converter.writePdfManifest(getPdfParams(book)) : prepareEpub(book),
  );
}

/** Replaces the file by a rename, because the reader page may be reading it. */
export async function saveManifest(book: Book, manifest: BookManifest): Promise<void> {
  const path = getBookPaths(book.id).manifest;
  const json = JSON.stringify(manifest);
  await getAdapter('files').writeFile(`${path}.partial`, json);
  await getAdapter('files').movePath(`${path}.partial`, path);
  parsedFiles.set(path, manifest, { size: json.length });
}

/** Returns the text of the sections from `manifest.chunkStartIndexes[chunkIndex]` to the next chunk. */
export function loadTextChunk(book: Book, chunkIndex: number): Promise<SectionText[]> {
  return loadPreparedFile(getBookPaths(book.id).getTextChunk(chunkIndex), () =>
    book.format === 'pdf'
      ? converter.writePdfTextChunk({ ...getPdfParams(book), chunkIndex })
      : prepareEpub(book),
  );
}

export function loadAnchorIndex(book: Book): Promise<AnchorIndex> {
  return loadPreparedFile(getBookPaths(book.id).anchors, () => prepareEpub(book));
}

async function loadChunkItem<Item>(
  book: Book,
  sectionIndex: number,
  loadChunk: (chunkIndex: number) => Promise<Item[]>,
): Promise<Item> {
  const manifest = await loadManifest(book);
  const chunkIndex = getChunkIndex(manifest, sectionIndex);
  return getItemAt(
    await loadChunk(chunkIndex),
    sectionIndex - getItemAt(manifest.chunkStartIndexes, chunkIndex),
  );
}

export function loadSectionText(book: Book, sectionIndex: number): Promise<SectionText> {
  return loadChunkItem(book, sectionIndex, (chunkIndex) => loadTextChunk(book, chunkIndex));
}

export function loadCfiMap(book: Book, sectionIndex: number): Promise<CfiMap> {
  return loadChunkItem(book, sectionIndex, (chunkIndex) =>
    loadPreparedFile<CfiMap[]>(getBookPaths(book.id).getCfiChunk(chunkIndex), () => prepareEpub(book)),
  );
}
