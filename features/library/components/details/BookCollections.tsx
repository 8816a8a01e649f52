import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

import { COLLECTION_ICONS, useSortedCollections } from '../../hooks/useSortedCollections';
import { AssignCollectionsSheet } from '../collections/AssignCollectionsSheet';

export function BookCollections({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const collections = useSortedCollections().filter(({ bookIds }) => bookIds.has(bookId));
  const [isAssigning, setIsAssigning] = useState(false);
  const openSheet = () => setIsAssigning(true);
  return (
    <View>
      <Text role="heading" variant="label" color="secondary">
        {t('library.collections.title')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {collections.map(({ id, name, kind }) => (
          <Chip key={id} icon={COLLECTION_ICONS[kind]} label={name} onPress={openSheet} />
        ))}
        <Chip icon="add" label={t('library.collections.assign')} onPress={openSheet} />
      </View>
      {isAssigning && <AssignCollectionsSheet bookIds={[bookId]} onClose={() => setIsAssigning(false)} />}
    </View>
  );
}
