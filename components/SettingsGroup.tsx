import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { fixedColors } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-[52px] border-t border-divider px-4 py-2.5';

interface SettingsGroupProps {
  icon: IconName;
  title: string;
  /** SettingsRow, SettingsSwitchRow and SettingsValueRow elements. */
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

export function SettingsSwitchRow({ value, onChange, disabled, ...textProps }: SettingsSwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center border-t border-divider pr-4">
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-[52px] flex-1 flex-row items-center px-4 py-2.5"
      >
        <RowText {...textProps} />
      </Touchable>
      <Switch
        aria-label={textProps.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        thumbColor={fixedColors.white}
        trackColor={{ false: colors.outline, true: colors.primary }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

interface SettingsValueRowProps extends RowTextProps {
  value?: string;
  onPress(): void;
  disabled?: boolean;
}

/** A row that opens a sheet or a screen. */
export function SettingsValueRow({ value, onPress, disabled, ...textProps }: SettingsValueRowProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center gap-2 active:bg-surface-variant ${ROW_CLASS}`}
    >
      <RowText {...textProps} />
      {value ? (
        <Text variant="item-title" color="secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      ) : null}
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Touchable>
  );
}
