import * as z from 'zod';
import { catchPage } from './catches';
import { id, idParams, pageQuery, ref, text, time } from './fields';
import { defineRoute } from './route';

/** Published catches that open personal statistics. */
export const catchesToUnlock = 3;

const whole = (min: number, max: number) => z.coerce.number<number>().int().min(min).max(max);
const year = whole(1900, 2999);

const statisticsFilter = z.object({
  /** A calendar year in Germany. */
  year: year.optional(),
  /** The days up to now. */
  days: whole(1, 3660).optional(),
  species: text(1, 60).optional(),
  waterId: id.optional(),
});
export type StatisticsFilter = z.output<typeof statisticsFilter>;

export const catchSelection = statisticsFilter.extend({
  bait: text(1, 60).optional(),
  method: text(1, 60).optional(),
  hour: whole(0, 23).optional(),
  month: whole(1, 12).optional(),
});
/** The catches behind one bar. */
export type CatchSelection = z.output<typeof catchSelection>;

const count = z.number();
const keyCounts = z.array(z.object({ key: z.string(), count }));
const best = z.object({ id: ref, value: z.number(), caughtAt: time }).nullable();

const figures = z.object({
  /** Catches that match the filter. */
  total: count,
  /** The sum over the `weighed` catches that state a weight. */
  weightKg: z.number(),
  weighed: count,
  bySpecies: keyCounts,
  /** Without the catches that state none, as in `byMethod` and `bestWaters`. */
  byBait: keyCounts,
  byMethod: keyCounts,
  byHour: z.array(count),
  byMonth: z.array(count),
  /** Latest first. */
  byYear: z.array(z.object({ year: z.number(), count })),
  bestWaters: z.array(z.object({ waterId: ref, name: z.string(), count })),
  /** In the order of `bySpecies`. Of equal catches, the earlier holds the best. */
  bests: z.array(z.object({ species: z.string(), longest: best, heaviest: best })),
  /** 24 counts for each of the first entries of `bySpecies`. */
  speciesHours: z.array(z.object({ species: z.string(), byHour: z.array(count) })),
});
export type Figures = z.infer<typeof figures>;

const personalStatistics = z.discriminatedUnion('unlocked', [
  z.object({ unlocked: z.literal(false), catchCount: count }),
  figures.extend({ unlocked: z.literal(true), catchCount: count }),
]);
export type PersonalStatisticsAnswer = z.infer<typeof personalStatistics>;

export const getMyStatistics = defineRoute({
  method: 'GET',
  path: '/me/statistics',
  summary: 'Personal statistics; below 3 published catches only the count',
  access: 'user',
  query: statisticsFilter,
  response: personalStatistics,
});

export const listCountedCatches = defineRoute({
  method: 'GET',
  path: '/me/statistics/catches',
  summary: 'The own published catches behind a figure',
  access: 'user',
  query: pageQuery.extend(catchSelection.shape),
  response: catchPage,
});

export const getBeatenBests = defineRoute({
  method: 'GET',
  path: '/me/statistics/bests/:id',
  summary: 'For an own catch that is the best of its species: the length and weight that it beats',
  access: 'user',
  params: idParams,
  response: z.object({ lengthCm: z.number().nullable(), weightKg: z.number().nullable() }),
});

const yearTotal = z.object({
  waterId: ref.nullable(),
  waterName: z.string().nullable(),
  species: z.string(),
  count,
  weightKg: z.number(),
  weighed: count,
});
export type YearTotal = z.infer<typeof yearTotal>;

export const getYearTotals = defineRoute({
  method: 'GET',
  path: '/me/years/:year',
  summary: "A year's totals by water and species, and the years that have catches; never locked",
  access: 'user',
  params: z.object({ year }),
  response: z.object({ years: z.array(z.number()), totals: z.array(yearTotal) }),
});

export const getYearCsv = defineRoute({
  method: 'GET',
  path: '/me/years/:year/catches.csv',
  summary: "A year's catch list as CSV for German spreadsheets; never locked",
  access: 'user',
  params: z.object({ year }),
});
