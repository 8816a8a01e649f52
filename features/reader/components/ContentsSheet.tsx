import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { getPageIndex, type BookManifest, type TocEntry } from '@/books/manifest';
import { findTocIndex } from '@/books/toc';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useReaderSession } from '@/services/reading/session';
import { goToPosition } from '@/services/reading/surface';

import { updateReaderState } from '../store';

const INDENT_WIDTH = 16;
const MAX_INDENT_DEPTH = 4;
/** The number of earlier entries that stay visible above the current one. */
const LEADING_ROW_COUNT = 3;

interface ContentsRowProps {
  manifest: BookManifest;
  entry: TocEntry;
  isCurrent: boolean;
}

function ContentsRow({ manifest, entry: { label, depth, position }, isCurrent }: ContentsRowProps) {
  function openEntry(): void {
    if (position) void goToPosition(position);
    updateReaderState({ areBarsVisible: false });
  }

  return (
    <Touchable
      disabled={!position}
      accessibilityState={{ selected: isCurrent }}
      onPress={openEntry}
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
          {getPageIndex(manifest, position) + 1}
        </Text>
      )}
    </Touchable>
  );
}

export function ContentsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const session = useReaderSession((state) => state.session);
  if (!session?.manifest || !session.position) return null;
  const { manifest } = session;
  const currentIndex = findTocIndex(manifest.toc, session.position);
  return (
    <Sheet title={t('reader.contents')} height="full" onClose={onClose}>
      {manifest.toc.length === 0 ? (
        <EmptyState
          illustration="list-outline"
          title={t('reader.noContentsTitle')}
          message={t('reader.noContentsMessage')}
        />
      ) : (
        <FlashList
          data={manifest.toc}
          initialScrollIndex={Math.max(currentIndex - LEADING_ROW_COUNT, 0)}
          contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 16 }}
          renderItem={({ item, index }) => (
            <ContentsRow manifest={manifest} entry={item} isCurrent={index === currentIndex} />
          )}
        />
      )}
    </Sheet>
  );
}
