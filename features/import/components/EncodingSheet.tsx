import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SCRIPTS_BY_ENCODING, type TextEncoding } from '@/books/formats/txt/encodings';
import { Button } from '@/components/Button';
import { CheckMark } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/services/library/books';
import { showErrorToast, showToast } from '@/services/toasts';

import { changeTextEncoding, loadEncodingOptions, type EncodingOptions } from '../services/textEncoding';

interface EncodingRowProps {
  encoding: TextEncoding;
  text: string;
  isSelected: boolean;
  onPress(): void;
}

function EncodingRow({ encoding, text, isSelected, onPress }: EncodingRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-input px-3 py-2 ${isSelected ? 'bg-primary-container' : ''}`}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="secondary">
          {t('import.encoding.option', {
            script: t(`import.encoding.scripts.${SCRIPTS_BY_ENCODING[encoding]}`),
            name: encoding.toUpperCase(),
          })}
        </Text>
        <Text numberOfLines={2}>{text}</Text>
      </View>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

export function EncodingSheet({ book, onClose }: { book: Book; onClose(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [options, setOptions] = useState<EncodingOptions | null>(null);
  const [pickedEncoding, setPickedEncoding] = useState<TextEncoding | null>(null);
  const [isConverting, setIsConverting] = useState(false);

  const loadOptions = useEffectEvent(() =>
    loadEncodingOptions(book).then(setOptions, (error: unknown) => {
      showErrorToast(error);
      onClose();
    }),
  );
  useEffect(() => void loadOptions(), []);

  function applyEncoding(): void {
    if (!pickedEncoding) return;
    setIsConverting(true);
    changeTextEncoding(book, pickedEncoding)
      .then(() => {
        showToast({ message: t('import.encoding.changed') });
        onClose();
      }, showErrorToast)
      .finally(() => setIsConverting(false));
  }

  return (
    <Sheet
      title={t('import.encoding.title')}
      // The sheet stays open during the conversion, so that the book cannot be opened while it is replaced.
      onClose={() => !isConverting && onClose()}
      footer={
        <Button
          label={t(isConverting ? 'import.status.converting' : 'import.encoding.apply')}
          disabled={isConverting || !pickedEncoding || pickedEncoding === options?.currentEncoding}
          onPress={applyEncoding}
        />
      }
    >
      <Text variant="label" color="secondary">
        {t('import.encoding.instruction')}
      </Text>
      {options ? (
        <View role="radiogroup" aria-label={t('import.encoding.title')}>
          {options.previews.map((preview) => (
            <EncodingRow
              key={preview.encoding}
              {...preview}
              isSelected={preview.encoding === (pickedEncoding ?? options.currentEncoding)}
              onPress={() => setPickedEncoding(preview.encoding)}
            />
          ))}
        </View>
      ) : (
        <ActivityIndicator aria-label={t('import.encoding.title')} color={colors.primary} className="py-8" />
      )}
    </Sheet>
  );
}
