import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/books/search/matching';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { AnnotationFilter } from '../services/annotationList';
import type { AnnotationColor } from '../services/annotationRows';
import { ColorSwatches } from './ColorSwatches';

const FILTER_TYPES = ['all', 'highlight', 'note', 'bookmark'] as const;

interface AnnotationFiltersProps {
  filter: AnnotationFilter;
  onChange(filter: AnnotationFilter): void;
  onExport(): void;
}

export function AnnotationFilters({ filter, onChange, onExport }: AnnotationFiltersProps) {
  const { t } = useTranslation();
  const { colors } = filter;

  function toggleColor(color: AnnotationColor): void {
    const newColors = colors.includes(color) ? colors.filter((other) => other !== color) : [...colors, color];
    onChange({ ...filter, colors: newColors });
  }

  return (
    <View className="gap-2 px-4 pt-1">
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <SearchField
            label={t('annotations.search')}
            value={filter.query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={(query) => onChange({ ...filter, query })}
          />
        </View>
        <IconButton icon="share-outline" color="primary" label={t('annotations.export')} onPress={onExport} />
      </View>
      <SegmentedControl
        label={t('annotations.typeFilter')}
        options={FILTER_TYPES.map((type) => ({ value: type, label: t(`annotations.filters.${type}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type, colors: type === 'bookmark' ? [] : colors })}
      />
      {filter.type !== 'bookmark' && (
        <ColorSwatches
          role="checkbox"
          label={t('annotations.colorFilter')}
          selectedColors={colors}
          onPress={toggleColor}
        />
      )}
    </View>
  );
}
