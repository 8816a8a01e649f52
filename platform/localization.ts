import { getLocales } from 'expo-localization';

import type { Localization } from '@/services/device/system';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
