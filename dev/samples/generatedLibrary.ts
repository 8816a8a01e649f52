import pLimit from 'p-limit';

import { CACHE_VERSION_NAME, getBookPaths } from '@/books/storageLayout';
import { writeEpub } from '@/books/writer/writeEpub';
import { getDatabase, insertRow } from '@/services/database';
import { getAdapter } from '@/services/device';
import { loadBooks, type Book } from '@/services/library/books';
import {
  addBooksToCollection,
  findCollectionNameError,
  loadCollections,
  saveCollection,
  type CollectionDraft,
} from '@/services/library/collections';
import { getItemAt } from '@/utils/arrays';

const SUBJECTS =
  'Atlas Bridges Études Gardens Harbours Islands Letters Maps Nights Ọja Rivers Songs Tales Voyages Winters Years Zephyrs'.split(
    ' ',
  );
const CITIES = 'Ávila Bergen Cusco Dakar Évora Hanoi Kyoto Lagos Muscat Ọnịcha Porto Quito Tartu'.split(' ');
const GIVEN_NAMES =
  'Adaeze Bruno Chen Élodie Farid Greta Hiro Íñigo João Kemi Lucía Mei Nnamdi Olga Priya Rosa Søren Tomás Ụzọ'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Álvarez Berg Costa Dubois Eze Fischer García Haddad Ito Jensen Kovač Li Müller Núñez Okafor Patel Quinn Rossi Silva Tan Umeh Vidal Wang'.split(
    ' ',
  );
const COLLECTIONS: CollectionDraft[] = [
  { kind: 'collection', name: 'Favourites' },
  { kind: 'collection', name: 'Book club' },
  { kind: 'category', name: 'Travel' },
  { kind: 'category', name: 'History' },
];
const HOUR_MS = 3_600_000;

/** The list lengths are prime, so that consecutive values of `index` yield different combinations. */
function getCyclicItem(items: readonly string[], index: number): string {
  return getItemAt(items, (index * 7) % items.length);
}

/** Returns a one-page EPUB whose title is unique for each `index`. */
export async function generateBookFile(index: number) {
  const volumeNumber = Math.floor(index / (SUBJECTS.length * CITIES.length)) + 1;
  const title = `${getCyclicItem(SUBJECTS, index)} of ${getCyclicItem(CITIES, index)}, Book ${volumeNumber}`;
  const author = `${getCyclicItem(GIVEN_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`;
  const content = await writeEpub({
    identifier: `urn:leafkeep:generated:${index}`,
    title,
    author,
    language: 'en',
    css: '',
    chapters: [{ title, bodyMarkup: `<h1>${title}</h1><p>This is generated book ${index + 1}.</p>` }],
  });
  return { title, author, content };
}

async function writeGeneratedBook(index: number): Promise<Book> {
  const files = getAdapter('files');
  const { title, author, content } = await generateBookFile(index);
  const id = getAdapter('random').createUuid();
  const filePath = `${getBookPaths(id).bookDirectory}/book.epub`;
  await files.writeFile(filePath, content);
  const addedAt = Date.now() - (index + 1) * HOUR_MS;
  const progress = getItemAt([0.35, 0, 0, 1, 0, 0.8, 0, 1], index % 8);
  const lastOpenedAt = progress > 0 ? addedAt : null;
  return {
    id,
    title,
    author,
    language: 'en',
    format: 'epub',
    originalFormat: 'epub',
    filePath,
    coverPath: null,
    thumbnailPath: null,
    fileSize: content.length,
    contentHash: await files.hashFile(filePath),
    addedAt,
    updatedAt: addedAt,
    lastOpenedAt,
    progress,
    location: '',
    locationUpdatedAt: lastOpenedAt,
    pageCount: 1,
    hasTextLayer: true,
    isDrmFree: true,
    source: 'import',
  };
}

/** Adds `bookCount` books without importing them. Each one is prepared when it is first opened. */
export async function generateLibrary(bookCount: number): Promise<void> {
  const books = await pLimit(16).map(Array(bookCount).keys(), writeGeneratedBook);
  await getDatabase().runTransaction(async (transaction) => {
    for (const book of books) {
      await insertRow(transaction, 'books', book);
      await insertRow(transaction, 'preparedBooks', { bookId: book.id, cacheVersion: CACHE_VERSION_NAME });
    }
  });
  await Promise.all([loadBooks(), loadCollections()]);
  for (const [collectionIndex, draft] of COLLECTIONS.entries()) {
    if (findCollectionNameError(draft)) continue;
    const members = books.filter((_, index) => index % (collectionIndex + 3) === collectionIndex);
    await addBooksToCollection(
      await saveCollection(draft),
      members.map(({ id }) => id),
    );
  }
}
