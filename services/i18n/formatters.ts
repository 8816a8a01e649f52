import { getItemAt } from '@/utils/arrays';

import { i18n } from '.';
import { getLanguageName } from './languageNames';

const BYTE_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte'] as const;

function createDateFormatter(language: string, options: Intl.DateTimeFormatOptions) {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (date: Date | number) => (dateFormat ??= new Intl.DateTimeFormat(language, options)).format(date);
}

function createFormatters(language: string) {
  const t = i18n.getFixedT(language);
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const formatUtcTime = createDateFormatter(language, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

  /** Uses powers of 1000, as the storage settings of iOS and Android do. */
  function formatBytes(byteCount: number): string {
    let value = byteCount;
    let unit: (typeof BYTE_UNITS)[number] = 'byte';
    for (const largerUnit of BYTE_UNITS.slice(1)) {
      if (Math.round(value) < 1000) break;
      value /= 1000;
      unit = largerUnit;
    }
    return t(`common.units.${unit}`, { value: numberFormat.format(value < 100 ? value : Math.round(value)) });
  }

  /** The names come from the locale files, because not every Intl implementation has Igbo dates. */
  function getDateParts(date: Date) {
    const month = getItemAt(t('common.date.months').split(','), date.getMonth());
    return { day: date.getDate(), month, year: date.getFullYear() };
  }

  /** Rounds down to whole minutes: `0 min`, `45 min`, `2 h`, `2 h 5 min`. */
  function formatDuration(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatBytes,
    formatDuration,
    formatLanguage: (tag: string) => getLanguageName(tag, language),
    /** Keeps at most one decimal. */
    formatNumber: (value: number) => numberFormat.format(value),
    /** Rounds down, so that 100% means complete. */
    formatPercent: (fraction: number) => percentFormat.format(Math.floor(fraction * 100 + 1e-9) / 100),
    formatDate: (date: Date | number) => t('common.date.full', getDateParts(new Date(date))),
    formatMonth: (date: Date | number) => getDateParts(new Date(date)).month,
    formatMonthDay: (date: Date | number) => t('common.date.monthDay', getDateParts(new Date(date))),
    formatWeekday: (date: Date | number) =>
      getItemAt(t('common.date.weekdays').split(','), new Date(date).getDay()),
    /** `time` is a wall-clock time in the format HH:mm. */
    formatTimeOfDay: (time: string) => formatUtcTime(new Date(`2000-01-01T${time}:00Z`)),
    formatTime: createDateFormatter(language, { hour: 'numeric', minute: '2-digit' }),
  };
}

/** Constructing an Intl formatter is a native call on Hermes, so instances are shared. */
const formattersByLanguage = new Map<string, ReturnType<typeof createFormatters>>();

/** For code outside React. Components call `useFormatters`, which follows a language change. */
export function getFormatters(language = i18n.language) {
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
