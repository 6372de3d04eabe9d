import * as z from 'zod';
import { id, idParams, latitude, longitude, pageOf, pageQuery, ref, text, time, timeInput } from './fields';
import { ruleMessage, type Wording } from './language';
import { mediaKey } from './media';
import { author } from './profile';
import { defineRoute } from './route';

export const catchLimits = {
  photos: { min: 1, max: 5 },
  lengthCm: { min: 1, max: 300 },
  weightKg: { min: 0.01, max: 200 },
  yearsBack: 5,
  /** How far ahead the server lets a phone's clock run. */
  clockDriftMs: 5 * 60_000,
} as const;

export const visibilities = ['public', 'followers', 'private'] as const;

const lengthMessage = ruleMessage({
  en: 'Length must be 1–300 cm.',
  de: 'Die Länge muss 1–300 cm betragen.',
});
const weightMessage = ruleMessage({
  en: 'Weight must be 0.01–200 kg.',
  de: 'Das Gewicht muss 0,01–200 kg betragen.',
});
const photosMessage = ruleMessage({
  en: 'Add 1–5 different photos.',
  de: 'Füge 1–5 verschiedene Fotos hinzu.',
});
const speciesMessage = ruleMessage({ en: 'Choose a species.', de: 'Wähle eine Fischart.' });

function within(range: { min: number; max: number }, message: string): z.ZodNumber {
  return z.number(message).min(range.min, message).max(range.max, message);
}

/** What the angler states about a catch. The form adds its photos, the API their keys. */
export const catchFacts = z.object({
  species: z.string(speciesMessage).trim().min(1, speciesMessage).pipe(text(1, 60)),
  caughtAt: timeInput,
  waterId: id.nullish(),
  lengthCm: within(catchLimits.lengthCm, lengthMessage).nullish(),
  weightKg: within(catchLimits.weightKg, weightMessage).nullish(),
  method: text(0, 60).nullish(),
  bait: text(0, 60).nullish(),
  notes: text(0, 1000).nullish(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  spotPublic: z.boolean().optional(),
  visibility: z.enum(visibilities).optional(),
});

export function photoList<Photo extends z.ZodType>(photo: Photo): z.ZodArray<Photo> {
  return z
    .array(photo, photosMessage)
    .min(catchLimits.photos.min, photosMessage)
    .max(catchLimits.photos.max, photosMessage)
    .refine((photos) => new Set(photos).size === photos.length, photosMessage);
}

const catchInput = catchFacts.extend({
  photoKeys: photoList(mediaKey),
  /** Grows with each edit. A request with a lower number than the stored one is a late copy and changes nothing. */
  revision: z.int().min(0).optional(),
});
export type CatchInput = z.infer<typeof catchInput>;

/** Why a newly set or changed time of catch is refused, or null. */
export function caughtAtProblem(caughtAt: Date, now: Date, driftMs = 0): Wording | null {
  if (caughtAt.getTime() > now.getTime() + driftMs) {
    return { en: 'The time must not be in the future.', de: 'Die Zeit darf nicht in der Zukunft liegen.' };
  }
  const earliest = new Date(now);
  earliest.setUTCFullYear(now.getUTCFullYear() - catchLimits.yearsBack);
  return caughtAt < earliest
    ? { en: 'The time must be within the last 5 years.', de: 'Die Zeit muss in den letzten 5 Jahren liegen.' }
    : null;
}

const catchRecord = z.object({
  id: ref,
  ownerId: ref,
  owner: author,
  waterId: ref.nullable(),
  waterName: z.string().nullable(),
  species: z.string(),
  lengthCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  caughtAt: time,
  method: z.string().nullable(),
  bait: z.string().nullable(),
  notes: z.string().nullable(),
  /** Null for everyone but the owner unless the spot is shared. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  spotPublic: z.boolean(),
  visibility: z.enum(visibilities),
  /** Draft, uploading and failed exist on the phone only. */
  status: z.enum(['published', 'hidden']),
  hiddenReason: z.string().nullable(),
  photoKeys: z.array(z.string()),
  likeCount: z.number(),
  commentCount: z.number(),
  likedByMe: z.boolean(),
  revision: z.number(),
  createdAt: time,
});
export type Catch = z.infer<typeof catchRecord>;
export const catchPage = pageOf(catchRecord);

export const saveCatch = defineRoute({
  method: 'PUT',
  path: '/catches/:id',
  summary: 'Publish or edit a catch; sending it again changes nothing',
  access: 'user',
  params: idParams,
  body: catchInput,
  response: catchRecord,
});

export const getCatch = defineRoute({
  method: 'GET',
  path: '/catches/:id',
  summary: 'One catch',
  access: 'public',
  params: idParams,
  response: catchRecord,
});

export const deleteCatch = defineRoute({
  method: 'DELETE',
  path: '/catches/:id',
  summary: 'Delete a catch with its photos; the id stays refused, also if it never arrived',
  access: 'user',
  params: idParams,
});

export const listAnglerCatches = defineRoute({
  method: 'GET',
  path: '/anglers/:id/catches',
  summary: "An angler's catches, latest time of catch first",
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: catchPage,
});

export const listWaterCatches = defineRoute({
  method: 'GET',
  path: '/waters/:id/catches',
  summary: 'The catches at a water, latest time of catch first',
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: catchPage,
});
