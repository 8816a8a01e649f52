import type { AppIconName } from '@/constants/appIcons';

export interface AppIcon {
  /** The only state in which to call `setIcon`. iOS requires the foreground, and Android closes the app. */
  readonly requiredAppState: 'foreground' | 'background';
  /** Has no effect when the icon is already `name`, or when this launch cannot change it safely. */
  setIcon(name: AppIconName): Promise<void>;
}
