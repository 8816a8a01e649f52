import { setTimeout as delay } from 'node:timers/promises';

import { afterEach, expect, test, vi } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { updateIndex, useIndexStatus } from '@/features/librarySearch/services/indexer';
import {
  createIndexWriter,
  findCandidates,
  indexDatabase,
} from '@/features/librarySearch/services/searchIndex';
import { searchLibrary } from '@/features/librarySearch/services/searchLibrary';
import { enqueuePreparation } from '@/services/content/preparationQueue';
import { clearParsedFiles } from '@/services/content/preparedFiles';
import { getAdapter } from '@/services/device';
import { deleteBooks } from '@/services/library/deleteBooks';
import { converter } from '@/services/pages/converter';
import { useReaderSession } from '@/services/reading/session';
import { createDeferred } from '@/utils/deferred';

import { createEpub, createPdf } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();
afterEach(() => indexDatabase.closeDatabase());

const importText = (text) => importBook(createEpub({ chapters: ['<p>Preface</p>', `<p>${text}</p>`] }));

async function findExcerpts(query) {
  await updateIndex();
  const excerpts = [];
  for await (const result of searchLibrary(query)) excerpts.push(...result.excerpts);
  return excerpts;
}

test.each([
  ['a two-character Chinese name', '那孙悟空笑道。', '悟空', ['悟空']],
  ['Igbo typed without its marks', 'Ọ gara ụlọ akwụkwọ.', 'ulo akwukwo', ['ụlọ akwụkwọ']],
  ['the start of a word', 'The heart of an artist', 'art', ['art']],
  ['words in another order', 'gulls above the harbour', 'harbour gulls', []],
  ['query syntax', 'He said "NOT" (near) it', '"NOT" (near)', ['"NOT" (near)']],
  ['a phrase across two blocks', `${'word '.repeat(499)}grey gulls`, 'grey gulls', ['grey gulls']],
])('matches %s as expected', async (_, text, query, expectedMatches) => {
  await importText(text);

  expect((await findExcerpts(query)).map(({ excerpt }) => excerpt.match)).toEqual(expectedMatches);
});

test('an excerpt of a PDF has the position of its match', async () => {
  await importBook(createPdf({ pages: ['First page', 'Grey gulls'] }));

  expect(await findExcerpts('gulls')).toMatchObject([{ position: { sectionIndex: 1, offset: 5 } }]);
});

test('a deleted book leaves the index', async () => {
  const book = await importText('gulls');
  await updateIndex();

  await deleteBooks([book.id]);
  await updateIndex();

  const database = await indexDatabase.getDatabase();
  expect(await database.queryRows("SELECT rowid FROM blocks WHERE blocks MATCH 'gulls'")).toEqual([]);
});

test('a partly indexed book is indexed again', async () => {
  const book = await importText('gulls');
  await createIndexWriter(book.id);

  expect(await findExcerpts('gulls')).toHaveLength(1);
});

test('a missing text file is rebuilt for the index', async () => {
  const book = await importBook(createPdf({ pages: ['Grey gulls'] }));
  await getAdapter('files').deletePath(getBookPaths(book.id).getTextChunk(0));
  clearParsedFiles();

  expect(await findExcerpts('gulls')).toHaveLength(1);
});

test('a prepared book is indexed while another one is being prepared', async () => {
  const preparedBook = await importText('gulls');
  const pendingBook = await importText('more gulls');
  const preparation = createDeferred();
  vi.spyOn(converter, 'prepareEpub').mockReturnValueOnce(preparation.promise);
  enqueuePreparation(pendingBook.id);

  await updateIndex();
  preparation.resolve({ hasTextLayer: true });

  expect(await findCandidates('gulls')).toMatchObject([{ bookId: preparedBook.id }]);
  expect(useIndexStatus.getState().pendingBookCount).toBe(1);
});

test('indexing waits while a book is open', async () => {
  const book = await importText('gulls');
  useReaderSession.setState({ session: { book } });

  const update = updateIndex();
  await delay(200);
  const candidatesWhileOpen = await findCandidates('gulls');
  useReaderSession.setState({ session: null });
  await update;

  expect([candidatesWhileOpen.length, (await findCandidates('gulls')).length]).toEqual([0, 1]);
});
