import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { BookCover } from '@/components/Cover';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import type { Book } from '@/services/library/books';
import { showErrorToast } from '@/services/toasts';

import { useLanguageSelection } from '../hooks/useLanguageSelection';
import { startTranslation } from '../services/jobs';
import { useTranslationStore } from '../services/translations';
import { LanguageGroup } from './LanguageGroup';
import { ModelGroup } from './ModelGroup';
import { TranslationGroup } from './TranslationGroup';

export function BookTranslator({ book }: { book: Book }) {
  const { t } = useTranslation();
  const selection = useLanguageSelection(book);
  const translations = useTranslationStore((state) => state.translations).filter(
    ({ bookId }) => bookId === book.id,
  );
  const { sourceLanguage, targetLanguage } = selection;
  const hasStarted = translations.some((translation) => translation.targetLanguage === targetLanguage);

  function handleStart(): void {
    if (sourceLanguage && targetLanguage)
      startTranslation(book.id, sourceLanguage, targetLanguage).catch(showErrorToast);
  }

  if (!book.hasTextLayer) {
    return (
      <EmptyState
        illustration="image-outline"
        title={t('translate.noText')}
        message={t('translate.noTextMessage')}
      />
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-3 rounded-row border border-divider bg-surface p-3">
        <BookCover book={book} width={52} />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2}>{book.title}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {book.author || t('common.unknownAuthor')}
          </Text>
        </View>
      </View>
      <LanguageGroup selection={selection} />
      {!hasStarted && (
        <Button
          icon="language-outline"
          label={t('translate.start')}
          disabled={!selection.isInstalled}
          onPress={handleStart}
        />
      )}
      {translations.length > 0 && <TranslationGroup translations={translations} showsBookTitles={false} />}
      <ModelGroup visibleRoute={selection.route} />
    </>
  );
}
