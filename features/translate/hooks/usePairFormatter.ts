import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that names a language pair: `English to French`. */
export function usePairFormatter() {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  return ({ source, target }: { source: string; target: string }) =>
    t('translate.pair', { source: formatLanguage(source), target: formatLanguage(target) });
}
