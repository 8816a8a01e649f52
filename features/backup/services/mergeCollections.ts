import { insertRow, updateRow, type SqlExecutor } from '@/services/database';
import { getAdapter } from '@/services/device';
import { insertMemberships, normalizeCollectionName } from '@/services/library/collections';

import type { CollectionRecord } from './format';
import { matchItems, selectNewer } from './matching';

function getNameFields({ name, updatedAt }: CollectionRecord) {
  return { ...normalizeCollectionName(name), updatedAt };
}

/** Matches by kind and name, then by ID to follow a rename. Memberships are united. */
export async function mergeCollections(
  transaction: SqlExecutor,
  localCollections: CollectionRecord[],
  incomingCollections: CollectionRecord[],
): Promise<void> {
  const matches = matchItems(localCollections, incomingCollections, [
    ({ kind, name }) => `${kind} ${normalizeCollectionName(name).nameKey}`,
    ({ kind, id }) => `${kind} ${id}`,
  ]);
  for (const incoming of incomingCollections) {
    const local = matches.get(incoming);
    const isIdInUse = localCollections.some((collection) => collection.id === incoming.id);
    const id = local?.id ?? (isIdInUse ? getAdapter('random').createUuid() : incoming.id);
    if (local) {
      const nameFields = selectNewer(
        getNameFields(local),
        getNameFields(incoming),
        ({ updatedAt }) => updatedAt,
      );
      await updateRow(transaction, 'collections', id, {
        ...nameFields,
        createdAt: Math.min(local.createdAt, incoming.createdAt),
      });
    } else {
      await insertRow(transaction, 'collections', {
        id,
        kind: incoming.kind,
        createdAt: incoming.createdAt,
        ...getNameFields(incoming),
      });
    }
    await insertMemberships(transaction, id, incoming.bookIds);
  }
}
