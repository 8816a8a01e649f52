import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fixedColors, headerGradients } from '@/constants/tokens';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

/** The header does not scroll, so at a larger scale it would crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back arrow. Set it only on a pushed screen. */
  onBack?(): void;
  /** An image before the title. */
  logo?: ReactNode;
  /** At most two HeaderAction elements. */
  actions?: ReactNode;
}

export function HeaderRow({ title, subtitle, onBack, logo, actions }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View className={`min-h-11 flex-row items-center gap-2 ${useIsCompactHeight() ? 'my-1.5' : 'my-3'}`}>
      {onBack && (
        <Touchable
          aria-label={t('common.back')}
          onPress={onBack}
          className="-ml-3 h-11 w-11 items-center justify-center"
        >
          <Icon name="arrow-back" color="white" />
        </Touchable>
      )}
      {logo}
      <View className="flex-1">
        <Text
          role="heading"
          variant={onBack ? 'screen-title' : 'heading'}
          color="white"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="white" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

export function HeaderCard(props: HeaderProps) {
  return (
    <View className="mx-2.5 mt-2 overflow-hidden rounded-group px-5">
      <GradientFill colors={headerGradients[useTheme().name]} />
      <HeaderRow {...props} />
    </View>
  );
}

interface HeaderActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  showsLabel?: boolean;
}

export function HeaderAction({ icon, label, onPress, showsLabel }: HeaderActionProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} className="min-h-11 min-w-11 items-center justify-center">
      <View
        className={`min-h-10 min-w-10 flex-row items-center justify-center gap-1 rounded-input border border-white/40 ${showsLabel ? 'px-3' : ''}`}
        style={{ backgroundColor: fixedColors.headerAction }}
      >
        <Icon name={icon} size={20} color="white" />
        {showsLabel && (
          <Text variant="item-title" color="white" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
