import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { coverGradients } from '@/constants/tokens';

import type { CatalogueItem } from '../services/catalogue';
import { ItemCover } from './ItemCover';

/** In drawing order, so that the first item is in front. */
const COVER_POSITIONS = [
  { itemIndex: 1, side: -1, gradient: coverGradients.teal },
  { itemIndex: 2, side: 1, gradient: coverGradients.orange },
  { itemIndex: 0, side: 0, gradient: coverGradients.slate },
];

export function FeaturedTile({ items, onPress }: { items: readonly CatalogueItem[]; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Tile
      gradient="violet"
      accessibilityLabel={t('discover.featuredTitle')}
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-center gap-x-6 gap-y-3 p-4"
    >
      <View className="h-[162px] w-[300px] items-center">
        {COVER_POSITIONS.map(({ itemIndex, side, gradient }) => {
          const item = items[itemIndex];
          const transform = [
            { translateX: side * 96 },
            { translateY: Math.abs(side) * 15 },
            { rotate: `${side * 9}deg` },
          ];
          return (
            <View key={side} className="absolute" style={{ transform }}>
              {item && <ItemCover item={item} gradient={gradient} width={side === 0 ? 106 : 92} />}
            </View>
          );
        })}
      </View>
      <View className="shrink grow basis-56 flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="screen-title" color="white">
            {t('discover.featuredTitle')}
          </Text>
          <Text variant="label" color="white">
            {t('discover.featuredDescription')}
          </Text>
        </View>
        <Icon name="arrow-forward" color="white" />
      </View>
    </Tile>
  );
}
