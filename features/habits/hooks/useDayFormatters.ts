import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { getItemAt } from '@/utils/arrays';

import type { EpochDay } from '../services/localDays';

/** Returns a date whose local fields are those of `epochDay`. Noon exists on every day of a clock change. */
function getLocalDate(epochDay: EpochDay): Date {
  return new Date(1970, 0, 1 + epochDay, 12);
}

export function useDayFormatters() {
  const { t } = useTranslation();
  const { formatWeekday, formatMonth, formatMonthDay } = useFormatters();
  return {
    formatWeekday: (epochDay: EpochDay) => formatWeekday(getLocalDate(epochDay)),
    formatMonth: (epochDay: EpochDay) => formatMonth(getLocalDate(epochDay)),
    formatMonthDay: (epochDay: EpochDay) => formatMonthDay(getLocalDate(epochDay)),
    formatMonthYear: (epochDay: EpochDay) => {
      const date = getLocalDate(epochDay);
      return t('habits.dates.monthYear', { month: formatMonth(date), year: date.getFullYear() });
    },
    formatLongDay: (epochDay: EpochDay) => {
      const date = getLocalDate(epochDay);
      return t('habits.dates.longDay', {
        weekday: getItemAt(t('habits.dates.weekdays').split(','), date.getDay()),
        day: date.getDate(),
        month: getItemAt(t('habits.dates.months').split(','), date.getMonth()),
      });
    },
  };
}
