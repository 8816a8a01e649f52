import { create } from 'zustand';

import { trackEvent } from '@/services/analytics';
import { getDatabase, insertRow, updateRow, type SqlExecutor } from '@/services/database';
import { getAdapter } from '@/services/device';
import { CodedError } from '@/utils/codedError';
import { collapseWhitespace } from '@/utils/strings';

export const COLLECTION_KINDS = ['collection', 'category'] as const;
export const MAX_COLLECTION_NAME_LENGTH = 50;

export type CollectionKind = (typeof COLLECTION_KINDS)[number];
type CollectionNameError = 'empty' | 'tooLong' | 'duplicate';

export interface Collection {
  readonly id: string;
  readonly kind: CollectionKind;
  readonly name: string;
  readonly nameKey: string;
  readonly createdAt: number;
  readonly updatedAt: number;
  readonly bookIds: ReadonlySet<string>;
}

/** A collection to save. It has no `id` when it is new. */
export type CollectionDraft = Pick<Collection, 'kind' | 'name'> & { id?: string };

/** An in-memory copy of both collection tables, reloaded after each committed write. */
export const useCollectionStore = create<{ collections: readonly Collection[] }>(() => ({ collections: [] }));

export async function queryCollections(executor: SqlExecutor): Promise<Collection[]> {
  const rows = await executor.queryRows<Omit<Collection, 'bookIds'> & { bookIds: string }>(
    `SELECT *, (SELECT json_group_array(bookId) FROM bookCollections WHERE collectionId = id) AS bookIds
     FROM collections`,
  );
  return rows.map((row) => ({ ...row, bookIds: new Set<string>(JSON.parse(row.bookIds)) }));
}

export async function loadCollections(): Promise<void> {
  useCollectionStore.setState({ collections: await queryCollections(getDatabase()) });
}

/** Returns the name to store, and the key that must be unique within a kind. */
export function normalizeCollectionName(input: string): Pick<Collection, 'name' | 'nameKey'> {
  const name = collapseWhitespace(input).normalize('NFC');
  // Upper case also unifies ß with ss, and both forms of sigma.
  return { name, nameKey: name.toUpperCase().normalize('NFKC').replaceAll(' ', '') };
}

export function findCollectionNameError(draft: CollectionDraft): CollectionNameError | null {
  const { name, nameKey } = normalizeCollectionName(draft.name);
  if (name === '') return 'empty';
  if ([...name].length > MAX_COLLECTION_NAME_LENGTH) return 'tooLong';
  const isDuplicate = useCollectionStore
    .getState()
    .collections.some(
      (other) => other.id !== draft.id && other.kind === draft.kind && other.nameKey === nameKey,
    );
  return isDuplicate ? 'duplicate' : null;
}

/** Creates or renames a collection and returns its ID. */
export async function saveCollection(draft: CollectionDraft): Promise<string> {
  const nameError = findCollectionNameError(draft);
  if (nameError) throw new CodedError(nameError, `draft.name is invalid: ${nameError}`);
  const id = draft.id ?? getAdapter('random').createUuid();
  const columns = { ...normalizeCollectionName(draft.name), updatedAt: Date.now() };
  if (draft.id) {
    await updateRow(getDatabase(), 'collections', id, columns);
  } else {
    const row = { ...columns, id, kind: draft.kind, createdAt: columns.updatedAt };
    await insertRow(getDatabase(), 'collections', row);
    trackEvent('collection_created');
  }
  await loadCollections();
  return id;
}

/** The books of the collection stay in the library. */
export async function deleteCollection(collectionId: string): Promise<void> {
  await getDatabase().runStatement('DELETE FROM collections WHERE id = ?', [collectionId]);
  await loadCollections();
}

export function insertMemberships(
  executor: SqlExecutor,
  collectionId: string,
  bookIds: readonly string[],
): Promise<void> {
  return executor.runStatement(
    'INSERT OR IGNORE INTO bookCollections (collectionId, bookId) SELECT ?, value FROM json_each(?)',
    [collectionId, JSON.stringify(bookIds)],
  );
}

export async function addBooksToCollection(collectionId: string, bookIds: readonly string[]): Promise<void> {
  await insertMemberships(getDatabase(), collectionId, bookIds);
  await loadCollections();
}

export async function removeBooksFromCollection(
  collectionId: string,
  bookIds: readonly string[],
): Promise<void> {
  await getDatabase().runStatement(
    'DELETE FROM bookCollections WHERE collectionId = ? AND bookId IN (SELECT value FROM json_each(?))',
    [collectionId, JSON.stringify(bookIds)],
  );
  await loadCollections();
}
