import type { Catch } from '@petri/contract/catches';
import * as z from 'zod';

// These schemas describe what phones have stored, so they repeat no limit that a later release may change.

export const draftVersion = 1;
/** A draft's record is named by this and the id of its catch. */
export const draftKind = 'catch:';

const position = z.object({ lat: z.number(), lng: z.number() });

/** A photo has a file on this device, a key on the server, or both. */
const draftPhoto = z.object({ file: z.string().nullable(), key: z.string().nullable() });
export type DraftPhoto = z.infer<typeof draftPhoto>;

export const namedWater = z.object({ id: z.string(), name: z.string() });
export type NamedWater = z.infer<typeof namedWater>;

/** Everything that the angler decides about a catch. */
export const catchContent = z.object({
  species: z.string(),
  caughtAt: z.string(),
  water: namedWater.nullable(),
  lengthCm: z.number().nullable(),
  weightKg: z.number().nullable(),
  method: z.string().nullable(),
  bait: z.string().nullable(),
  notes: z.string().nullable(),
  position: position.nullable(),
  spotPublic: z.boolean(),
  visibility: z.enum(['public', 'followers', 'private']),
  photos: z.array(draftPhoto),
});
export type CatchContent = z.infer<typeof catchContent>;

/** Why sending again would not help. */
const refusal = z.object({ code: z.string(), message: z.string() });
export type Refusal = z.infer<typeof refusal>;

/** A saved catch, edit or deletion that the server has not confirmed. */
export const storedDraft = z.object({
  version: z.literal(draftVersion),
  id: z.string(),
  action: z.enum(['publish', 'delete']),
  revision: z.number(),
  content: catchContent,
  /** The catch as last known to be published, which discarding an edit returns to. Null for a new catch. */
  published: catchContent.nullable(),
  /** A request went out and got no answer, so the server may hold more than `published` says. */
  mayHaveArrived: z.boolean(),
  /** Revisions up to this one were discarded, so their arrival does not make them `published`. */
  discardedUpTo: z.number(),
  refusal: refusal.nullable(),
});
export type Draft = z.infer<typeof storedDraft>;

/** The keys under which the latest photo files were published. */
export const publishedPhotos = z.object({
  version: z.literal(draftVersion),
  photos: z.array(z.object({ stem: z.string(), key: z.string() })),
});

export type PublishedPhotos = z.infer<typeof publishedPhotos>;

export function contentOf(item: Catch): CatchContent {
  const { species, caughtAt, lengthCm, weightKg, method, bait, notes, spotPublic, visibility } = item;
  return {
    ...{ species, caughtAt, lengthCm, weightKg, method, bait, notes, spotPublic, visibility },
    water: item.waterId && item.waterName ? { id: item.waterId, name: item.waterName } : null,
    position: item.lat !== null && item.lng !== null ? { lat: item.lat, lng: item.lng } : null,
    photos: item.photoKeys.map((key) => ({ file: null, key })),
  };
}

export function filesOf(photos: readonly DraftPhoto[] = []): string[] {
  return photos.flatMap((photo) => photo.file ?? []);
}

export function isSame(one: CatchContent, other: CatchContent): boolean {
  // Parsing puts the fields of both in one order.
  return JSON.stringify(catchContent.parse(one)) === JSON.stringify(catchContent.parse(other));
}
