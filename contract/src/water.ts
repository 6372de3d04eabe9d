import * as z from 'zod';
import { ref } from './fields';

export const waterTypes = ['river', 'lake', 'pond', 'canal', 'sea'] as const;
export type WaterType = (typeof waterTypes)[number];

export const water = z.object({
  id: ref,
  name: z.string(),
  type: z.enum(waterTypes),
  lat: z.number(),
  lng: z.number(),
  region: z.string(),
  gaugeId: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
});
export type Water = z.infer<typeof water>;
