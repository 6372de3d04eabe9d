import * as z from 'zod';
import { latitude, longitude } from './fields';
import { defineRoute } from './route';
import { isKnownTerm } from './vocabulary';
import { water, waterTypes } from './water';

const area = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() });
export type Area = z.infer<typeof area>;

const pinnedWater = water.pick({ id: true, name: true, type: true, region: true });
export type PinnedWater = z.infer<typeof pinnedWater>;

const pin = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  /** Where a cluster's waters lie. Null for one water, and for waters that no zoom would part. */
  area: area.nullable(),
  /** Empty for a cluster with an area. */
  waters: z.array(pinnedWater),
});
export type Pin = z.infer<typeof pin>;

const queryLatitude = z.coerce.number<number>().pipe(latitude);
const queryLongitude = z.coerce.number<number>().pipe(longitude);

export const getMapPins = defineRoute({
  method: 'GET',
  path: '/map/pins',
  summary: 'The waters of an area as pins, clustered for a zoom level',
  access: 'public',
  query: z
    .object({
      south: queryLatitude,
      west: queryLongitude,
      north: queryLatitude,
      east: queryLongitude,
      /** The world is 256 points wide at 0, and twice as wide with each step. */
      zoom: z.coerce.number<number>().int().min(0).max(22),
      type: z.enum(waterTypes).optional(),
      species: z
        .string()
        .refine((key) => isKnownTerm('species', key))
        .optional(),
    })
    .refine(({ south, north }) => south <= north, { path: ['north'] })
    .refine(({ west, east }) => west <= east, { path: ['east'] }),
  response: z.object({ pins: z.array(pin) }),
});
