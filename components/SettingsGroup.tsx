import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-[52px] border-t border-divider px-4 py-2.5';

interface SettingsGroupProps {
  icon: IconName;
  title: string;
  /** The rows that this module exports. */
  children: ReactNode;
}

export function SettingsGroup({ icon, title, children }: SettingsGroupProps) {
  return (
    <View className="overflow-hidden rounded-row border border-divider bg-surface">
      <View className="min-h-12 flex-row items-center gap-2.5 px-4 py-2">
        <Icon name={icon} size={20} color="primary" />
        <Text role="heading" variant="tile" color="primary" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface RowTextProps {
  title: string;
  description?: string;
  isDestructive?: boolean;
}

function RowText({ title, description, isDestructive }: RowTextProps) {
  return (
    <View className="shrink grow gap-0.5">
      <Text color={isDestructive ? 'error' : 'foreground'}>{title}</Text>
      {description ? (
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

/** A row with full-width content, such as a segmented control, below its optional title. */
export function SettingsRow({
  title,
  description,
  children,
}: Partial<RowTextProps> & { children?: ReactNode }) {
  return (
    <View className={`justify-center gap-2.5 ${ROW_CLASS}`}>
      {title ? <RowText title={title} description={description} /> : null}
      {children}
    </View>
  );
}

interface SettingsSwitchRowProps extends RowTextProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: durationsMs.popoverExit }) }],
  }));
  return (
    <View className={`h-7 w-12 justify-center rounded-full px-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch, so that it is one touch target and one screen-reader element. */
export function SettingsSwitchRow({ value, onChange, disabled, ...textProps }: SettingsSwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={textProps.title}
      accessibilityHint={textProps.description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 active:bg-surface-variant ${ROW_CLASS}`}
    >
      <RowText {...textProps} />
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

function RowTextWithValue({ value, ...textProps }: RowTextProps & { value?: string }) {
  const isStacked = useIsLargeText();
  return (
    <View className={`flex-1 ${isStacked ? '' : 'flex-row items-center gap-2'}`}>
      <RowText {...textProps} />
      {value ? (
        <Text
          variant="item-title"
          color="secondary"
          className={isStacked ? '' : 'max-w-[55%] shrink-0 text-right'}
        >
          {value}
        </Text>
      ) : null}
    </View>
  );
}

/** A read-only row. */
export function SettingsTextRow(props: RowTextProps & { value: string }) {
  return (
    <View accessible className={`flex-row items-center gap-2 ${ROW_CLASS}`}>
      <RowTextWithValue {...props} />
    </View>
  );
}

interface SettingsValueRowProps extends RowTextProps {
  value?: string;
  onPress(): void;
  disabled?: boolean;
}

/** A row that opens a sheet or a screen. */
export function SettingsValueRow({ onPress, disabled, ...textProps }: SettingsValueRowProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center gap-2 active:bg-surface-variant ${ROW_CLASS}`}
    >
      <RowTextWithValue {...textProps} />
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Touchable>
  );
}
