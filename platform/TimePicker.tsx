import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { TimePickerProps } from '@/services/device/timePicker';

export function TimePicker({ label, value, language, isDark, onChange, renderButton }: TimePickerProps) {
  // Both sides use UTC, because Hermes keeps the old time zone after the device changes zones.
  const sharedProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(sharedProps));
  return (
    <DateTimePicker
      {...sharedProps}
      display="compact"
      accessibilityLabel={label}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
