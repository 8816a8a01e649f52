import { useTranslation } from 'react-i18next';

import { getItemAt } from '@/utils/arrays';

import { getUtcDate, type EpochDay } from '../services/localDays';

/** The names are comma-separated lists in the locale files, because not every Intl has Igbo dates. */
export function useDayFormatters() {
  const { t } = useTranslation();

  function getWeekdayName(list: 'weekdays' | 'shortWeekdays', epochDay: EpochDay): string {
    return getItemAt(t(`habits.dates.${list}`).split(','), getUtcDate(epochDay).getUTCDay());
  }

  function getMonthName(list: 'months' | 'shortMonths', epochDay: EpochDay): string {
    return getItemAt(t(`habits.dates.${list}`).split(','), getUtcDate(epochDay).getUTCMonth());
  }

  return {
    formatWeekday: (epochDay: EpochDay) => getWeekdayName('shortWeekdays', epochDay),
    formatMonth: (epochDay: EpochDay) => getMonthName('shortMonths', epochDay),
    formatLongDay: (epochDay: EpochDay) =>
      t('habits.dates.longDay', {
        weekday: getWeekdayName('weekdays', epochDay),
        day: getUtcDate(epochDay).getUTCDate(),
        month: getMonthName('months', epochDay),
      }),
    formatMonthDay: (epochDay: EpochDay) =>
      t('habits.dates.monthDay', {
        day: getUtcDate(epochDay).getUTCDate(),
        month: getMonthName('shortMonths', epochDay),
      }),
    formatMonthYear: (epochDay: EpochDay) =>
      t('habits.dates.monthYear', {
        month: getMonthName('shortMonths', epochDay),
        year: getUtcDate(epochDay).getUTCFullYear(),
      }),
  };
}
