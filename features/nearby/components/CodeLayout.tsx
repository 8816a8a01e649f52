import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

/** Shows `figure`, a QR code or a viewfinder, above `children`, or beside them in a short window. */
export function CodeLayout({ figure, children }: { figure: ReactNode; children: ReactNode }) {
  const isCompactHeight = useIsCompactHeight();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
      <View className={`grow items-center justify-center gap-6 p-4 ${isCompactHeight ? 'flex-row' : ''}`}>
        {figure}
        <View className="w-full max-w-sm shrink gap-3">{children}</View>
      </View>
    </ScrollView>
  );
}
