import { getAppIconName, setAlternateAppIcon, supportsAlternateIcons } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import type { AppIcon } from '@/services/device/appIcon';

function createIosAppIcon(): AppIcon {
  return {
    requiredAppState: 'foreground',
    async setIcon(name) {
      const alternateName = name === 'Default' ? null : name;
      // Each call shows a system alert.
      if (supportsAlternateIcons && getAppIconName() !== alternateName)
        await setAlternateAppIcon(alternateName);
    },
  };
}

/** The library enables the new alias and disables the one that launched the current activity. */
function createAndroidAppIcon(): AppIcon {
  let enabledAlias: string | null = null;
  return {
    requiredAppState: 'background',
    async setIcon(name) {
      const launchAlias = getAppIconName();
      // Null means that a link or a file launched MainActivity itself, which must stay enabled.
      if (launchAlias === null || launchAlias === name) return;
      // A second change from the same activity would leave two aliases enabled.
      if (enabledAlias !== null && enabledAlias !== launchAlias) return;
      await setAlternateAppIcon(name);
      enabledAlias = name;
    },
  };
}

export function createAppIcon(): AppIcon {
  return Platform.OS === 'android' ? createAndroidAppIcon() : createIosAppIcon();
}
