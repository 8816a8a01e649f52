import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/OptionRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';

import { getDefaultSortOrder, SORT_FIELDS } from '../services/sortBooks';
import { updateLibraryView, useLibraryView } from '../store';

export function SortSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const sortOrder = useLibraryView((state) => state.sortOrder);
  return (
    <Sheet title={t('library.sort.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('library.sort.title')}>
        {SORT_FIELDS.map((field) => (
          <OptionRow
            key={field}
            label={t(`library.sort.fields.${field}`)}
            isSelected={field === sortOrder.field}
            onPress={() => updateLibraryView({ sortOrder: getDefaultSortOrder(field) })}
          />
        ))}
      </View>
      <SegmentedControl
        label={t('library.sort.direction')}
        options={[
          { value: 'ascending', label: t('library.sort.ascending') },
          { value: 'descending', label: t('library.sort.descending') },
        ]}
        value={sortOrder.direction}
        onChange={(direction) => updateLibraryView({ sortOrder: { ...sortOrder, direction } })}
      />
    </Sheet>
  );
}
