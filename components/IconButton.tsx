import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ContentColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, color, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-full active:bg-surface-variant"
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
