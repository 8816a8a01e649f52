import { expect, test } from 'vitest';

import { getBookPaths } from '@/books/storageLayout';
import { normalizeBookNames, pickBookCover } from '@/features/library/services/editBook';
import { getAdapter, installAdapters } from '@/services/device';
import { findBook, updateBook } from '@/services/library/books';
import {
  getReadingStatus,
  markBookFinished,
  markBookUnread,
  restoreReadingStatus,
} from '@/services/library/readingStatus';

import { createEpub } from '../../support/books';
import { createPickedFile, importBook, setUpTemporaryLibrary } from '../../support/library';

setUpTemporaryLibrary();

const READING_STATE = { progress: 0.4, location: 'epubcfi(/6/2!/4/2)', lastOpenedAt: 5 };

/** Each scaled image holds its `maxLength` as text. Scaling to `failingLength` rejects. */
function installImagePicker(failingLength) {
  installAdapters({
    filePicker: { releaseFile: async () => undefined },
    imagePicker: {
      pickImage: async () => ({ uri: 'photo' }),
      async scaleImage(_, maxLength) {
        if (maxLength === failingLength) throw new Error('Decoding failed');
        return createPickedFile({ name: 'scaled.jpg', buffer: Buffer.from(String(maxLength)) });
      },
    },
  });
}

async function importBookWithCover() {
  const book = await importBook(createEpub());
  installImagePicker();
  await pickBookCover(book);
  return findBook(book.id);
}

const listBookFiles = (book) => getAdapter('files').listDirectory(getBookPaths(book.id).bookDirectory);

test('a blank title is invalid', () => {
  expect(normalizeBookNames({ title: ' \n', author: 'Ada' })).toBeNull();
});

test('a picked cover is stored at two reduced sizes', async () => {
  const { coverPath, thumbnailPath } = await importBookWithCover();
  const contents = await Promise.all(
    [coverPath, thumbnailPath].map((path) => getAdapter('files').readText(path)),
  );
  expect(contents).toEqual(['1200', '510']);
});

test('replacing a cover deletes the previous files', async () => {
  const book = await importBookWithCover();
  await pickBookCover(book);
  expect(findBook(book.id).coverPath).not.toBe(book.coverPath);
  expect(await listBookFiles(book)).toHaveLength(3);
});

test('a failed cover change leaves the book and its files unchanged', async () => {
  const book = await importBookWithCover();
  const previousFiles = await listBookFiles(book);
  installImagePicker(510);
  await expect(pickBookCover(book)).rejects.toThrow('Decoding failed');
  expect([findBook(book.id), await listBookFiles(book)]).toEqual([book, previousFiles]);
});

test('marking a book finished keeps its location', async () => {
  const { id } = await importBook(createEpub());
  await updateBook(id, READING_STATE);
  await markBookFinished(id);
  expect([getReadingStatus(findBook(id)), findBook(id).location]).toEqual([
    'finished',
    READING_STATE.location,
  ]);
});

test('undoing a change to unread restores the location', async () => {
  const { id } = await importBook(createEpub());
  await updateBook(id, READING_STATE);
  const previousBook = findBook(id);
  await markBookUnread(id);
  expect(getReadingStatus(findBook(id))).toBe('unread');
  await restoreReadingStatus(previousBook);
  expect(findBook(id)).toMatchObject(READING_STATE);
});
