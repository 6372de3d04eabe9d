import { hourMs } from '@petri/contract/berlinTime';
import { getMedia, photoLimits, uploadMedia } from '@petri/contract/media';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Viewer } from '../accounts/sessions';
import type { AppContext } from '../platform/context';
import { ApiError, errorCode, invalidField, notFound, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { PhotoAccess } from './access';
import { fileNameOf, storePhoto } from './photoStore';
import { media } from './tables';

const uploadsPerUser: RateLimit = { name: 'uploads', max: 2000, windowMs: hourMs };

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const noFile = invalidField('file', {
    en: 'Send one photo as the multipart field "file".',
    de: 'Sende ein Foto im Multipart-Feld „file“.',
  });
  try {
    const file = await request.file({
      limits: { fileSize: photoLimits.bytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (file?.fieldname === 'file') return await file.toBuffer();
  } catch (error) {
    if (errorCode(error) !== 'FST_REQ_FILE_TOO_LARGE') throw noFile;
    const megabytes = photoLimits.bytes / 2 ** 20;
    throw new ApiError(413, 'photo_too_large', {
      en: `The photo is larger than ${megabytes} MB.`,
      de: `Das Foto ist größer als ${megabytes} MB.`,
    });
  }
  throw noFile;
}

export function mediaRoutes(router: Router, context: AppContext, accessRules: PhotoAccess[]): void {
  const photoByKey = context.db
    .select({ ownerId: media.ownerId, purpose: media.purpose, refId: media.refId })
    .from(media)
    .where(eq(media.key, sql.placeholder('key')))
    .prepare('photo_by_key');

  async function maySee(key: string, viewer: Viewer | null): Promise<boolean> {
    const { ownerId, purpose, refId } = orNotFound((await photoByKey.execute({ key }))[0]);
    if (ownerId === viewer?.id) return true;
    if (!purpose || !refId) return false;
    for (const allows of accessRules) if (await allows(context, { purpose, refId }, viewer)) return true;
    return false;
  }

  router.handle(uploadMedia, async ({ viewer, request }) => {
    await spend(context, uploadsPerUser, viewer.id);
    return { key: await storePhoto(context, viewer.id, await readUpload(request)) };
  });

  router.handle(getMedia, async ({ params: { key }, query: { size }, viewer, request, reply }) => {
    if (!(await maySee(key, viewer))) throw notFound();
    // The bytes never change but the right to see them may, so a cache must ask each time.
    const etag = `"${size}"`;
    reply.headers({ 'cache-control': 'private, no-cache', etag });
    if (request.headers['if-none-match'] === etag) return void reply.code(304);
    const bytes = orNotFound(await context.storage.read(fileNameOf(key, size)));
    reply.type('image/jpeg');
    return bytes;
  });
}
