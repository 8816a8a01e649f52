import { format } from 'date-fns/format';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from '@/services/device/system';

export const localization: Localization = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    // The Intl of Hermes on iOS rejects some valid names, such as Asia/Kolkata.
    return timeZone && !Number.isNaN(getTimezoneOffset(timeZone)) ? timeZone : format(Date.now(), 'xxx');
  },
};
