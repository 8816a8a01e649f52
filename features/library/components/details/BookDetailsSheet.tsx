import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { listContributions } from '@/services/features';
import { useBook, type Book } from '@/services/library/books';

import { closeBookDetails, useBookDetails } from '../../store';
import { DeleteBooksDialog } from '../DeleteBooksDialog';
import { BookActions } from './BookActions';
import { BookCollections } from './BookCollections';
import { BookProperties } from './BookProperties';
import { BookSummary } from './BookSummary';

function BookDetails({ book }: { book: Book }) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  // The library's search field may have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <>
      <Sheet title={t('library.details.title')} onClose={closeBookDetails}>
        <BookSummary book={book} />
        <BookActions book={book} />
        <BookCollections bookId={book.id} />
        {listContributions('bookDetailsSections').map((Section, index) => (
          <Section key={index} book={book} onClose={closeBookDetails} />
        ))}
        <BookProperties book={book} />
        <Button
          variant="destructive-outline"
          icon="trash-outline"
          label={t('library.details.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </Sheet>
      {isDeleting && (
        <DeleteBooksDialog
          bookIds={[book.id]}
          onConfirm={closeBookDetails}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

export function BookDetailsSheet() {
  const book = useBook(useBookDetails((state) => state.bookId));
  return book ? <BookDetails key={book.id} book={book} /> : null;
}
