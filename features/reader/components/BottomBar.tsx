import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextPosition } from '@/books/text/types';
import { layerStyles } from '@/components/layerStyles';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useReaderSession } from '@/services/reading/session';

import { BarItems } from './Contributions';
import { ReturnChip, useReturnPosition } from './ReturnChip';
import { Scrubber, ScrubberPreview } from './Scrubber';

export function BottomBar() {
  const { left, right } = useSafeAreaInsets();
  const session = useReaderSession((state) => state.session);
  const returnPosition = useReturnPosition();
  const [previewPosition, setPreviewPosition] = useState<TextPosition | null>(null);
  // A screen reader needs the position line, to turn pages and to hide the bars.
  const bottomClass = useIsScreenReaderEnabled() ? 'bottom-11' : 'bottom-0';
  if (!session?.manifest || !session.position) return null;
  const { manifest, position } = session;
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <View className={`absolute inset-x-0 ${bottomClass}`} style={layerStyles.boxNone}>
      <View className="mx-3 mb-1 items-start" style={[layerStyles.boxNone, sideInsets]}>
        {previewPosition && <ScrubberPreview manifest={manifest} position={previewPosition} />}
        {!previewPosition && returnPosition && <ReturnChip position={returnPosition} />}
      </View>
      <View className="border-t border-divider bg-surface" style={sideInsets}>
        <Scrubber manifest={manifest} position={position} onPreview={setPreviewPosition} />
        <View className="flex-row px-2">
          <BarItems extensionPoint="readerToolbarItems" />
        </View>
      </View>
    </View>
  );
}
