import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the button role, pressed feedback and a disabled appearance. */
export function Touchable({ className = '', ...pressableProps }: PressableProps) {
  const opacityClass = pressableProps.disabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`active:opacity-85 ${opacityClass} ${className}`}
    />
  );
}
