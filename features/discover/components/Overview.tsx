import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenList } from '@/components/collapsingHeader/ScreenList';
import { STICKY_ROW_HEIGHT } from '@/components/collapsingHeader/StickyRow';
import { Text } from '@/components/Text';
import { useCoverGrid } from '@/hooks/useCoverGrid';

import type { CatalogueItem, Subject } from '../services/catalogue';
import { createOverview, type SubjectSection } from '../services/filterItems';
import { FeaturedTile } from './FeaturedTile';
import { GuideTile } from './GuideTile';
import { ItemCard } from './ItemCard';
import { DRAW_DISTANCE } from './ItemGrid';

/** Narrower than in the grid, so that a partly visible cover shows that the row scrolls. */
const ROW_COVER_SCALE = 0.92;

interface OverviewActions {
  onSelectItem(item: CatalogueItem): void;
  onSelectSubject(subject: Subject): void;
}

function SubjectRow({ subject, items, onSelectItem, onSelectSubject }: SubjectSection & OverviewActions) {
  const { t } = useTranslation();
  const { coverWidth, listPadding } = useCoverGrid();
  const name = t(`discover.subjects.${subject}`);
  const width = Math.round(coverWidth * ROW_COVER_SCALE);
  return (
    <View>
      <View className="flex-row items-center pl-4">
        <Text role="heading" variant="sheet-title" className="flex-1">
          {name}
        </Text>
        <Button
          isCompact
          variant="text"
          label={t('discover.seeAll')}
          accessibilityLabel={t('discover.seeAllOf', { name })}
          onPress={() => onSelectSubject(subject)}
        />
      </View>
      <FlashList
        // A recycled row would keep the scroll offset of another subject.
        key={subject}
        horizontal
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemCard item={item} width={width} onPress={onSelectItem} />}
        contentContainerStyle={{ paddingHorizontal: listPadding }}
      />
    </View>
  );
}

export function Overview({ items, ...actions }: { items: readonly CatalogueItem[] } & OverviewActions) {
  const { t } = useTranslation();
  const { featuredItems, sections } = createOverview(items);
  return (
    <ScreenList
      drawDistance={DRAW_DISTANCE}
      data={sections}
      keyExtractor={({ subject }) => subject}
      renderItem={({ item }) => <SubjectRow {...item} {...actions} />}
      ListHeaderComponent={
        <View className="gap-2.5 px-4 pb-2" style={{ paddingTop: STICKY_ROW_HEIGHT }}>
          <GuideTile />
          <FeaturedTile items={featuredItems} onPress={() => actions.onSelectSubject('classics')} />
        </View>
      }
      ListFooterComponent={
        <View className="gap-1 px-6 pb-6 pt-3">
          <Text variant="label" color="secondary" className="text-center">
            {t('discover.credits')}
          </Text>
          <Text variant="caption" color="secondary" className="text-center">
            {t('discover.copyright')}
          </Text>
        </View>
      }
    />
  );
}
