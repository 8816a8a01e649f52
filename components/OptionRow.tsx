import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full ${isChecked ? 'bg-primary' : 'border-[1.5px] border-outline'}`}
    >
      {isChecked && <Icon name="checkmark" size={16} color="on-primary" />}
    </View>
  );
}

export function OptionRow({ label, isSelected, onPress, role = 'radio' }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-input px-3 py-2 ${isSelected ? 'bg-primary-container' : ''}`}
    >
      <Text className="flex-1">{label}</Text>
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}
