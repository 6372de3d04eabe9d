import { berlinClock, dayMs } from '@petri/contract/berlinTime';
import type { BiteWindow } from '@petri/contract/catchForecast';
import type { WeatherHour } from '@petri/contract/weather';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useWeatherText } from '@/locales/weather';
import { compassPoint, noValue, weatherUnits, type WeatherUnits } from './weatherUnits';

/** The five values of an hour, in the order of chart and table. */
export const hourFields = {
  temperature: 'tempC',
  precipitation: 'precipMm',
  wind: 'windMs',
  cloud: 'cloudPct',
  pressure: 'pressureHpa',
} as const;
export type HourQuantity = keyof typeof hourFields;
export const hourQuantities = Object.keys(hourFields) as HourQuantity[];

interface Wording extends WeatherUnits {
  /** "Today", "Tomorrow" or "Fri". */
  day: (time: string) => string;
  /** "Today 14:00" */
  moment: (time: string) => string;
  /** "14:05", or a dash. */
  clock: (time: string | null) => string;
  /** "Tomorrow 05:00–08:00" */
  span: (window: BiteWindow) => string;
  /** "SW", or nothing in a calm or without a direction. */
  direction: (hour: WeatherHour) => string;
  /** A value with its unit, and for wind its direction. */
  reading: (quantity: HourQuantity, hour: WeatherHour) => string;
}

/** Weather in the angler's units and language. */
export function useWording(now: number): Wording {
  const t = useWeatherText();
  const format = useFormat();
  const units = weatherUnits(useNotation());
  const dayOf = (instant: string | number): number => Date.parse(berlinClock(new Date(instant)).day) / dayMs;
  const day: Wording['day'] = (time) =>
    [t('today'), t('tomorrow')][dayOf(time) - dayOf(now)] ?? format.weekday(time);
  const direction: Wording['direction'] = ({ windDeg, windMs }) =>
    windDeg === null || !windMs ? '' : t(compassPoint(windDeg));
  return {
    ...units,
    day,
    direction,
    moment: (time) => `${day(time)} ${format.time(time)}`,
    clock: (time) => (time === null ? noValue : format.time(time)),
    span: ({ from, until }) =>
      t('span', { day: day(from), from: format.time(from), until: format.time(until) }),
    reading: (quantity, hour) =>
      `${units.withUnit(quantity, hour[hourFields[quantity]])} ${quantity === 'wind' ? direction(hour) : ''}`.trim(),
  };
}
