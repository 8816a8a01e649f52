import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tile } from '@/components/Tile';
import { showErrorToast } from '@/services/toasts';

import { useAddedBook } from '../services/addedBooks';
import { GUIDE_ITEM_ID, openGuide } from '../services/guide';

export function GuideTile() {
  const { t } = useTranslation();
  const [isOpening, setIsOpening] = useState(false);
  const isAdded = useAddedBook(GUIDE_ITEM_ID) !== undefined;

  function handlePress(): void {
    if (isOpening) return;
    setIsOpening(true);
    void openGuide()
      .catch(showErrorToast)
      .finally(() => setIsOpening(false));
  }

  if (isAdded) return null;
  return (
    <Tile
      gradient="teal"
      accessibilityLabel={t('discover.readGuide')}
      onPress={handlePress}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Icon name="map-outline" size={28} color="white" />
      <View className="flex-1">
        <Text variant="tile" color="white">
          {t('discover.guideTitle')}
        </Text>
        <Text variant="caption" color="white">
          {t(isOpening ? 'reader.opening' : 'discover.guideDescription')}
        </Text>
      </View>
      <Icon name="arrow-forward" color="white" />
    </Tile>
  );
}
