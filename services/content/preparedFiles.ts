import { LRUCache } from 'lru-cache';

import type { AnchorIndex } from '@/books/epub/preparedContent';
import type { CfiMap } from '@/books/locators/cfiMap';
import { getChunkIndex, type BookManifest } from '@/books/manifest';
import { getBookPaths } from '@/books/storageLayout';
import type { SectionText } from '@/books/text/types';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { converter } from '@/services/pages/converter';
import { getItemAt } from '@/utils/arrays';
import { createSingleFlight } from '@/utils/singleFlight';

import { ensureEpubPreparation, findEpubPreparation, startEpubPreparation } from './epubPreparation';
import { ensureArchiveExtracted } from './unpackedBooks';

/** The limit on the total JSON length of the parsed files kept in memory. */
const MAX_CACHED_LENGTH = 8_000_000;

const parsedFiles = new LRUCache<string, object>({ maxSize: MAX_CACHED_LENGTH });
const runFileRead = createSingleFlight<object>();

export function clearParsedFiles(): void {
  parsedFiles.clear();
}

function getPdfParams(book: Book) {
  return { bookId: book.id, file: { path: book.filePath, size: book.fileSize } };
}

async function deleteDerivedData(bookId: string): Promise<void> {
  const { manifest, archiveEntries, preparedDirectory, unpackedDirectory } = getBookPaths(bookId);
  // Without the first two, the files that an interrupted deletion leaves are written again.
  for (const path of [manifest, archiveEntries, preparedDirectory, unpackedDirectory]) {
    await getAdapter('files').deletePath(path);
  }
  for (const path of [...parsedFiles.keys()]) {
    if (path.startsWith(preparedDirectory)) parsedFiles.delete(path);
  }
}

/** Replaces the file of `book` with the EPUB at `epubPath`, and prepares it again. */
export async function replaceEpub(book: Book, epubPath: string): Promise<void> {
  while (findEpubPreparation(book.id)) await Promise.allSettled([findEpubPreparation(book.id)?.completion]);
  await startEpubPreparation(book, async () => {
    await deleteDerivedData(book.id);
    await getAdapter('files').movePath(epubPath, book.filePath);
  }).completion;
}

/** Resolves once the section file `sectionIndex` of an EPUB exists, when it was evicted or is not yet written. */
export async function restoreEpubSection(book: Book, sectionIndex: number): Promise<void> {
  const preparation = findEpubPreparation(book.id);
  if (preparation) return preparation.waitForFile(getBookPaths(book.id).getSection(sectionIndex));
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

function loadEpubFile<Value extends object>(book: Book, path: string): Promise<Value> {
  return loadPreparedFile(path, () => ensureEpubPreparation(book).waitForFile(path));
}

export function loadManifest(book: Book): Promise<BookManifest> {
  const path = getBookPaths(book.id).manifest;
  return book.format === 'pdf'
    ? loadPreparedFile(path, () => converter.writePdfManifest(getPdfParams(book)))
    : loadEpubFile(book, path);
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
  const path = getBookPaths(book.id).getTextChunk(chunkIndex);
  return book.format === 'pdf'
    ? loadPreparedFile(path, () => converter.writePdfTextChunk({ ...getPdfParams(book), chunkIndex }))
    : loadEpubFile(book, path);
}

export function loadAnchorIndex(book: Book): Promise<AnchorIndex> {
  return loadEpubFile(book, getBookPaths(book.id).anchors);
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
    loadEpubFile<CfiMap[]>(book, getBookPaths(book.id).getCfiChunk(chunkIndex)),
  );
}
