import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useReaderSession } from '@/services/reading/session';

import { usePositionLabels } from '../hooks/usePositionLabels';
import { BarItems } from './Contributions';

export function BottomBar() {
  const { left, right } = useSafeAreaInsets();
  const progress = useReaderSession(({ session }) => session?.progress ?? 0);
  const labels = usePositionLabels();
  return (
    <View
      className="absolute inset-x-0 bottom-0 border-t border-divider bg-surface"
      style={{ paddingLeft: left, paddingRight: right }}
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
        <BarItems extensionPoint="readerToolbarItems" />
      </View>
    </View>
  );
}
