import { useEffect } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getAdapter } from '@/services/device';

/** Keeps the screen on, because a suspended app loses its connections. */
export function TransferProgress({ label, fraction }: { label: string; fraction: number }) {
  const { formatPercent } = useFormatters();
  useEffect(() => getAdapter('wakeLock').acquireLock('nearby'), []);
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-2">
        <Text variant="tile" className="shrink">
          {label}
        </Text>
        <Text variant="tile" color="primary">
          {formatPercent(fraction)}
        </Text>
      </View>
      <ProgressBar value={fraction} accessibilityLabel={label} />
    </View>
  );
}
