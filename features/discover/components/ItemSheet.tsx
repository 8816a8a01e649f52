import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DownloadControl, DownloadFailureText } from '@/components/DownloadControl';
import { FormatBadge } from '@/components/FormatBadge';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Book } from '@/services/library/books';
import { openBook } from '@/services/reading/openBook';
import { showErrorToast } from '@/services/toasts';

import { useAddedBook } from '../services/addedBooks';
import { bundledSource } from '../services/bundledSource';
import { getDownloadId, type CatalogueItem } from '../services/catalogue';
import { ItemCover } from './ItemCover';

interface ItemSheetProps {
  item: CatalogueItem;
  onClose(): void;
}

function ItemAction({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addedBook = useAddedBook(item.id);
  const downloadId = getDownloadId(item);

  function readBook(book: Book): void {
    onClose();
    openBook(book);
  }

  if (addedBook)
    return <Button icon="book-outline" label={t('discover.read')} onPress={() => readBook(addedBook)} />;
  return (
    <>
      {isOnline ? (
        <DownloadFailureText downloadId={downloadId} />
      ) : (
        <Banner icon="cloud-offline-outline" message={t('downloads.failures.offline')} />
      )}
      <DownloadControl
        downloadId={downloadId}
        name={item.title}
        onDownload={() => bundledSource.downloadItem(item)}
      />
    </>
  );
}

export function ItemSheet({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const subjectNames = item.subjects.map((subject) => t(`discover.subjects.${subject}`)).join(' · ');
  return (
    <Sheet
      title={t('discover.freeBook')}
      onClose={onClose}
      footer={<ItemAction item={item} onClose={onClose} />}
    >
      <View className="flex-row gap-4">
        <ItemCover item={item} width={112} />
        <View className="flex-1 gap-1.5">
          <Text variant="sheet-title" maxFontSizeMultiplier={1.5}>
            {item.title}
          </Text>
          <Text color="secondary" maxFontSizeMultiplier={1.5}>
            {item.author}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <FormatBadge format={item.format} />
            <Text variant="label" color="secondary">
              {formatLanguage(item.language)}
            </Text>
          </View>
          <Text variant="caption" color="secondary">
            {subjectNames}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="secondary">
        {t('discover.copyright')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        icon="open-outline"
        label={t('discover.openPage', { publisher: item.publisher })}
        onPress={() => Linking.openURL(item.pageUrl).catch(showErrorToast)}
      />
    </Sheet>
  );
}
