import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { BookCover } from '@/components/Cover';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/services/library/books';
import { showToast } from '@/services/toasts';
import { isStorageFullError } from '@/utils/codedError';
import { logError } from '@/utils/logging';

import { pickBookCover } from '../../services/editBook';
import { BookProgress } from '../BookItem';
import { EditBookSheet } from './EditBookSheet';

export function BookSummary({ book }: { book: Book }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function changeCover(): void {
    pickBookCover(book).catch((error: unknown) => {
      logError('pickBookCover', error);
      showToast({
        message: t(isStorageFullError(error) ? 'common.storageFull' : 'library.details.coverFailed'),
      });
    });
  }

  return (
    <View className="flex-row gap-4">
      <Touchable aria-label={t('library.details.changeCover')} onPress={changeCover} className="self-start">
        <BookCover book={book} width={112} />
        <View className="absolute -bottom-1.5 -right-1.5 h-9 w-9 items-center justify-center rounded-full border-2 border-surface bg-primary">
          <Icon name="image-outline" size={18} color="on-primary" />
        </View>
      </Touchable>
      <View className="flex-1 gap-1">
        <Text variant="sheet-title" maxFontSizeMultiplier={1.5}>
          {book.title}
        </Text>
        <Text color="secondary" maxFontSizeMultiplier={1.5}>
          {book.author || t('common.unknownAuthor')}
        </Text>
        <View className="grow items-start">
          <Chip
            icon="create-outline"
            label={t('library.details.edit')}
            accessibilityLabel={t('library.details.editTitle')}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <BookProgress book={book} />
      </View>
      {isEditing && <EditBookSheet book={book} onClose={() => setIsEditing(false)} />}
    </View>
  );
}
