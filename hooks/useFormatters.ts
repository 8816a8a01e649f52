import { useTranslation } from 'react-i18next';

function createFormatters(language: string) {
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  return {
    /** Rounds down, so that 100% means complete. */
    formatPercent: (fraction: number) => percentFormat.format(Math.floor(fraction * 100 + 1e-9) / 100),
  };
}

/** Constructing an Intl formatter is a native call on Hermes, so instances are shared. */
const formattersByLanguage = new Map<string, ReturnType<typeof createFormatters>>();

function getFormatters(language: string) {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

/** Returns the number and date formatters of the interface language. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
