import * as z from 'zod';
import { displayName } from './accounts';
import { idParams, latitude, longitude, pageOf, pageQuery, text } from './fields';
import { mediaKey } from './media';
import { profile, publicProfile } from './profile';
import { defineRoute } from './route';

export const nearbyKm = 100;

const angler = publicProfile.extend({ followedByMe: z.boolean() });
export type Angler = z.infer<typeof angler>;

/** The distance runs between town centres. */
const foundAngler = angler.extend({ distanceKm: z.number().nullable() });
export type FoundAngler = z.infer<typeof foundAngler>;

export const getAngler = defineRoute({
  method: 'GET',
  path: '/anglers/:id',
  summary: "An angler's public profile",
  access: 'public',
  params: idParams,
  response: angler,
});

export const searchAnglers = defineRoute({
  method: 'GET',
  path: '/anglers',
  summary: 'Anglers by name, or those whose home town is near a position; else those with the most catches',
  access: 'user',
  query: pageQuery.extend({
    q: text(0, 60).optional(),
    lat: z.coerce.number<number>().pipe(latitude).optional(),
    lng: z.coerce.number<number>().pipe(longitude).optional(),
  }),
  response: pageOf(foundAngler),
});

const follow = { path: '/anglers/:id/follow', access: 'user', params: idParams } as const;
export const followAngler = defineRoute({ ...follow, method: 'PUT', summary: 'Follow an angler' });
export const unfollowAngler = defineRoute({ ...follow, method: 'DELETE', summary: 'Stop following' });

const homeTown = z.object({ id: z.number(), name: z.string(), state: z.string() });
export type HomeTown = z.infer<typeof homeTown>;

export const listTowns = defineRoute({
  method: 'GET',
  path: '/towns',
  summary: 'German towns whose name starts with a text',
  access: 'public',
  query: z.object({ q: text(0, 60) }),
  response: pageOf(homeTown),
});

export const editProfile = defineRoute({
  method: 'PATCH',
  path: '/me',
  summary: 'Change name, avatar or home town; null removes the last two',
  access: 'user',
  body: z.object({
    displayName: displayName.optional(),
    avatarKey: mediaKey.nullish(),
    homeTownId: z.int().nullish(),
  }),
  response: profile,
});
