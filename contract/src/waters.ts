import * as z from 'zod';
import { id, idParams, latitude, longitude, pageOf, pageQuery, pageSize, ref, text } from './fields';
import { defineRoute } from './route';
import { water } from './water';

export const mostSavedWaters = 100;

export const searchWaters = defineRoute({
  method: 'GET',
  path: '/waters',
  summary: 'The waters that best match a name or a town or, without either, lie nearest to a position',
  access: 'public',
  query: z.object({
    q: text(0, 100).optional(),
    lat: z.coerce.number<number>().pipe(latitude).optional(),
    lng: z.coerce.number<number>().pipe(longitude).optional(),
    limit: pageQuery.shape.limit,
  }),
  response: pageOf(water),
});

/** `credit` names whose data the entry came from. */
const waterWithCredit = water.extend({ credit: z.string().nullable() });
export type WaterWithCredit = z.infer<typeof waterWithCredit>;

export const getWater = defineRoute({
  method: 'GET',
  path: '/waters/:id',
  summary: 'One water',
  access: 'public',
  params: idParams,
  response: waterWithCredit,
});

const waterPreview = z.object({ id: ref, photoKey: z.string().nullable(), species: z.array(z.string()) });
export type WaterPreview = z.infer<typeof waterPreview>;

export const listWaterPreviews = defineRoute({
  method: 'GET',
  path: '/water-previews',
  summary: 'The newest picture and the species most caught lately, for waters whose ids are joined by commas',
  access: 'public',
  query: z.object({
    ids: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(z.array(id).max(pageSize.max)),
  }),
  response: pageOf(waterPreview),
});

export const listSavedWaters = defineRoute({
  method: 'GET',
  path: '/me/waters',
  summary: 'My waters, in the order in which they were saved',
  access: 'user',
  response: pageOf(water),
});

export const saveWater = defineRoute({
  method: 'PUT',
  path: '/me/waters/:id',
  summary: 'Add a water to My waters',
  access: 'user',
  allowBanned: true,
  params: idParams,
});

export const unsaveWater = defineRoute({
  method: 'DELETE',
  path: '/me/waters/:id',
  summary: 'Remove a water from My waters',
  access: 'user',
  allowBanned: true,
  params: idParams,
});
