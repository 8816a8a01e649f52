import { useTranslation } from 'react-i18next';

import { createDateFormatter } from '@/services/i18n/formatters';

import { getUtcDate, type EpochDay } from '../services/localDays';

/** These values have no time zone, so they are formatted in UTC. */
function createDayFormatters(language: string) {
  function createDayFormatter(options: Intl.DateTimeFormatOptions) {
    const formatDate = createDateFormatter(language, { ...options, timeZone: 'UTC' });
    return (epochDay: EpochDay) => formatDate(getUtcDate(epochDay));
  }
  const formatTime = createDateFormatter(language, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  return {
    formatWeekday: createDayFormatter({ weekday: 'short' }),
    formatLongDay: createDayFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatMonthDay: createDayFormatter({ month: 'short', day: 'numeric' }),
    formatMonth: createDayFormatter({ month: 'short' }),
    formatMonthYear: createDayFormatter({ month: 'short', year: 'numeric' }),
    /** `time` has the format HH:mm. */
    formatTimeOfDay: (time: string) => formatTime(new Date(`2000-01-01T${time}:00Z`)),
  };
}

const formattersByLanguage = new Map<string, ReturnType<typeof createDayFormatters>>();

function getDayFormatters(language: string) {
  const formatters = formattersByLanguage.get(language) ?? createDayFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}

export function useDayFormatters() {
  return getDayFormatters(useTranslation().i18n.language);
}
