import * as z from 'zod';
import { idParams, time } from './fields';
import { defineRoute } from './route';

/** How far back `readings` go. */
export const levelChartDays = 30;
/** An older reading is no longer called current. */
export const currentLevelHours = 24;

const gaugeReading = z.object({
  gaugeId: z.string(),
  measuredAt: time,
  levelCm: z.number(),
  waterTempC: z.number().nullable(),
});
export type GaugeReading = z.infer<typeof gaugeReading>;

const gaugeAverage = z.object({
  gaugeId: z.string(),
  month: z.number(),
  meanLevelCm: z.number(),
  /** The years that the mean covers. */
  firstYear: z.number(),
  lastYear: z.number(),
});
export type GaugeAverage = z.infer<typeof gaugeAverage>;

const waterLevels = z.object({
  /** The newest reading, however old. */
  current: gaugeReading.nullable(),
  /** Oldest first, thinned evenly to at most 360. */
  readings: z.array(gaugeReading),
  monthlyMeans: z.array(gaugeAverage),
  /** Made up for the demo. */
  sample: z.boolean(),
});
export type WaterLevels = z.infer<typeof waterLevels>;

export const getWaterLevels = defineRoute({
  method: 'GET',
  path: '/waters/:id/levels',
  summary: 'The newest reading, the last 30 days and the monthly means of the gauge of a water',
  access: 'pro',
  params: idParams,
  response: waterLevels,
});
