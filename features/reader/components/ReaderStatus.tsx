import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { openBook } from '@/services/reading/openBook';
import { useReaderSession } from '@/services/reading/session';

import { TopBar } from './TopBar';

export function ReaderLoading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSlowToOpen = useReaderSession(({ session }) => session?.isSlowToOpen);
  // The page may still show the preloaded book.
  if (!isSlowToOpen) return <View className="absolute inset-0 bg-background" />;
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-background">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="tertiary">{t('reader.opening')}</Text>
      <TopBar />
    </View>
  );
}

export function ReaderFailure() {
  const { t } = useTranslation();
  const book = useReaderSession(({ session }) => session?.book);
  return (
    <View className="absolute inset-0 bg-background">
      <EmptyState
        illustration="alert-circle-outline"
        title={t('reader.failedTitle')}
        message={t('reader.failedMessage')}
      >
        {book && <Button icon="refresh" label={t('common.retry')} onPress={() => openBook(book)} />}
      </EmptyState>
      <TopBar />
    </View>
  );
}
