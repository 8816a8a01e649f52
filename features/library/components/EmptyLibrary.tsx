import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Cover } from '@/components/Cover';
import { EmptyState } from '@/components/EmptyState';
import { tileGradients } from '@/constants/tokens';
import { pickAndImportFiles } from '@/features/import';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { openTab } from '@/services/navigation';

const ILLUSTRATION_COVERS = [
  { gradient: tileGradients.teal, side: -1 },
  { gradient: tileGradients.orange, side: 1 },
  { gradient: tileGradients.violet, side: 0 },
];

function CoverIllustration() {
  const { t } = useTranslation();
  if (useIsCompactHeight()) return null;
  return (
    <View className="mb-6 h-44 w-64 items-center justify-center">
      {ILLUSTRATION_COVERS.map(({ gradient, side }) => (
        <View
          key={side}
          className="absolute"
          style={{
            transform: [
              { translateX: side * 64 },
              { translateY: Math.abs(side) * 10 },
              { rotate: `${side * 12}deg` },
            ],
          }}
        >
          <Cover
            title={side === 0 ? t('library.emptyCoverTitle') : ''}
            author=""
            imageUri={null}
            gradient={gradient}
            width={side === 0 ? 112 : 96}
          />
        </View>
      ))}
    </View>
  );
}

export function EmptyLibrary() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<CoverIllustration />}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
    >
      <Button icon="add" label={t('import.action')} onPress={pickAndImportFiles} />
      <Button
        variant="secondary"
        icon="compass-outline"
        label={t('library.discover')}
        onPress={() => openTab('Discover')}
      />
    </EmptyState>
  );
}
