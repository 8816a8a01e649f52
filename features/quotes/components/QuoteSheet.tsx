import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { CapturableView } from '@/services/device/viewCapture';
import type { SelectedPassage } from '@/services/reading/selection';
import { showErrorToast } from '@/services/toasts';

import { CARD_BACKGROUNDS, type BackgroundName } from '../services/backgrounds';
import { saveCard, shareCard } from '../services/exportCard';
import { CARD_SIZE, createInitialFit, refineFit } from '../services/textFit';
import { closeQuoteSheet, useQuoteStore } from '../store';
import { BackgroundSwatches } from './BackgroundSwatches';
import { convertToPoints, QuoteCard } from './QuoteCard';

const PREVIEW_HEIGHT_FRACTION = 0.45;
const SHEET_PADDING = 42;
const OFFSCREEN_STYLE = { position: 'absolute', top: 0, left: -5000 } as const;

function QuoteSheet({ passage }: { passage: SelectedPassage }) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const isCompactHeight = useIsCompactHeight();
  const captureRef = useRef<CapturableView>(null);
  // The font has precomposed glyphs for the dotted letters of Igbo.
  const [fit, setFit] = useState(() =>
    createInitialFit((passage.translatedText ?? passage.text).normalize('NFC')),
  );
  const [backgroundName, setBackgroundName] = useState<BackgroundName>('sunset');
  const [isExporting, setIsExporting] = useState(false);

  const [width, height] = [convertToPoints(CARD_SIZE.width), convertToPoints(CARD_SIZE.height)];
  const scale = Math.min(
    (windowSize.width - SHEET_PADDING) / width,
    (windowSize.height * PREVIEW_HEIGHT_FRACTION) / height,
  );
  const cardProps = { book: passage.book, fit, background: CARD_BACKGROUNDS[backgroundName] };
  const isDisabled = isExporting || fit.height === null;

  async function runExport(exportCard: (view: CapturableView) => Promise<void>): Promise<void> {
    if (!captureRef.current) return;
    setIsExporting(true);
    await exportCard(captureRef.current).catch(showErrorToast);
    setIsExporting(false);
  }

  return (
    <Sheet
      title={t('quotes.title')}
      onClose={closeQuoteSheet}
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('common.save')}
            disabled={isDisabled}
            onPress={() => runExport(saveCard)}
            className="grow"
          />
          <Button
            icon="share-outline"
            label={t('quotes.share')}
            disabled={isDisabled}
            onPress={() => runExport(shareCard)}
            className="grow"
          />
        </View>
      }
    >
      {fit.isShortened && <Banner message={t('quotes.shortened')} />}
      <View className={`items-center justify-center gap-3 ${isCompactHeight ? 'flex-row' : ''}`}>
        <View
          testID="quote-preview"
          className="overflow-hidden rounded-row"
          style={{ width: width * scale, height: height * scale }}
        >
          <View style={{ width, height, transformOrigin: 'top left', transform: [{ scale }] }}>
            <QuoteCard {...cardProps} />
          </View>
        </View>
        <BackgroundSwatches selectedName={backgroundName} onSelect={setBackgroundName} />
        <View aria-hidden style={OFFSCREEN_STYLE}>
          <View ref={captureRef} collapsable={false}>
            <QuoteCard
              {...cardProps}
              onMeasure={(measuredHeight) => setFit(refineFit(fit, measuredHeight))}
            />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

export function QuoteOverlay() {
  const passage = useQuoteStore((state) => state.passage);
  useEffect(() => closeQuoteSheet, []);
  return passage && <QuoteSheet passage={passage} />;
}
