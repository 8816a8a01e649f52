import { View } from 'react-native';

import { getAdapter } from '@/services/device';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  function selectValue(newValue: Value): void {
    getAdapter('haptics').playEffect('selection');
    onChange(newValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-surface-variant"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className="min-h-11 shrink grow p-1"
          >
            <View className={`grow justify-center rounded-[9px] px-1 py-1 ${isSelected ? 'bg-primary' : ''}`}>
              <Text variant="label" color={isSelected ? 'on-primary' : 'secondary'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
