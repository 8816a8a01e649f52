import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Touchable } from '@/components/Touchable';

import { CARD_BACKGROUNDS, type BackgroundName } from '../services/backgrounds';

const BACKGROUND_NAMES = Object.keys(CARD_BACKGROUNDS) as BackgroundName[];

interface BackgroundSwatchesProps {
  selectedName: BackgroundName;
  onSelect(name: BackgroundName): void;
}

export function BackgroundSwatches({ selectedName, onSelect }: BackgroundSwatchesProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('quotes.background')}
      className="shrink flex-row flex-wrap justify-center gap-1"
    >
      {BACKGROUND_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          aria-label={t(`quotes.backgrounds.${name}`)}
          onPress={() => onSelect(name)}
          className={`h-11 w-11 rounded-full border-2 p-[3px] ${name === selectedName ? 'border-primary' : 'border-transparent'}`}
        >
          <View className="flex-1 overflow-hidden rounded-full border border-outline">
            <GradientFill colors={CARD_BACKGROUNDS[name].colors} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
