import * as z from 'zod';
import { leastCatches } from './catchForecast';
import { idParams, ref, text } from './fields';
import { defineRoute } from './route';

export const communityRules = { years: 3, leastCatches, leastInCell: 5, listLength: 10 } as const;

/** The keys of the rows for free text and for catches that leave the field empty. */
export const shareKeys = { other: 'other', notStated: 'not_stated' } as const;

/** Most catches first. The counts add up to `total`. */
const shares = z.array(z.object({ key: z.string(), count: z.number() }));

const communityFigures = z.object({
  enoughData: z.literal(true),
  total: z.number(),
  byBait: shares,
  byMethod: shares,
  /** 24 counts, by the hour in Germany. */
  byHour: z.array(z.number()),
  /** Centres of cells of about 500 m, never the position of a catch. */
  bestSpots: z.array(z.object({ lat: z.number(), lng: z.number(), count: z.number() })),
  /** For a whole water: the species that have enough catches for figures of their own. */
  bySpecies: shares,
  /** For a species across all waters: likewise the waters. */
  bestWaters: z.array(z.object({ id: ref, name: z.string(), count: z.number() })),
});
export type CommunityFigures = z.infer<typeof communityFigures>;

const communityAnswer = z.discriminatedUnion('enoughData', [
  z.object({ enoughData: z.literal(false) }),
  communityFigures,
]);
export type CommunityAnswer = z.infer<typeof communityAnswer>;

export const getWaterStatistics = defineRoute({
  method: 'GET',
  path: '/waters/:id/statistics',
  summary: 'Anonymous totals of the last three years at a water, optionally for one species',
  access: 'public',
  params: idParams,
  query: z.object({ species: text(0, 60).optional() }),
  response: communityAnswer,
});

export const getSpeciesStatistics = defineRoute({
  method: 'GET',
  path: '/species/:key/statistics',
  summary: 'Anonymous totals of the last three years for a species across all waters',
  access: 'public',
  params: z.object({ key: text(1, 60) }),
  response: communityAnswer,
});
