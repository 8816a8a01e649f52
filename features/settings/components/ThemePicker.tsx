import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { CheckMark } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import { createTheme, ThemedView } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { headerGradients, type ThemeName } from '@/constants/tokens';
import { saveSetting, useSettings } from '@/services/settings';
import { showErrorToast } from '@/services/toasts';

const THEME_OPTIONS = [null, 'light', 'dark', 'amoled'] as const;

function ThemePreview({ name }: { name: ThemeName }) {
  return (
    <ThemedView theme={createTheme(name)} className="flex-1 gap-1 bg-background p-1.5">
      <View className="h-3 overflow-hidden rounded-corner">
        <GradientFill colors={headerGradients[name]} />
      </View>
      <View className="flex-1 justify-center gap-1 rounded-corner border border-divider bg-surface px-1">
        <View className="h-1 rounded-full bg-secondary" />
        <View className="h-1 w-1/2 rounded-full bg-outline" />
      </View>
    </ThemedView>
  );
}

export function ThemePicker() {
  const { t } = useTranslation();
  const uiTheme = useSettings((settings) => settings.uiTheme);
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row gap-2">
      {THEME_OPTIONS.map((name) => {
        const isSelected = name === uiTheme;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => void saveSetting('uiTheme', name).catch(showErrorToast)}
            className="flex-1 gap-1.5"
          >
            <View
              className={`h-16 flex-row overflow-hidden rounded-input border-2 ${isSelected ? 'border-primary' : 'border-divider'}`}
            >
              <ThemePreview name={name ?? 'light'} />
              {name === null && <ThemePreview name="dark" />}
              {isSelected && (
                <View className="absolute bottom-0.5 right-0.5">
                  <CheckMark isChecked />
                </View>
              )}
            </View>
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {name ? t(`common.themes.${name}`) : t('settings.system')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
