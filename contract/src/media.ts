import * as z from 'zod';
import { defineRoute } from './route';

export const photoLimits = {
  bytes: 20 * 1024 * 1024,
  pixels: 64_000_000,
  edge: 20_000,
  jpegQuality: 0.8,
} as const;

/** The longest edge of each stored size, in pixels. */
export const photoEdges = { full: 2048, card: 960, thumb: 256 } as const;
export const photoSizes = ['full', 'card', 'thumb'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export const mediaKey = z.string().regex(/^[0-9a-f]{32}$/);

/** The error code for a key that was swept or is not the sender's: upload the photo again. */
export const photoMissingCode = 'photo_missing';

export const uploadMedia = defineRoute({
  method: 'POST',
  path: '/media',
  summary: 'Upload a JPEG, PNG or WebP as the multipart field "file"',
  access: 'user',
  response: z.object({ key: z.string() }),
});

export const getMedia = defineRoute({
  method: 'GET',
  path: '/media/:key',
  summary: 'A photo as JPEG, for those who may see what it belongs to',
  access: 'public',
  params: z.object({ key: z.string().regex(/^[\w-]{1,64}$/) }),
  query: z.object({ size: z.enum(photoSizes).default('full') }),
});
