import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useReaderSession } from '@/services/reading/session';

import { usePositionLabels } from '../hooks/usePositionLabels';
import { AppearanceSheet } from './AppearanceSheet';
import { ContentsSheet } from './ContentsSheet';

export function BottomBar() {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const progress = useReaderSession(({ session }) => session?.progress ?? 0);
  const labels = usePositionLabels();
  const [openSheet, setOpenSheet] = useState<'contents' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <View
      className="absolute inset-x-0 bottom-0 border-t border-divider bg-surface"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="flex-row items-center gap-3 px-5 pt-3">
        <Text variant="caption" color="tertiary">
          {labels?.page}
        </Text>
        <View className="flex-1">
          <ProgressBar value={progress} />
        </View>
        <Text variant="caption" color="tertiary">
          {labels?.percent}
        </Text>
      </View>
      <View className="flex-row px-2">
        <ToolbarButton
          icon="list-outline"
          label={t('reader.contents')}
          onPress={() => setOpenSheet('contents')}
        />
        <ToolbarButton
          icon="text-outline"
          label={t('reader.appearance')}
          onPress={() => setOpenSheet('appearance')}
        />
      </View>
      {openSheet === 'contents' && <ContentsSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
    </View>
  );
}
