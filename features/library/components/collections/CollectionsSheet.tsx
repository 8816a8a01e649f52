import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover } from '@/components/Cover';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBook } from '@/services/library/books';
import { deleteCollection, type Collection } from '@/services/library/collections';
import { showErrorToast } from '@/services/toasts';

import { COLLECTION_ICONS } from '../../hooks/useSortedCollections';
import { updateLibraryView } from '../../store';
import { CollectionListSheet } from './CollectionListSheet';
import { CollectionNameDialog } from './CollectionNameDialog';

function StackedCover({ bookId, index }: { bookId: string; index: number }) {
  const book = useBook(bookId);
  return <View className={index > 0 ? '-ml-5' : ''}>{book && <BookCover book={book} width={32} />}</View>;
}

function CoverStack({ collection }: { collection: Collection }) {
  const bookIds = [...collection.bookIds].slice(0, 3);
  return (
    <View className="h-12 w-14 flex-row items-center justify-center">
      {bookIds.map((bookId, index) => (
        <StackedCover key={bookId} bookId={bookId} index={index} />
      ))}
      {bookIds.length === 0 && (
        <View className="h-11 w-11 items-center justify-center rounded-input bg-primary-container">
          <Icon name={COLLECTION_ICONS[collection.kind]} color="primary" />
        </View>
      )}
    </View>
  );
}

function CollectionRow({ collection, onPress }: { collection: Collection; onPress(): void }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const { id, name, kind, bookIds } = collection;
  const closeDialog = () => setOpenDialog(null);

  function confirmDeletion(): void {
    closeDialog();
    deleteCollection(id).catch(showErrorToast);
  }

  return (
    <View className="-mr-2.5 flex-row items-center">
      <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-3 py-1.5">
        <CoverStack collection={collection} />
        <View className="flex-1">
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="caption" color="secondary">
            {t('library.bookCount', { count: bookIds.size })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        color="secondary"
        label={t('library.collections.rename', { name })}
        onPress={() => setOpenDialog('rename')}
      />
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('library.collections.delete', { name })}
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'rename' && <CollectionNameDialog draft={{ id, kind, name }} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <Dialog
          isDestructive
          title={t('library.delete.namedTitle', { name })}
          message={t('library.collections.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

export function CollectionsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();

  function showCollection(collectionId: string): void {
    updateLibraryView({ filter: { type: 'collection', collectionId } });
    onClose();
  }

  return (
    <CollectionListSheet
      title={t('library.collections.title')}
      renderRow={(collection) => (
        <CollectionRow collection={collection} onPress={() => showCollection(collection.id)} />
      )}
      onClose={onClose}
    />
  );
}
