import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import {
  COLLECTION_KINDS,
  useCollectionStore,
  type Collection,
  type CollectionKind,
} from '@/services/library/collections';

export const COLLECTION_ICONS: Record<CollectionKind, IconName> = {
  collection: 'albums-outline',
  category: 'pricetag-outline',
};

/** Returns the collections and then the categories, each sorted by name. */
export function useSortedCollections(): Collection[] {
  const { i18n } = useTranslation();
  const collections = useCollectionStore((state) => state.collections);
  const collator = new Intl.Collator(i18n.language, { numeric: true });
  return COLLECTION_KINDS.flatMap((kind) =>
    collections
      .filter((collection) => collection.kind === kind)
      .sort((first, second) => collator.compare(first.name, second.name)),
  );
}
