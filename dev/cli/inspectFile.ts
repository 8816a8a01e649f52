import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createInstance } from 'i18next';

import { START_POSITION } from '@/books/text/positions';
import { OBJECT_CHARACTER } from '@/books/text/types';
import { installNodeAdapters } from '@/dev/node/nodeDevice';
import { classifyImportError, formatImportFailure } from '@/features/import/services/importFailure';
import { importFile } from '@/features/import/services/importFile';
import { iterateUtterances } from '@/features/listen/services/utteranceSource';
import englishStrings from '@/locales/en.json';
import { iterateSections } from '@/services/content/bookText';
import { waitForPreparation } from '@/services/content/preparationQueue';
import { loadManifest } from '@/services/content/preparedFiles';
import { closeLibraryDatabase } from '@/services/database';
import { getAdapter } from '@/services/device';
import { findBook, type Book } from '@/services/library/books';
import { openLibrary } from '@/services/library/openLibrary';

export interface InspectionReport {
  file: string;
  outcome: 'imports' | 'protected' | 'fails';
  reason: string | null;
  title: string | null;
  author: string | null;
  language: string | null;
  hasCover: boolean | null;
  /** The page count of the file itself. Null for a format without pages. */
  pageCount: number | null;
  hasTextLayer: boolean | null;
  toc: { label: string; depth: number }[];
  text: string;
  /** The sentences as the player hands them to a voice. */
  utterances?: string[];
}

interface InspectionOptions {
  epubDirectory?: string;
  includesSpeech?: boolean;
}

async function listUtterances(book: Book): Promise<string[]> {
  const utterances: string[] = [];
  for await (const { text } of iterateUtterances(book, START_POSITION)) utterances.push(text);
  return utterances;
}

/** The output name keeps the source extension, so that one title in several formats does not collide. */
async function exportConvertedBook(book: Book, sourceName: string, outputDirectory: string): Promise<void> {
  if (book.originalFormat === book.format) return;
  await mkdir(outputDirectory, { recursive: true });
  await copyFile(
    new URL(getAdapter('files').getUri(book.filePath)),
    path.join(outputDirectory, `${sourceName}.epub`),
  );
}

async function importAndDescribe(
  file: string,
  { epubDirectory, includesSpeech }: InspectionOptions,
): Promise<InspectionReport> {
  const pickedFile = { uri: pathToFileURL(file).href, name: path.basename(file), size: null };
  const { book: importedBook } = await importFile({ file: pickedFile, source: 'import' });
  await waitForPreparation();
  const book = findBook(importedBook.id) ?? importedBook;
  if (epubDirectory) await exportConvertedBook(book, pickedFile.name, epubDirectory);
  const sectionTexts: string[] = [];
  for await (const { text } of iterateSections(book))
    sectionTexts.push(text.replaceAll(OBJECT_CHARACTER, ''));
  return {
    file,
    outcome: 'imports',
    reason: null,
    title: book.title,
    author: book.author || null,
    language: book.language,
    hasCover: book.coverPath !== null,
    pageCount: ['pdf', 'cbz'].includes(book.originalFormat) ? book.pageCount : null,
    hasTextLayer: book.hasTextLayer,
    toc: (await loadManifest(book)).toc.map(({ label, depth }) => ({ label, depth })),
    text: sectionTexts.join('\n'),
    ...(includesSpeech && { utterances: await listUtterances(book) }),
  };
}

async function describeFailure(file: string, error: unknown): Promise<InspectionReport> {
  const failure = classifyImportError(error);
  if (failure.code === 'internal') console.error(error);
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: englishStrings } } });
  return {
    file,
    outcome: failure.code === 'protected' ? 'protected' : 'fails',
    reason: formatImportFailure(failure, t),
    title: null,
    author: null,
    language: null,
    hasCover: null,
    pageCount: null,
    hasTextLayer: null,
    toc: [],
    text: '',
  };
}

/** Imports `file` into a temporary library with the app's own code and reports the result. */
export async function inspectFile(file: string, options: InspectionOptions = {}): Promise<InspectionReport> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'leafkeep-'));
  installNodeAdapters(rootDirectory);
  await openLibrary();
  try {
    return await importAndDescribe(file, options);
  } catch (error) {
    return { ...(await describeFailure(file, error)), ...(options.includesSpeech && { utterances: [] }) };
  } finally {
    await closeLibraryDatabase();
    await rm(rootDirectory, { recursive: true });
  }
}
