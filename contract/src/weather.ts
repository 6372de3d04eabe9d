import * as z from 'zod';
import { hourMs } from './berlinTime';
import { idParams, ref, time } from './fields';
import { defineRoute } from './route';

export const weatherRules = {
  /** Hours shown, from the current one on. */
  hours: 48,
  /** A forecast is hidden this long after its `asOf`, on server and phone. */
  usableForMs: 48 * hourMs,
  refreshAfterMs: hourMs,
  /** A forecast point farther away says nothing about a water. */
  reachKm: 30,
} as const;

export function startOfHour(instant: number): number {
  return Math.floor(instant / hourMs) * hourMs;
}

/** Null is a value that the source does not give. */
const measure = z.number().nullable();

const weatherHour = z.object({
  waterId: ref,
  time,
  tempC: measure,
  /** What falls in the hour that starts at `time`. */
  precipMm: measure,
  windMs: measure,
  /** Where the wind comes from. */
  windDeg: measure,
  cloudPct: measure,
  pressureHpa: measure,
});
export type WeatherHour = z.infer<typeof weatherHour>;

/** A time is null where the sun does not pass that height all day, which never happens in Germany. */
const sunTimes = z.object({
  waterId: ref,
  date: z.string().meta({ format: 'date' }),
  civilDawn: time.nullable(),
  sunrise: time.nullable(),
  sunset: time.nullable(),
  civilDusk: time.nullable(),
});
export type SunTimes = z.infer<typeof sunTimes>;

const waterWeather = z.object({
  /** When the forecast was issued. Null, with no point and no hours, where none is held. */
  asOf: time.nullable(),
  sample: z.boolean(),
  point: z
    .object({
      name: z.string().nullable(),
      lat: z.number(),
      lng: z.number(),
      distanceKm: z.number(),
      credit: z.string().nullable(),
    })
    .nullable(),
  hours: z.array(weatherHour),
  sun: z.array(sunTimes),
});
export type WeatherAtWater = z.infer<typeof waterWeather>;

export const getWaterWeather = defineRoute({
  method: 'GET',
  path: '/waters/:id/weather',
  summary: 'Hourly weather for the next 48 hours at a water, with sun and twilight times',
  access: 'pro',
  params: idParams,
  response: waterWeather,
});
