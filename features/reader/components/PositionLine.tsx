import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { usePositionLabels } from '../hooks/usePositionLabels';
import { toggleBars } from '../store';

/** Has a fixed height, so that the page is not laid out again when the labels appear. */
export function PositionLine() {
  const { t } = useTranslation();
  const labels = usePositionLabels();
  return (
    <Touchable
      aria-label={t('reader.toggleBars')}
      disabled={!labels}
      onPress={toggleBars}
      className="h-11 flex-row items-center gap-4 px-[22px]"
    >
      {labels && (
        <>
          <Text variant="caption" color="tertiary" numberOfLines={1} className="flex-1">
            {labels.chapter}
          </Text>
          <Text testID="reader-position" variant="caption" color="tertiary" maxFontSizeMultiplier={1.5}>
            {`${labels.page} · ${labels.percent}`}
          </Text>
        </>
      )}
    </Touchable>
  );
}
