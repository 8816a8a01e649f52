import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile, TileGroup } from '@/components/Tile';
import { showErrorToast } from '@/services/toasts';

import { openGuide } from '../services/guide';

export function GuideTile() {
  const { t } = useTranslation();
  const [isOpening, setIsOpening] = useState(false);
  const title = t('discover.guideTitle');

  function handlePress(): void {
    if (isOpening) return;
    setIsOpening(true);
    void openGuide()
      .catch(showErrorToast)
      .finally(() => setIsOpening(false));
  }

  return (
    <TileGroup>
      <Tile
        gradient="violet"
        accessibilityLabel={t('discover.readGuide')}
        onPress={handlePress}
        className="flex-1 flex-row items-center gap-4 p-4"
      >
        <Cover title={title} author={t('common.appName')} imageUri={null} width={92} />
        <View className="flex-1 gap-1.5">
          <Text variant="sheet-title" color="white">
            {title}
          </Text>
          <Text variant="label" color="white">
            {t('discover.guideDescription')}
          </Text>
          <View className="mt-1 flex-row items-center gap-1">
            <Text variant="tile" color="white">
              {t(isOpening ? 'reader.opening' : 'discover.readGuide')}
            </Text>
            <Icon name="arrow-forward" size={18} color="white" />
          </View>
        </View>
      </Tile>
    </TileGroup>
  );
}
