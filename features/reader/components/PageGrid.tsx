import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPageCount, getPagePosition, type BookManifest } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import type { TextPosition } from '@/books/text/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { Book } from '@/services/library/books';
import { logError } from '@/utils/logging';

import { loadPageThumbnail } from '../services/pageThumbnails';

interface PageGridProps {
  book: Book;
  manifest: BookManifest;
  currentPageIndex: number;
  onSelect(position: TextPosition): void;
}

/** Shows an icon until the thumbnail is rendered, and for a page that cannot be rendered. */
function PageThumbnail({ book, pageIndex }: { book: Book; pageIndex: number }) {
  const [thumbnail, setThumbnail] = useState<{ pageIndex: number; uri: string } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    loadPageThumbnail(book, pageIndex, controller.signal).then(
      (uri) => {
        if (uri && !controller.signal.aborted) setThumbnail({ pageIndex, uri });
      },
      (error: unknown) => logError(`loadPageThumbnail(${book.id}, ${pageIndex})`, error),
    );
    return () => controller.abort();
  }, [book, pageIndex]);

  // The list recycles this component, so its state may belong to another page.
  if (thumbnail?.pageIndex !== pageIndex) return <Icon name="document-outline" color="tertiary" />;
  return (
    <Image
      testID="page-thumbnail"
      source={thumbnail.uri}
      contentFit="contain"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PageGrid({ book, manifest, currentPageIndex, onSelect }: PageGridProps) {
  const { t } = useTranslation();
  const columnCount = useIsCompactHeight() ? 5 : 3;

  function renderPage(pageIndex: number) {
    const position = getPagePosition(manifest, pageIndex);
    const label = getPageLabel(manifest, position);
    const isCurrent = pageIndex === currentPageIndex;
    return (
      <Touchable
        aria-label={t('readerControls.pageName', { label })}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => onSelect(position)}
        className="gap-1 p-1.5"
      >
        <View
          className={`aspect-[3/4] items-center justify-center overflow-hidden rounded-cover bg-surface-variant ${isCurrent ? 'border-2 border-primary' : 'border border-divider'}`}
        >
          <PageThumbnail book={book} pageIndex={pageIndex} />
        </View>
        <Text
          variant="label"
          color={isCurrent ? 'primary' : 'tertiary'}
          numberOfLines={1}
          className="text-center"
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlashList
      key={columnCount}
      data={Array.from({ length: getPageCount(manifest) }, (_, pageIndex) => pageIndex)}
      numColumns={columnCount}
      initialScrollIndex={currentPageIndex - (currentPageIndex % columnCount)}
      contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: 16 }}
      renderItem={({ item }) => renderPage(item)}
    />
  );
}
