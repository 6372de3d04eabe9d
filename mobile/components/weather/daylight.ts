import { berlinClock } from '@petri/contract/berlinTime';
import type { SunTimes } from '@petri/contract/weather';

export type Light = 'night' | 'twilight' | 'day';

const between = (instant: number, from: string | null, until: string | null): boolean =>
  from !== null && until !== null && instant >= Date.parse(from) && instant < Date.parse(until);

export function lightAt(instant: number, sun: readonly SunTimes[]): Light {
  const { day } = berlinClock(new Date(instant));
  const times = sun.find(({ date }) => date === day);
  if (!times?.sunrise || between(instant, times.sunrise, times.sunset)) return 'day';
  // Where there is no dusk, twilight lasts until morning.
  return !times.civilDusk || between(instant, times.civilDawn, times.civilDusk) ? 'twilight' : 'night';
}

export interface LightSpan {
  light: Light;
  from: number;
  until: number;
}

/** Cuts a stretch of time at each dawn, sunrise, sunset and dusk. */
export function lightSpans(from: number, until: number, sun: readonly SunTimes[]): LightSpan[] {
  const changes = sun
    .flatMap((day) => [day.civilDawn, day.sunrise, day.sunset, day.civilDusk])
    .flatMap((time) => (time === null ? [] : Date.parse(time)))
    .filter((time) => time > from && time < until);
  return [from, ...changes].map((start, index) => ({
    light: lightAt(start, sun),
    from: start,
    until: changes[index] ?? until,
  }));
}
