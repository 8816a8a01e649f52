import type { FeatureDescriptor } from '@/services/features';

import { AppearanceGroup } from './components/AppearanceGroup';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature: FeatureDescriptor = {
  tabs: [
    {
      name: 'Settings',
      labelKey: 'settings.tab',
      icon: 'settings-outline',
      activeIcon: 'settings',
      Screen: SettingsScreen,
    },
  ],
  settingsGroups: [{ order: 10, Group: AppearanceGroup }],
};
