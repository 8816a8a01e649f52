import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/BrandMark';
import { HeaderAction, HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { ImportStatusBanner, pickAndImportFiles } from '@/features/import';
import { useBookStore } from '@/services/library/books';

import { BookList } from '../components/BookList';
import { EmptyLibrary } from '../components/EmptyLibrary';

export function LibraryScreen() {
  const { t } = useTranslation();
  const hasBooks = useBookStore(({ books }) => books.length > 0);
  return (
    <Screen>
      <HeaderCard
        title={t('common.appName')}
        logo={<BrandMark size={32} />}
        actions={
          hasBooks && (
            <HeaderAction showsLabel icon="add" label={t('import.action')} onPress={pickAndImportFiles} />
          )
        }
      />
      <ImportStatusBanner />
      {hasBooks ? <BookList /> : <EmptyLibrary />}
    </Screen>
  );
}
