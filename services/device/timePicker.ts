import type { ReactNode } from 'react';

export interface TimePickerProps {
  label: string;
  /** A wall-clock time in the format HH:mm. */
  value: string;
  language: string;
  isDark: boolean;
  onChange(value: string): void;
  /** Renders the control on a system whose picker is a dialog. */
  renderButton(openDialog: () => void): ReactNode;
}
