import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layerStyles } from './layerStyles';
import { useTheme } from './theme';

interface SearchFieldProps extends ComponentProps<typeof TextInput> {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** True inside a HeaderCard, where the field needs no outline. */
  isOnHeader?: boolean;
}

export function SearchField({ label, isOnHeader, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const hasValue = inputProps.value !== '';
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.tertiary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        {...inputProps}
        className={`min-h-11 rounded-row py-1 pl-10 text-[16px] text-foreground ${hasValue ? 'pr-11' : 'pr-3'} ${isOnHeader ? 'bg-surface' : 'border border-outline bg-surface-variant'}`}
      />
      <View className="absolute left-3" style={layerStyles.nonInteractive}>
        <Icon name="search-outline" size={20} color="tertiary" />
      </View>
      {hasValue && (
        <View className="absolute right-0">
          <IconButton
            icon="close-circle"
            color="tertiary"
            label={t('common.clearSearch')}
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
