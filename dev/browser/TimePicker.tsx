import type { TimePickerProps } from '@/services/device/timePicker';

export function TimePicker({ label, value, isDark, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme: isDark ? 'dark' : 'light',
        minHeight: 44,
        paddingInline: 12,
        border: 0,
        borderRadius: 12,
        background: 'var(--surface-variant)',
        color: 'var(--foreground)',
        font: '600 16px system-ui',
      }}
    />
  );
}
