import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/LanguageSheet';
import { SettingsGroup, SettingsTextRow, SettingsValueRow } from '@/components/SettingsGroup';
import { useFormatters } from '@/hooks/useFormatters';
import type { Book } from '@/services/library/books';
import { showErrorToast } from '@/services/toasts';
import { parseLanguageTag } from '@/utils/languageTags';

import { saveBookMetadata } from '../../services/editBook';

export function BookProperties({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate, formatLanguage, formatNumber } = useFormatters();
  const [isSelectingLanguage, setIsSelectingLanguage] = useState(false);
  const format = book.format.toUpperCase();
  const originalFormat = book.originalFormat.toUpperCase();
  return (
    <SettingsGroup icon="information-circle-outline" title={t('library.details.about')}>
      <SettingsValueRow
        title={t('common.language')}
        value={book.language ? formatLanguage(book.language) : t('library.details.noLanguage')}
        onPress={() => setIsSelectingLanguage(true)}
      />
      <SettingsTextRow
        title={t('library.details.format')}
        value={
          format === originalFormat
            ? format
            : t('library.details.convertedFormat', { format, originalFormat })
        }
      />
      <SettingsTextRow title={t('library.details.size')} value={formatBytes(book.fileSize)} />
      {book.pageCount !== null && (
        <SettingsTextRow title={t('library.details.pages')} value={formatNumber(book.pageCount)} />
      )}
      <SettingsTextRow title={t('library.sort.fields.addedAt')} value={formatDate(book.addedAt)} />
      <SettingsTextRow
        title={t('library.details.source')}
        value={t(`library.details.sources.${book.source}`)}
      />
      {book.lastOpenedAt !== null && (
        <SettingsTextRow title={t('library.sort.fields.lastRead')} value={formatDate(book.lastOpenedAt)} />
      )}
      {isSelectingLanguage && (
        <LanguageSheet
          title={t('library.details.language')}
          selectedTag={book.language && parseLanguageTag(book.language).languageCode}
          onSelect={(language) => void saveBookMetadata(book.id, { language }).catch(showErrorToast)}
          onClose={() => setIsSelectingLanguage(false)}
        />
      )}
    </SettingsGroup>
  );
}
