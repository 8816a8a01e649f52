import type { FeatureDescriptor } from '@/services/features';

import { AboutGroup } from './components/AboutGroup';
import { AppearanceGroup } from './components/AppearanceGroup';
import { PrivacyGroup } from './components/PrivacyGroup';
import { StorageGroup } from './components/StorageGroup';
import { SettingsScreen } from './screens/SettingsScreen';
import { coreStorageCategories } from './services/storageUsage';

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
  settingsGroups: [
    { order: 10, Group: AppearanceGroup },
    { order: 80, Group: StorageGroup },
    { order: 90, Group: PrivacyGroup },
    { order: 100, Group: AboutGroup },
  ],
  storageCategories: coreStorageCategories,
};
