import { useTranslation } from 'react-i18next';

import { getFormatters } from '@/services/i18n/formatters';

/** Returns the number, size, duration and date formatters of the interface language. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
