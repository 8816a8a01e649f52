import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import type { Book } from '@/services/library/books';
import { showErrorToast } from '@/services/toasts';

import { shareBookFile } from '../services/shareBookFile';
import { SharedBookRow } from './SharedBookRow';

export function ShareOptions({ book, onShowCode }: { book: Book; onShowCode(): void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
      <View className="w-full max-w-xl gap-4 self-center p-4">
        <SharedBookRow book={book} />
        <View className="gap-3 rounded-group border border-divider bg-surface p-4">
          <Text role="heading" variant="sheet-title">
            {t('nearby.sendTitle')}
          </Text>
          <Text color="secondary">{t('nearby.sendDescription')}</Text>
          {book.isDrmFree ? (
            <View className="rounded-input bg-surface-variant">
              <OptionRow
                role="checkbox"
                label={t('nearby.confirmRights')}
                isSelected={isConfirmed}
                onPress={() => setIsConfirmed(!isConfirmed)}
              />
            </View>
          ) : (
            <Banner message={t('nearby.failures.protected')} />
          )}
          <Button
            icon="qr-code-outline"
            label={t('nearby.showCode')}
            disabled={!isConfirmed}
            onPress={onShowCode}
          />
        </View>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('nearby.shareFile')}
          disabled={!book.isDrmFree}
          onPress={() => shareBookFile(book).catch(showErrorToast)}
        />
      </View>
    </ScrollView>
  );
}
