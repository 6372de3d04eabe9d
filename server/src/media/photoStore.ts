import { dayMs, minuteMs } from '@petri/contract/berlinTime';
import { photoSizes, type PhotoSize } from '@petri/contract/media';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import type { AppContext } from '../platform/context';
import { enqueue, type Job } from '../platform/jobs';
import { readServerValue, writeServerValue } from '../platform/serverValues';
import { makeRenditions, type ReadUpload } from './renditions';
import { media } from './tables';

const unattachedLifeMs = 2 * dayMs;
const heldUntilName = 'media_held_until';

/** Queued by the database for each deleted row. */
export const removeFilesJob: Job<{ key: string }> = { name: 'media.remove_files' };

export const fileNameOf = (key: string, size: PhotoSize): string => `${key}-${size}.jpg`;

/** Stores an upload in every size, and gives its key once all are safe. */
export async function storePhoto(context: AppContext, ownerId: string, read: ReadUpload): Promise<string> {
  const { db, storage } = context;
  const renditions = await makeRenditions(read);
  const key = randomBytes(16).toString('hex');
  // The row comes first, so that the sweep finds whatever a crash leaves behind.
  await db.insert(media).values({ key, ownerId, createdAt: context.now() });
  const writes = await Promise.allSettled(
    renditions.map(([size, bytes]) => storage.write(fileNameOf(key, size), bytes)),
  );
  const failure = writes.find((write) => write.status === 'rejected');
  if (!failure) return key;
  // Either is enough, as a job or the sweep does the rest, and what broke the write may break one of them.
  await Promise.allSettled([removeFiles(context, { key }), db.delete(media).where(eq(media.key, key))]);
  throw failure.reason;
}

/** Keeps the files of deleted photos for ten more minutes, so that a running backup finds all that it lists. */
export function holdFiles({ db, now }: AppContext): Promise<void> {
  return writeServerValue(db, heldUntilName, new Date(now().getTime() + 10 * minuteMs).toISOString());
}

export async function removeFilesUnlessHeld(context: AppContext, photo: { key: string }): Promise<void> {
  const heldUntil = new Date((await readServerValue(context.db, heldUntilName)) ?? 0);
  if (heldUntil > context.now()) await enqueue(context.db, removeFilesJob, photo, heldUntil);
  else await removeFiles(context, photo);
}

async function removeFiles({ storage }: AppContext, { key }: { key: string }): Promise<void> {
  await Promise.all(photoSizes.map((size) => storage.remove(fileNameOf(key, size))));
}

export async function sweepUnattached({ db, now }: AppContext): Promise<void> {
  const oldest = new Date(now().getTime() - unattachedLifeMs);
  await db.delete(media).where(and(isNull(media.purpose), lt(media.createdAt, oldest)));
}
