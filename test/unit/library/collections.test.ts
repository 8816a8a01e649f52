import { expect, test } from 'vitest';

import { findBook, loadBooks } from '@/services/library/books';
import {
  addBooksToCollection,
  deleteCollection,
  removeBooksFromCollection,
  saveCollection,
  useCollectionStore,
} from '@/services/library/collections';

import { createEpub } from '../../support/books';
import { importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const listCollections = () => useCollectionStore.getState().collections;

test.each([
  ['empty', '  \t'],
  ['tooLong', 'x'.repeat(51)],
  ['duplicate', '  ÉTÉ   reads '],
  ['duplicate', 'ÉtéReads'],
  ['duplicate', 'Été Reads'.normalize('NFD')],
])('saving rejects with %s for the name "%s"', async (code, name) => {
  await saveCollection({ kind: 'collection', name: 'Été Reads' });
  await expect(saveCollection({ kind: 'collection', name })).rejects.toMatchObject({ code });
});

test('the length limit counts code points', async () => {
  await saveCollection({ kind: 'category', name: '📚'.repeat(50) });
  expect(listCollections()).toHaveLength(1);
});

test('a collection and a category can share a name', async () => {
  await saveCollection({ kind: 'collection', name: 'Poetry' });
  await saveCollection({ kind: 'category', name: 'Poetry' });
  expect(listCollections()).toHaveLength(2);
});

test('a rename can change only the case', async () => {
  const id = await saveCollection({ kind: 'collection', name: 'poetry' });
  await saveCollection({ id, kind: 'collection', name: 'Poetry' });
  expect(listCollections()).toMatchObject([{ id, name: 'Poetry' }]);
});

test('removing a book from a collection keeps the other members', async () => {
  const first = await importBook(createEpub({ title: 'First' }));
  const second = await importBook(createEpub({ title: 'Second' }));
  const id = await saveCollection({ kind: 'collection', name: 'Poetry' });
  await addBooksToCollection(id, [first.id, second.id]);
  await removeBooksFromCollection(id, [first.id]);
  expect([...listCollections()[0].bookIds]).toEqual([second.id]);
});

test('deleting a collection keeps its books', async () => {
  const book = await importBook(createEpub());
  const id = await saveCollection({ kind: 'collection', name: 'Poetry' });
  await addBooksToCollection(id, [book.id]);
  await deleteCollection(id);
  await loadBooks();
  expect(listCollections()).toEqual([]);
  expect(findBook(book.id)).toEqual(book);
});
