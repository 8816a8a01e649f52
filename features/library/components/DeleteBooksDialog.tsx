import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { useBook } from '@/services/library/books';
import { deleteBooks } from '@/services/library/deleteBooks';
import { showErrorToast } from '@/services/toasts';

interface DeleteBooksDialogProps {
  bookIds: readonly string[];
  /** Called when the deletion starts. */
  onConfirm(): void;
  onClose(): void;
}

export function DeleteBooksDialog({ bookIds, onConfirm, onClose }: DeleteBooksDialogProps) {
  const { t } = useTranslation();
  const firstBook = useBook(bookIds[0] ?? null);
  const count = bookIds.length;

  function confirmDeletion(): void {
    onClose();
    onConfirm();
    deleteBooks(bookIds).catch(showErrorToast);
  }

  return (
    <Dialog
      isDestructive
      title={
        count === 1 && firstBook
          ? t('library.delete.namedTitle', { name: firstBook.title })
          : t('library.delete.title', { count })
      }
      message={t('library.delete.message', { count })}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
