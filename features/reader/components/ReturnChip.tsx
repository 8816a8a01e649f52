import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageLabel } from '@/books/pageLabels';
import type { TextPosition } from '@/books/text/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useReaderSession } from '@/services/reading/session';
import { clearReturnPosition, getReturnPosition, revealPosition } from '@/services/reading/surface';

export function useReturnPosition(): TextPosition | null {
  return useReaderSession(({ session }) => session && getReturnPosition(session));
}

function returnToPosition(position: TextPosition): void {
  clearReturnPosition();
  void revealPosition(position);
}

export function ReturnChip({ position }: { position: TextPosition }) {
  const { t } = useTranslation();
  const manifest = useReaderSession(({ session }) => session?.manifest);
  if (!manifest) return null;
  return (
    <View className="h-11 shrink flex-row">
      <View className="absolute inset-x-0 inset-y-1 rounded-full border border-outline bg-surface" />
      <Touchable
        onPress={() => returnToPosition(position)}
        className="shrink flex-row items-center gap-1.5 pl-3"
      >
        <Icon name="arrow-undo-outline" size={14} color="primary" />
        <Text
          variant="label"
          color="primary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {t('readerControls.backToPage', { label: getPageLabel(manifest, position) })}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('readerControls.stayHere')}
        onPress={clearReturnPosition}
        className="w-11 items-center justify-center"
      >
        <Icon name="close" size={18} color="tertiary" />
      </Touchable>
    </View>
  );
}
