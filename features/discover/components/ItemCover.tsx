import { useEffect, useState } from 'react';

import { Cover } from '@/components/Cover';
import type { Gradient } from '@/constants/tokens';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getItemAt } from '@/utils/arrays';
import { logError } from '@/utils/logging';

import type { CatalogueItem } from '../services/catalogue';
import { loadCoverUri } from '../services/coverCache';
import { SUBJECT_ICONS } from './subjectIcons';

const SUBTITLE_PATTERN = /[:;] .*/;

function useCoverUri(item: CatalogueItem): string | null {
  const isOnline = useIsOnline();
  // A list recycles the component, so the state records the item that it belongs to.
  const [cover, setCover] = useState<{ item: CatalogueItem; uri: string | null }>();
  useEffect(() => {
    const controller = new AbortController();
    loadCoverUri(item, controller.signal).then(
      (uri) => uri && !controller.signal.aborted && setCover({ item, uri }),
      (error: unknown) => logError('loadCoverUri', error),
    );
    return () => controller.abort();
  }, [item, isOnline]);
  return cover?.item === item ? cover.uri : null;
}

/** Shows a generated cover until the item's own is in the cache. */
export function ItemCover({
  item,
  ...coverProps
}: {
  item: CatalogueItem;
  width: number;
  gradient?: Gradient;
}) {
  return (
    <Cover
      {...coverProps}
      title={item.title.replace(SUBTITLE_PATTERN, '')}
      author={item.author}
      emblem={SUBJECT_ICONS[getItemAt(item.subjects, 0)]}
      imageUri={useCoverUri(item)}
    />
  );
}
