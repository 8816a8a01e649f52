import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/services/library/books';
import { logError } from '@/utils/logging';

import { hasTextSource } from '../services/textEncoding';
import { EncodingSheet } from './EncodingSheet';

/** Shown in Book Details for a book whose TXT source was kept. */
export function EncodingSection({ book }: { book: Book }) {
  const { t } = useTranslation();
  const [hasSource, setHasSource] = useState(book.originalFormat === 'txt');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useEffect(() => {
    hasTextSource(book).then(setHasSource, (error: unknown) => logError('hasTextSource', error));
  }, [book]);

  if (!hasSource) return null;
  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="min-h-[52px] flex-row items-center gap-3 rounded-row border border-divider px-4 py-2.5"
      >
        <Icon name="text-outline" size={20} color="primary" />
        <View className="flex-1 gap-0.5">
          <Text>{t('import.encoding.title')}</Text>
          <Text variant="caption" color="secondary">
            {t('import.encoding.hint')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </Touchable>
      {isSheetOpen && <EncodingSheet book={book} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
