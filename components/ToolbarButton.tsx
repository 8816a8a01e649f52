import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** An icon above a label. Buttons in one row share its width equally. */
export function ToolbarButton({ icon, label, onPress, disabled }: ToolbarButtonProps) {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      className="min-h-14 flex-1 items-center justify-center gap-1 rounded-input py-1.5 active:bg-surface-variant"
    >
      <Icon name={icon} />
      <Text
        variant="tab"
        color="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
