import { useState, type ComponentProps } from 'react';
import { TextInput, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Shown below the field in place of `description`. */
  error?: string | null;
  description?: string;
}

export function TextField({ label, error, description, className = '', ...inputProps }: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? 'border-primary' : 'border-outline';
  const supportingText = error || description;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" color="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={supportingText}
        placeholderTextColor={colors.tertiary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        className={`rounded-input border bg-surface-variant px-3 py-3 text-[16px] text-foreground ${inputProps.multiline ? 'min-h-28' : 'min-h-12'} ${error ? 'border-error' : focusClass} ${className}`}
      />
      {supportingText ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'tertiary'}>
          {supportingText}
        </Text>
      ) : null}
    </View>
  );
}
