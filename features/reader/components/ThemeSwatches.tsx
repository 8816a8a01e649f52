import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { CheckMark } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fontFamilies, readingThemes, type ReadingThemeName } from '@/constants/tokens';

const THEME_NAMES = Object.keys(readingThemes) as ReadingThemeName[];

export function ThemeSwatches({
  value,
  onChange,
}: {
  value: ReadingThemeName;
  onChange(value: ReadingThemeName): void;
}) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reader.theme')} className="flex-row gap-3 pt-1.5">
      {THEME_NAMES.map((name) => {
        const isSelected = name === value;
        const label = t(`common.themes.${name}`);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            className="flex-1 gap-1.5"
          >
            <View
              className={`h-14 items-center justify-center rounded-row ${isSelected ? 'border-2 border-primary' : 'border border-outline'}`}
              style={{ backgroundColor: readingThemes[name].page }}
            >
              <NativeText
                allowFontScaling={false}
                style={{ color: readingThemes[name].text, fontFamily: fontFamilies.serif, fontSize: 20 }}
              >
                {t('reader.themeSample')}
              </NativeText>
              <View className="absolute -right-2 -top-2">{isSelected && <CheckMark isChecked />}</View>
            </View>
            <Text
              maxFontSizeMultiplier={1.4}
              variant="caption"
              color={isSelected ? 'primary' : 'secondary'}
              className="text-center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
