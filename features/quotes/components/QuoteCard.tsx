import { useTranslation } from 'react-i18next';
import { PixelRatio, Text, View, type TextProps } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { BookCover } from '@/components/Cover';
import { GradientFill } from '@/components/GradientFill';
import { fontFamilies } from '@/constants/tokens';
import type { Book } from '@/services/library/books';

import type { CardBackground } from '../services/backgrounds';
import { CARD_SIZE, getTextDirection, MAX_PASSAGE_HEIGHT, type TextFit } from '../services/textFit';

const MARGIN = 90;
const PASSAGE_TOP = 190;
const QUOTATION_MARK = '“';

/** The card is laid out with one device pixel per image pixel, so that the capture is not resampled. */
export function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

function CardText({ size, color, style, ...textProps }: TextProps & { size: number; color: string }) {
  const fontSize = convertToPoints(size);
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[{ color, fontSize, lineHeight: fontSize * 1.5 }, style]}
    />
  );
}

interface QuoteCardProps {
  book: Book;
  fit: TextFit;
  background: CardBackground;
  /** Receives the height of the passage in pixels. */
  onMeasure?(height: number): void;
}

export function QuoteCard({ book, fit, background, onMeasure }: QuoteCardProps) {
  const { t } = useTranslation();
  const color = background.textColor;
  const margin = convertToPoints(MARGIN);
  const direction = getTextDirection(fit.text);
  const passageTop = PASSAGE_TOP + (MAX_PASSAGE_HEIGHT - (fit.height ?? MAX_PASSAGE_HEIGHT)) / 2;
  return (
    <View
      className="overflow-hidden"
      style={{ width: convertToPoints(CARD_SIZE.width), height: convertToPoints(CARD_SIZE.height) }}
    >
      <GradientFill colors={background.colors} />
      <View className="absolute opacity-50" style={{ left: margin, top: convertToPoints(20) }}>
        <CardText size={190} color={color} style={{ fontFamily: fontFamilies.serif }}>
          {QUOTATION_MARK}
        </CardText>
      </View>
      <View
        className="absolute flex-row items-center"
        style={{ right: margin, top: convertToPoints(80), gap: convertToPoints(12) }}
      >
        <BrandMark size={convertToPoints(54)} color={color} />
        <CardText size={34} color={color} style={{ fontWeight: '700' }}>
          {t('common.appName')}
        </CardText>
      </View>
      {/* An absolute view has no height limit, so an overflow is measured instead of being clipped. */}
      <View
        key={`${fit.fontSize}:${fit.text.length}`}
        onLayout={({ nativeEvent }) => onMeasure?.(Math.round(nativeEvent.layout.height * PixelRatio.get()))}
        style={{
          position: 'absolute',
          top: 0,
          left: margin,
          right: margin,
          direction,
          opacity: fit.height === null ? 0 : 1,
          transform: [{ translateY: convertToPoints(Math.round(passageTop)) }],
        }}
      >
        <CardText
          size={fit.fontSize}
          color={color}
          style={{ fontFamily: fontFamilies.serif, writingDirection: direction }}
        >
          {fit.text}
        </CardText>
      </View>
      <View
        className="absolute flex-row items-center"
        style={{ left: margin, right: margin, bottom: margin, gap: convertToPoints(36) }}
      >
        {book.thumbnailPath && <BookCover book={book} width={convertToPoints(120)} />}
        <View className="flex-1 items-start">
          <CardText size={38} color={color} numberOfLines={3} style={{ fontWeight: '700', maxWidth: '100%' }}>
            {book.title}
          </CardText>
          {book.author !== '' && (
            <CardText size={34} color={color} numberOfLines={1}>
              {book.author}
            </CardText>
          )}
        </View>
      </View>
    </View>
  );
}
