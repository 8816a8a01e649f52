import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { StepperSlider } from '@/components/Slider';
import { useFormatters } from '@/hooks/useFormatters';
import {
  FONT_SIZE_RANGE,
  saveReadingPrefs,
  useReadingPrefs,
  ZOOM_RANGE,
  type ReadingPrefs,
} from '@/services/reading/readingPrefs';
import { useReaderSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import { useReadingTheme } from '../hooks/useReadingTheme';
import { ThemeSwatches } from './ThemeSwatches';

function changePrefs(changes: Partial<ReadingPrefs>): void {
  saveReadingPrefs(changes).catch(showErrorToast);
}

export function AppearanceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { fontSize, zoom } = useReadingPrefs();
  const themeName = useReadingTheme().name;
  const manifest = useReaderSession(({ session }) => session?.manifest);
  const isReflowable =
    manifest?.format === 'epub' && manifest.sections.some(({ isFixedLayout }) => !isFixedLayout);
  return (
    <Sheet title={t('reader.appearance')} hasScrim={false} onClose={onClose}>
      <ThemeSwatches value={themeName} onChange={(theme) => changePrefs({ theme })} />
      {isReflowable ? (
        <StepperSlider
          label={t('reader.fontSize')}
          range={FONT_SIZE_RANGE}
          value={fontSize}
          valueLabel={String(fontSize)}
          onChange={(value) => changePrefs({ fontSize: value })}
        />
      ) : (
        <StepperSlider
          label={t('reader.zoom')}
          range={ZOOM_RANGE}
          value={zoom}
          valueLabel={formatPercent(zoom / 100)}
          onChange={(value) => changePrefs({ zoom: value })}
        />
      )}
    </Sheet>
  );
}
