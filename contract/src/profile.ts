import * as z from 'zod';
import { ref, time } from './fields';

export const roles = ['angler', 'moderator'] as const;

/** Who wrote something. Null in its place means a deleted user. */
export const author = z.object({ id: ref, displayName: z.string(), avatarKey: z.string().nullable() });
export type Author = z.infer<typeof author>;

/** What any angler may know about another. */
export const publicProfile = author.extend({
  avatarUrl: z.string().nullable(),
  homeRegion: z.string().nullable(),
  clubId: ref.nullable(),
  clubName: z.string().nullable(),
  catchCount: z.number(),
  createdAt: time,
});
export type PublicProfile = z.infer<typeof publicProfile>;

/** Goes to its owner only. */
export const profile = publicProfile.extend({
  authUid: z.string(),
  email: z.string().nullable(),
  hasPassword: z.boolean(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  isPro: z.boolean(),
  proUntil: time.nullable(),
  role: z.enum(roles),
  bannedUntil: time.nullable(),
  banReason: z.string().nullable(),
  /** Why a moderator removed the name and picture, until a new name is chosen. */
  profileResetReason: z.string().nullish(),
});
export type Profile = z.infer<typeof profile>;
