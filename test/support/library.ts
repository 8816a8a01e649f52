import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterEach, beforeEach } from 'vitest';

import { installNodeAdapters } from '@/dev/node/nodeDevice';
import { importFile } from '@/features/import/services/importFile';
import { iterateSections } from '@/services/content/bookText';
import { waitForPreparation } from '@/services/content/preparationQueue';
import { closeLibraryDatabase } from '@/services/database';
import { findBook } from '@/services/library/books';
import { openLibrary } from '@/services/library/openLibrary';

let temporaryDirectory = '';

/** Gives each test of the calling file an empty library on real SQLite and real files. */
export function setUpTemporaryLibrary() {
  beforeEach(async () => {
    temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'leafkeep-test-'));
    installNodeAdapters(path.join(temporaryDirectory, 'storage'));
    await openLibrary();
  });
  afterEach(async () => {
    await waitForPreparation();
    await closeLibraryDatabase();
    await rm(temporaryDirectory, { recursive: true });
  });
}

export async function createPickedFile({ name, buffer }) {
  const filePath = path.join(temporaryDirectory, name);
  await writeFile(filePath, buffer);
  return { uri: pathToFileURL(filePath).href, name, size: buffer.length };
}

/** Imports and prepares `inputFile`, and returns the book. */
export async function importBook(inputFile) {
  const { book } = await importFile({ file: await createPickedFile(await inputFile), source: 'import' });
  await waitForPreparation();
  return findBook(book.id);
}

export async function loadAllSections(book) {
  const sections = [];
  for await (const section of iterateSections(book)) sections.push(section);
  return sections;
}
