import { hourMs } from '@petri/contract/berlinTime';
import { getMedia, uploadMedia } from '@petri/contract/media';
import { eq, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/sessions';
import type { AppContext } from '../platform/context';
import { notFound, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { PhotoAccess } from './access';
import { fileNameOf } from './photoStore';
import { media } from './tables';
import { storeUpload } from './upload';

const uploadsPerUser: RateLimit = { name: 'uploads', max: 2000, windowMs: hourMs };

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
    return { key: await storeUpload(context, viewer.id, request) };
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
