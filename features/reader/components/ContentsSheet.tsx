import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BookManifest, TocEntry } from '@/books/manifest';
import { getPageLabel } from '@/books/pageLabels';
import type { TextPosition } from '@/books/text/types';
import { findTocIndex } from '@/books/toc';
import { EmptyState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useReaderSession } from '@/services/reading/session';
import { goToPosition } from '@/services/reading/surface';

import { closePanel } from '../services/panels';
import { hideBars } from '../store';
import { PageGrid } from './PageGrid';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;
/** The number of earlier entries that stay visible above the current one. */
const LEADING_ROW_COUNT = 3;

type ContentsView = 'chapters' | 'pages';

interface ContentsRowProps {
  manifest: BookManifest;
  entry: TocEntry;
  isCurrent: boolean;
}

function openPosition(position: TextPosition): void {
  void goToPosition(position);
  closePanel();
  hideBars();
}

function ContentsRow({ manifest, entry: { label, depth, position }, isCurrent }: ContentsRowProps) {
  return (
    <Touchable
      disabled={!position}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => position && openPosition(position)}
      className={`min-h-12 flex-row items-center gap-3 rounded-input py-2 pr-3 ${isCurrent ? 'bg-primary-container' : ''}`}
      style={{ paddingLeft: 12 + Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
    >
      <Text
        variant={isCurrent ? 'button' : 'body'}
        color={isCurrent ? 'primary' : 'foreground'}
        numberOfLines={3}
        className="flex-1"
      >
        {label}
      </Text>
      {position && (
        <Text variant="label" color={isCurrent ? 'primary' : 'tertiary'}>
          {getPageLabel(manifest, position)}
        </Text>
      )}
    </Touchable>
  );
}

function TocList({ manifest, position }: { manifest: BookManifest; position: TextPosition }) {
  const { t } = useTranslation();
  if (manifest.toc.length === 0) {
    return (
      <EmptyState
        illustration="list-outline"
        title={t('reader.noContentsTitle')}
        message={t('reader.noContentsMessage')}
      />
    );
  }
  const currentIndex = findTocIndex(manifest.toc, position);
  return (
    <FlashList
      data={manifest.toc}
      initialScrollIndex={Math.max(currentIndex - LEADING_ROW_COUNT, 0)}
      contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 16 }}
      renderItem={({ item, index }) => (
        <ContentsRow manifest={manifest} entry={item} isCurrent={index === currentIndex} />
      )}
    />
  );
}

export function ContentsSheet({ initialView, onClose }: { initialView?: ContentsView; onClose(): void }) {
  const { t } = useTranslation();
  const session = useReaderSession((state) => state.session);
  const [selectedView, setSelectedView] = useState(initialView);
  if (!session?.manifest || !session.position) return null;
  const { book, manifest, position } = session;
  const isPdf = manifest.format === 'pdf';
  const view = selectedView ?? (isPdf && manifest.toc.length === 0 ? 'pages' : 'chapters');
  return (
    <Sheet title={t('reader.contents')} height="full" onClose={onClose}>
      {isPdf && (
        <View className="px-5 pb-2">
          <SegmentedControl
            label={t('reader.contents')}
            options={[
              { value: 'chapters', label: t('readerControls.chapters') },
              { value: 'pages', label: t('readerControls.pages') },
            ]}
            value={view}
            onChange={setSelectedView}
          />
        </View>
      )}
      {view === 'pages' ? (
        <PageGrid
          book={book}
          manifest={manifest}
          currentPageIndex={position.sectionIndex}
          onSelect={openPosition}
        />
      ) : (
        <TocList manifest={manifest} position={position} />
      )}
    </Sheet>
  );
}
