import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { typography } from '@/constants/tokens';

const VARIANT_CLASSES: Record<keyof typeof typography, string> = {
  display: 'text-display',
  heading: 'text-heading',
  'screen-title': 'text-screen-title',
  'sheet-title': 'text-sheet-title',
  body: 'text-body',
  button: 'text-button',
  tile: 'text-tile',
  'item-title': 'text-item-title',
  label: 'text-label',
  caption: 'text-caption',
  tab: 'text-tab',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  tertiary: 'text-tertiary',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  white: 'text-white',
};

export type ContentColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
}

export function Text({ variant = 'body', color = 'foreground', className = '', ...textProps }: TextProps) {
  return (
    <NativeText
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
    />
  );
}
