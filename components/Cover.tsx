import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { coverGradients, fontFamilies, shadows, type Gradient } from '@/constants/tokens';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { getItemAt, sumBy } from '@/utils/arrays';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';

export const COVER_ASPECT_RATIO = 2 / 3;
/** Below this width a title would be illegible, so a generated cover shows only an initial. */
const MIN_TITLE_WIDTH = 80;
const MIN_FONT_SIZE = 8;
/** The margins, frame and padding on both sides of the title. */
const TITLE_INSETS = 24;
const LETTER_WIDTH_EM = 0.62;
/** Spaces, hyphens and CJK characters. */
const LINE_BREAK_OPPORTUNITY = /[\s\u2e80-\ud7af-]/;
const SPINE_STYLE = {
  backgroundImage:
    'linear-gradient(to right, rgba(0, 0, 0, 0.22), rgba(255, 255, 255, 0.12), rgba(0, 0, 0, 0))',
};

interface CoverProps {
  title: string;
  author: string;
  imageUri: string | null;
  width: number;
  /** Defaults to a gradient derived from `title`. */
  gradient?: Gradient;
  /** Drawn above the title of a generated cover. */
  emblem?: IconName;
}

function selectGradient(title: string): Gradient {
  const gradients = Object.values(coverGradients);
  return getItemAt(gradients, sumBy([...title], (character) => character.charCodeAt(0)) % gradients.length);
}

/** Shrinks the title until its longest word fits on one line. */
function getTitleFontSize(title: string, width: number): number {
  const maxWordLength = Math.max(...title.split(LINE_BREAK_OPPORTUNITY).map((word) => word.length));
  const fittingSize = (width - TITLE_INSETS) / (maxWordLength * LETTER_WIDTH_EM);
  return Math.min(Math.max(width * 0.115, 11), Math.max(fittingSize, MIN_FONT_SIZE));
}

function CoverLettering({ title, author, width, emblem }: CoverProps) {
  const showsTitle = width >= MIN_TITLE_WIDTH;
  const fontSize = showsTitle ? getTitleFontSize(title, width) : width * 0.45;
  return (
    <View className="m-1.5 flex-1 items-center justify-center gap-2 rounded-corner border border-white/30 px-1">
      {emblem && showsTitle && <Icon name={emblem} size={Math.round(width * 0.2)} color="white" />}
      <NativeText
        allowFontScaling={false}
        numberOfLines={emblem ? 4 : 5}
        className="max-w-full text-center text-white"
        style={{ fontFamily: fontFamilies.serif, fontSize, lineHeight: fontSize * 1.35 }}
      >
        {showsTitle ? title : [...title][0]}
      </NativeText>
      {showsTitle && author !== '' && (
        <NativeText allowFontScaling={false} numberOfLines={2} className="text-center text-tab text-white">
          {author}
        </NativeText>
      )}
    </View>
  );
}

/** Shows `imageUri`, or a generated cover when it is null or fails to load. Hidden from screen readers. */
export function Cover(props: CoverProps) {
  const { title, imageUri, width, gradient } = props;
  const { isDark } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = imageUri && imageUri !== failedUri;
  // A GradientFill would add native views to every cell of a grid.
  const backgroundImage = hasImage
    ? undefined
    : `linear-gradient(to bottom right, ${(gradient ?? selectGradient(title)).join(', ')})`;
  return (
    <View
      aria-hidden
      className={`overflow-hidden rounded-cover border-divider bg-surface-variant ${isDark ? 'border' : ''}`}
      style={{ width, height: width / COVER_ASPECT_RATIO, boxShadow: shadows.cover, backgroundImage }}
    >
      {hasImage ? (
        <Image
          source={imageUri}
          recyclingKey={imageUri}
          accessibilityLabel=""
          onError={() => setFailedUri(imageUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverLettering {...props} />
      )}
      <View className="absolute inset-y-0 left-0 w-[7%]" style={SPINE_STYLE} />
    </View>
  );
}

export function BookCover({ book, width }: { book: Book; width: number }) {
  const imageUri = book.thumbnailPath && getAdapter('files').getUri(book.thumbnailPath);
  return <Cover title={book.title} author={book.author} imageUri={imageUri} width={width} />;
}
