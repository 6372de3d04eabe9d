import { berlinClock, hourMs, minuteMs } from '@petri/contract/berlinTime';
import type { CatchForecast } from '@petri/contract/catchForecast';
import { startOfHour, weatherRules, type WeatherAtWater } from '@petri/contract/weather';

/** How long an answer is good before it is asked for again: at the latest when the next hour begins. */
export function freshForMs(fetchedAt: number): number {
  return Math.min(15 * minuteMs, startOfHour(fetchedAt) + hourMs - fetchedAt);
}

function hasExpired(asOf: string | null, now: number): boolean {
  return asOf !== null && now - Date.parse(asOf) > weatherRules.usableForMs;
}

function coming<Hour extends { time: string }>(hours: Hour[], now: number): Hour[] {
  return hours.filter(({ time }) => Date.parse(time) >= startOfHour(now));
}

/** What may still be shown of an answer that can be days old. `asOf` stays, to say why hours are gone. */
export function weatherAt(now: number, held: WeatherAtWater): WeatherAtWater {
  const today = berlinClock(new Date(now)).day;
  return {
    ...held,
    hours: hasExpired(held.asOf, now) ? [] : coming(held.hours, now),
    sun: held.sun.filter(({ date }) => date >= today),
  };
}

/** The same for scores, which expire with the weather that they rest on. */
export function forecastAt(now: number, held: CatchForecast): CatchForecast {
  return held.enoughData
    ? { ...held, hours: hasExpired(held.asOf, now) ? [] : coming(held.hours, now) }
    : held;
}
