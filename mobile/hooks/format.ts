import { berlinClock, berlinZone, dayMs, hourMs, minuteMs } from '@petri/contract/berlinTime';
import type { Language } from '@petri/contract/language';
import { useCommonText } from '@/locales/common';
import { useLanguage } from '@/store/preferences';

type Instant = Date | string | number;

/** Times are those of Germany, whatever the zone of the device. */
export interface Format {
  /** "3,5": at most `digits` decimals. */
  number: (value: number, digits?: number) => string;
  /** "14:05" */
  time: (instant: Instant) => string;
  /** "6 Jan 2027" */
  date: (instant: Instant) => string;
  /** "6 Jan" */
  dayMonth: (instant: Instant) => string;
  /** "6 Jan 2027, 14:05" */
  dateTime: (instant: Instant) => string;
  /** "Wed" */
  weekday: (instant: Instant) => string;
  /** "Jan" for 1. */
  month: (month: number) => string;
  /** "Today", "Yesterday" or "Wed, 6 Jan 2027". */
  day: (instant: Instant) => string;
  /** "5 min ago", and the date after a day. */
  ago: (instant: Instant) => string;
}

function createFormat(language: Language): Format {
  const locale = language === 'de' ? 'de-DE' : 'en-GB';
  const t = useCommonText.now;
  const numbers: Intl.NumberFormat[] = [];

  // Making a formatter takes milliseconds, so each is made once, when first used.
  function dates(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    let formatter: Intl.DateTimeFormat | undefined;
    return (instant) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { timeZone: berlinZone, ...options })).format(
        new Date(instant),
      );
  }
  const calendar = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const time = dates({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const date = dates(calendar);
  const fullDay = dates({ ...calendar, weekday: 'short' });
  const monthName = dates({ month: 'short' });
  const dayNumber = (instant: Instant): number => Date.parse(berlinClock(new Date(instant)).day) / dayMs;

  return {
    number: (value, digits = 0) =>
      (numbers[digits] ??= new Intl.NumberFormat(locale, { maximumFractionDigits: digits }))
        .format(value)
        .replace(/^-0$/, '0'),
    time,
    date,
    dayMonth: dates({ day: 'numeric', month: 'short' }),
    dateTime: (instant) => `${date(instant)}, ${time(instant)}`,
    weekday: dates({ weekday: 'short' }),
    month: (month) => monthName(Date.UTC(2000, month - 1, 15)),
    day(instant) {
      const daysBack = dayNumber(Date.now()) - dayNumber(instant);
      if (daysBack === 0) return t('today');
      return daysBack === 1 ? t('yesterday') : fullDay(instant);
    },
    ago(instant) {
      const age = Date.now() - new Date(instant).getTime();
      if (age < minuteMs) return t('justNow');
      if (age < hourMs) return t('minutesAgo', { count: Math.floor(age / minuteMs) });
      return age < dayMs ? t('hoursAgo', { count: Math.floor(age / hourMs) }) : date(instant);
    },
  };
}

const formats: Record<Language, Format> = { de: createFormat('de'), en: createFormat('en') };

export function useFormat(): Format {
  return formats[useLanguage()];
}
