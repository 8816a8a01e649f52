import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deleteAnnotationRow, updateAnnotationRow } from '@/features/annotations/services/annotationRows';
import { getDatabase } from '@/services/database';
import { updateBook } from '@/services/library/books';
import { addBooksToCollection, saveCollection } from '@/services/library/collections';
import { saveSetting } from '@/services/settings';

import {
  addBook,
  addNote,
  addReading,
  createBackupFile,
  populateLibrary,
  readLibraryState,
  restoreBackupFile,
  setUpInstallations,
  startInstallation,
} from './support';

setUpInstallations();

const PROPERTY_OPTIONS = { seed: 1, numRuns: 12 };
const TIMEOUT_MS = 240_000;
/** Edits use few distinct timestamps, so that ties occur. */
const EDIT_EPOCH = 4e12;

const ACTIONS = {
  importBook: (_, value) => addBook(`Book ${value}`),
  addNote: ({ book }, value) => addNote(book.id, `Note ${value}`),
  editNote: ({ note }, value) =>
    note && updateAnnotationRow(note.id, { noteText: `Edit ${value}`, updatedAt: EDIT_EPOCH + (value % 2) }),
  deleteNote: ({ note }) => note && deleteAnnotationRow(getDatabase(), note),
  renameBook: ({ book }, value) =>
    updateBook(book.id, { title: `Title ${value}`, updatedAt: EDIT_EPOCH + (value % 2) }),
  saveProgress: ({ book }, value) =>
    updateBook(book.id, { progress: value / 4, locationUpdatedAt: EDIT_EPOCH + (value % 2) }),
  addReading: ({ book }, value) => addReading(book.id, 60 + value),
  saveGoal: (_, value) => saveSetting('dailyMinutes', 10 + value),
  async addToCollection({ book, collections }, value) {
    const name = `List ${value}`;
    const id =
      collections.find((collection) => collection.name === name)?.id ??
      (await saveCollection({ kind: 'collection', name }));
    await addBooksToCollection(id, [book.id]);
  },
};

const actionsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(3)), {
  minLength: 4,
  maxLength: 10,
});

/** Starts an installation from `commonBackup`, applies `actions`, and backs it up. */
async function createDivergedInstallation(commonBackup, actions) {
  const name = crypto.randomUUID();
  await startInstallation(name);
  await restoreBackupFile(commonBackup);
  for (const [actionName, value] of actions) {
    const { books, annotations, collections } = await readLibraryState();
    await ACTIONS[actionName](
      { book: books[value % books.length], note: annotations[value % annotations.length], collections },
      value,
    );
  }
  return { name, backupFile: await createBackupFile() };
}

/** Replaces the IDs that differ between installations for the same book or collection. */
async function readComparableState() {
  const { hashesByPath: _hashesByPath, ...records } = await readLibraryState();
  const getContentHash = (bookId) => records.books.find(({ id }) => id === bookId)?.contentHash;
  const serializeRecord = (record) =>
    JSON.stringify({
      ...record,
      id: undefined,
      bookId: getContentHash(record.bookId),
      bookIds: record.bookIds?.map(getContentHash).sort(),
    });
  return Object.fromEntries(
    Object.entries(records).map(([name, items]) => [name, items.map(serializeRecord).sort()]),
  );
}

async function assertForDivergedInstallations(predicate) {
  await populateLibrary('Common');
  const commonBackup = await createBackupFile();
  const property = fc.asyncProperty(
    actionsArbitrary,
    actionsArbitrary,
    async (firstActions, secondActions) => {
      const first = await createDivergedInstallation(commonBackup, firstActions);
      const second = await createDivergedInstallation(commonBackup, secondActions);
      await restoreBackupFile(first.backupFile);
      await predicate(first, second);
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, endOnFailure: true });
}

test('merging the same backup again changes nothing', { timeout: TIMEOUT_MS }, () =>
  assertForDivergedInstallations(async (first) => {
    const expectedState = await readLibraryState();
    await restoreBackupFile(first.backupFile);
    expect(await readLibraryState()).toEqual(expectedState);
  }),
);

test('two installations that exchange backups converge', { timeout: TIMEOUT_MS }, () =>
  assertForDivergedInstallations(async (first, second) => {
    const expectedState = await readComparableState();
    await startInstallation(first.name);
    await restoreBackupFile(second.backupFile);
    expect(await readComparableState()).toEqual(expectedState);
  }),
);
