import * as z from 'zod';
import { author } from './profile';
import { idParams, pageOf, pageQuery, ref, text, time } from './fields';
import { ruleMessage } from './language';
import { mediaKey } from './media';
import { defineRoute } from './route';

export const mostStars = 5;
export const mostPicturesEach = 10;

const contribution = z.object({
  id: ref,
  waterId: ref,
  /** Only its author receives what is hidden. */
  hidden: z.boolean(),
  hiddenReason: z.string().nullable(),
  createdAt: time,
});

const review = contribution.extend({ authorId: ref, author, stars: z.number(), text: z.string() });
export type Review = z.infer<typeof review>;

const waterPhoto = contribution.extend({ uploaderId: ref, key: z.string() });
export type WaterPhoto = z.infer<typeof waterPhoto>;

const starsRule = ruleMessage({ en: 'Choose 1–5 stars.', de: 'Wähle 1–5 Sterne.' });

export const listReviews = defineRoute({
  method: 'GET',
  path: '/waters/:id/reviews',
  summary: "A water's reviews, newest first",
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: pageOf(review),
});

export const getOwnReview = defineRoute({
  method: 'GET',
  path: '/waters/:id/review',
  summary: 'My review of a water, if I wrote one',
  access: 'user',
  params: idParams,
  response: z.object({ review: review.nullable() }),
});

export const saveReview = defineRoute({
  method: 'PUT',
  path: '/waters/:id/review',
  summary: 'Write or edit my one review of a water',
  access: 'user',
  params: idParams,
  body: z.object({
    stars: z.int(starsRule).min(1, starsRule).max(mostStars, starsRule),
    text: text(0, 1000).default(''),
  }),
  response: review,
});

export const deleteReview = defineRoute({
  method: 'DELETE',
  path: '/waters/:id/review',
  summary: 'Delete my review of a water',
  access: 'user',
  params: idParams,
});

export const listWaterPhotos = defineRoute({
  method: 'GET',
  path: '/waters/:id/photos',
  summary: "A water's pictures, newest first",
  access: 'public',
  params: idParams,
  query: pageQuery,
  response: pageOf(waterPhoto),
});

export const addWaterPhoto = defineRoute({
  method: 'POST',
  path: '/waters/:id/photos',
  summary: 'Add an uploaded photo to a water',
  access: 'user',
  params: idParams,
  body: z.object({ key: mediaKey }),
  response: waterPhoto,
});

export const deleteWaterPhoto = defineRoute({
  method: 'DELETE',
  path: '/water-photos/:id',
  summary: 'Delete a picture that I added to a water',
  access: 'user',
  params: idParams,
});

export const listWaterSpecies = defineRoute({
  method: 'GET',
  path: '/waters/:id/species',
  summary: "The species in a water's public catches, most caught first",
  access: 'public',
  params: idParams,
  response: pageOf(z.object({ key: z.string(), count: z.number() })),
});
