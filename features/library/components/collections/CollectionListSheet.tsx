import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { COLLECTION_KINDS, type Collection, type CollectionKind } from '@/services/library/collections';

import { useSortedCollections } from '../../hooks/useSortedCollections';
import { CollectionNameDialog } from './CollectionNameDialog';

interface CollectionListSheetProps {
  title: string;
  renderRow(collection: Collection): ReactNode;
  onCreated?(collectionId: string): void;
  onClose(): void;
}

/** Lists the collections or the categories, with a button that creates one. */
export function CollectionListSheet({ title, renderRow, onCreated, onClose }: CollectionListSheetProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CollectionKind>('collection');
  const [isCreating, setIsCreating] = useState(false);
  const collections = useSortedCollections().filter((collection) => collection.kind === kind);
  return (
    <>
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            icon="add"
            label={t(`library.collections.${kind}.create`)}
            onPress={() => setIsCreating(true)}
          />
        }
      >
        <SegmentedControl
          label={t('library.collections.title')}
          options={COLLECTION_KINDS.map((value) => ({ value, label: t(`library.collections.${value}.tab`) }))}
          value={kind}
          onChange={setKind}
        />
        <View className="min-h-36 gap-1">
          {collections.map((collection) => (
            <Fragment key={collection.id}>{renderRow(collection)}</Fragment>
          ))}
          {collections.length === 0 && (
            <Text color="secondary" className="m-auto px-4 text-center">
              {t(`library.collections.${kind}.empty`)}
            </Text>
          )}
        </View>
      </Sheet>
      {isCreating && (
        <CollectionNameDialog
          draft={{ kind, name: '' }}
          onSaved={onCreated}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
