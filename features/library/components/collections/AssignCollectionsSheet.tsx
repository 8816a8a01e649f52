import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/OptionRow';
import {
  addBooksToCollection,
  removeBooksFromCollection,
  type Collection,
} from '@/services/library/collections';
import { showErrorToast } from '@/services/toasts';

import { CollectionListSheet } from './CollectionListSheet';

/** A row is checked when it contains all of `bookIds`. Each change is saved immediately. */
export function AssignCollectionsSheet({
  bookIds,
  onClose,
}: {
  bookIds: readonly string[];
  onClose(): void;
}) {
  const { t } = useTranslation();

  function addBooks(collectionId: string): void {
    addBooksToCollection(collectionId, bookIds).catch(showErrorToast);
  }

  function removeBooks(collectionId: string): void {
    removeBooksFromCollection(collectionId, bookIds).catch(showErrorToast);
  }

  function renderRow(collection: Collection) {
    const hasAllBooks = bookIds.every((bookId) => collection.bookIds.has(bookId));
    return (
      <OptionRow
        role="checkbox"
        label={collection.name}
        isSelected={hasAllBooks}
        onPress={() => (hasAllBooks ? removeBooks(collection.id) : addBooks(collection.id))}
      />
    );
  }

  return (
    <CollectionListSheet
      title={t('library.collections.assign')}
      renderRow={renderRow}
      onCreated={addBooks}
      onClose={onClose}
    />
  );
}
