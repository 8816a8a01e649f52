import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverCaption } from '@/components/CoverCaption';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { useDownloads } from '@/services/downloads';

import { useAddedBook } from '../services/addedBooks';
import { getDownloadId, type CatalogueItem } from '../services/catalogue';
import { ItemCover } from './ItemCover';

function useStatusBadge(item: CatalogueItem) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const download = useDownloads((downloads) => downloads[getDownloadId(item)]);
  const book = useAddedBook(item.id);
  if (book) return { icon: 'checkmark-circle', color: 'success', label: t('discover.added') } as const;
  if (!download) return null;
  if (download.status === 'failed') {
    return { icon: 'alert-circle', color: 'error', label: t('discover.failed') } as const;
  }
  const label = formatPercent(download.status === 'downloading' ? download.fraction : 1);
  return { icon: 'arrow-down-circle', color: 'primary', label } as const;
}

interface ItemCardProps {
  item: CatalogueItem;
  width: number;
  onPress(item: CatalogueItem): void;
}

export function ItemCard({ item, width, onPress }: ItemCardProps) {
  const badge = useStatusBadge(item);
  return (
    <Touchable
      testID="catalogue-item"
      aria-label={[item.title, item.author, badge?.label].filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      className="mx-1.5 gap-2 self-center pb-2 pt-1"
      style={{ width }}
    >
      <View>
        <ItemCover item={item} width={width} />
        {badge && (
          <View className="absolute -bottom-1.5 right-1 flex-row items-center gap-1 rounded-full border border-divider bg-surface py-0.5 pl-1 pr-2">
            <Icon name={badge.icon} size={16} color={badge.color} />
            <Text variant="tab" color={badge.color} maxFontSizeMultiplier={1.3}>
              {badge.label}
            </Text>
          </View>
        )}
      </View>
      <CoverCaption title={item.title} author={item.author} />
    </Touchable>
  );
}
