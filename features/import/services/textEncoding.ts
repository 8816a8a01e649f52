import { TEXT_ENCODINGS, type TextEncoding } from '@/books/formats/txt/encodings';
import { getPageCount, getPagePosition, getProgress } from '@/books/manifest';
import { getBookPaths, TEXT_SOURCE_FILE_NAME } from '@/books/storageLayout';
import { createCollapsedRange } from '@/books/text/positions';
import { createLocation, resolveLocation } from '@/services/content/locations';
import { loadManifest, replaceEpub } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { listContributions } from '@/services/features';
import { runJournaled } from '@/services/library/bookFiles';
import { updateBook, type Book } from '@/services/library/books';
import { converter } from '@/services/pages/converter';

import { convertFile } from './convertFile';

export interface EncodingOptions {
  readonly currentEncoding: TextEncoding;
  readonly previews: readonly { encoding: TextEncoding; text: string }[];
}

const MAX_PROGRESS_DRIFT = 0.02;

function getTextPaths(book: Book) {
  const { bookDirectory } = getBookPaths(book.id);
  return {
    source: `${bookDirectory}/${TEXT_SOURCE_FILE_NAME}`,
    /** Holds the name of the encoding once the user has chosen one. */
    chosenEncoding: `${bookDirectory}/encoding.txt`,
  };
}

export function hasTextSource(book: Book): Promise<boolean> {
  return getAdapter('files').hasPath(getTextPaths(book).source);
}

export async function loadChosenEncoding(book: Book): Promise<TextEncoding | undefined> {
  const files = getAdapter('files');
  const { chosenEncoding: path } = getTextPaths(book);
  const chosenName = (await files.hasPath(path)) && (await files.readText(path));
  return TEXT_ENCODINGS.find((name) => name === chosenName);
}

export async function loadEncodingOptions(book: Book): Promise<EncodingOptions> {
  const { detectedEncoding, previews } = await converter.previewEncodings(getTextPaths(book).source);
  return { currentEncoding: (await loadChosenEncoding(book)) ?? detectedEncoding, previews };
}

/** Keeps the CFI, which addresses the same paragraph unless the structure changed. Otherwise keeps the progress. */
async function migrateLocation(book: Book): Promise<string> {
  if (book.location === '') return '';
  const manifest = await loadManifest(book);
  const range = await resolveLocation(book, book.location);
  if (range && Math.abs(getProgress(manifest, range.start) - book.progress) <= MAX_PROGRESS_DRIFT)
    return book.location;
  const position = getPagePosition(manifest, Math.floor(book.progress * getPageCount(manifest)));
  return createLocation(book, createCollapsedRange(position));
}

/** Converts the kept source of `book` again as `encoding`, and replaces its EPUB. */
export function changeTextEncoding(book: Book, encoding: TextEncoding): Promise<void> {
  const paths = getTextPaths(book);
  return runJournaled(book.id, async (stagingDirectory) => {
    const outputPath = `${stagingDirectory}/book.epub`;
    const { language } = await convertFile({
      format: 'txt',
      sourceFile: { path: paths.source, size: book.fileSize },
      entries: null,
      outputPath,
      fileName: `${book.title}.txt`,
      contentHash: book.contentHash,
      encoding,
    });
    await replaceEpub(book, outputPath);
    await getAdapter('files').writeFile(paths.chosenEncoding, encoding);
    await updateBook(book.id, {
      language,
      location: await migrateLocation(book),
      updatedAt: Date.now(),
    });
    for (const task of listContributions('bookTextChangeTasks')) await task(book.id);
  });
}
