import * as z from 'zod';
import { idParams, pageOf, pageQuery, ref, text } from './fields';
import { ruleMessage } from './language';
import { author, profile } from './profile';
import { defineRoute } from './route';

const club = z.object({
  id: ref,
  name: z.string(),
  region: z.string(),
  chatGroupId: z.string(),
  memberCount: z.number(),
});
export type Club = z.infer<typeof club>;

const needsLetters = ruleMessage({
  en: 'The name needs letters or digits.',
  de: 'Der Name braucht Buchstaben oder Ziffern.',
});

export const clubInput = z.object({
  name: text(3, 120).regex(/[\p{L}\p{N}]/u, needsLetters),
  region: text(2, 60),
});
export type ClubInput = z.infer<typeof clubInput>;

const search = z.object({ q: text(0, 120).default('') });

export const searchClubs = defineRoute({
  method: 'GET',
  path: '/clubs',
  summary: 'Clubs by name or region, the largest first',
  access: 'public',
  query: pageQuery.extend(search.shape),
  response: pageOf(club),
});

export const getClub = defineRoute({
  method: 'GET',
  path: '/clubs/:id',
  summary: 'One club',
  access: 'public',
  params: idParams,
  response: club,
});

export const addClub = defineRoute({
  method: 'POST',
  path: '/clubs',
  summary: 'Adds a club, or gives the one that differs only in spelling',
  access: 'user',
  body: clubInput,
  response: club,
});

export const joinClub = defineRoute({
  method: 'PUT',
  path: '/clubs/:id/membership',
  summary: 'Makes this my one club',
  access: 'user',
  params: idParams,
  response: profile,
});

export const leaveClub = defineRoute({
  method: 'DELETE',
  path: '/clubs/:id/membership',
  summary: 'Leaves the club and its chat',
  access: 'user',
  params: idParams,
  response: profile,
});

export const searchClubMembers = defineRoute({
  method: 'GET',
  path: '/clubs/:id/members',
  summary: 'Up to 8 fellow members by name, for a mention',
  access: 'user',
  params: idParams,
  query: search,
  response: pageOf(author),
});
