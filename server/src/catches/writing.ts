import { catchLimits, caughtAtProblem, type CatchInput } from '@petri/contract/catches';
import { toTerm } from '@petri/contract/vocabulary';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { attachPhotos, deletePhotos } from '../media/attachments';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { ApiError, invalidField, notFound } from '../platform/errors';
import { waters } from '../waters/tables';
import { catches, deletedCatches } from './tables';

type CatchRow = typeof catches.$inferSelect;

/** One angler's writes take turns, so that a resend and a delete of a catch not yet stored cannot cross. */
async function lockOwnCatch(tx: Database, id: string, ownerId: string): Promise<CatchRow | undefined> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
  const [stored] = await tx.select().from(catches).where(eq(catches.id, id));
  if (stored && stored.ownerId !== ownerId) throw notFound();
  return stored;
}

function toColumns(input: CatchInput) {
  const visibility = input.visibility ?? 'public';
  const { lat = null, lng = null } = input;
  if ((lat === null) !== (lng === null)) {
    throw invalidField(lat === null ? 'lat' : 'lng', {
      en: 'A position needs both lat and lng.',
      de: 'Eine Position braucht lat und lng.',
    });
  }
  return {
    species: toTerm('species', input.species),
    method: input.method ? toTerm('method', input.method) : null,
    bait: input.bait ? toTerm('bait', input.bait) : null,
    caughtAt: new Date(input.caughtAt),
    waterId: input.waterId ?? null,
    lengthCm: input.lengthCm ?? null,
    weightKg: input.weightKg ?? null,
    notes: input.notes || null,
    lat,
    lng,
    visibility,
    spotPublic: visibility !== 'private' && input.spotPublic === true,
    photoKeys: input.photoKeys,
    revision: input.revision,
  };
}

async function assertNotDeleted(tx: Database, id: string): Promise<void> {
  if (await tx.$count(deletedCatches, eq(deletedCatches.id, id))) {
    throw new ApiError(410, 'catch_deleted', {
      en: 'This catch was deleted.',
      de: 'Dieser Fang wurde gelöscht.',
    });
  }
}

async function assertWaterExists(tx: Database, waterId: string): Promise<void> {
  if (!(await tx.$count(waters, eq(waters.id, waterId)))) {
    throw invalidField('waterId', {
      en: 'This water is not known.',
      de: 'Dieses Gewässer ist nicht bekannt.',
    });
  }
}

/** Publishes or edits a catch. An edit leaves its status alone, so it never un-hides one. */
export async function storeCatch(
  context: AppContext,
  id: string,
  ownerId: string,
  input: CatchInput,
): Promise<void> {
  const now = context.now();
  await context.db.transaction(async (tx) => {
    const stored = await lockOwnCatch(tx, id, ownerId);
    if (!stored) await assertNotDeleted(tx, id);
    else if (input.revision !== undefined && input.revision < stored.revision) return;

    // An edit that leaves this out must not widen who sees the catch.
    const columns = toColumns({ visibility: stored?.visibility, ...input });
    if (columns.caughtAt.getTime() !== stored?.caughtAt.getTime()) {
      const problem = caughtAtProblem(columns.caughtAt, now, catchLimits.clockDriftMs);
      if (problem) throw invalidField('caughtAt', problem);
    }
    if (columns.waterId) await assertWaterExists(tx, columns.waterId);
    await attachPhotos(tx, { purpose: 'catch', refId: id }, ownerId, input.photoKeys);

    if (stored) await tx.update(catches).set(columns).where(eq(catches.id, id));
    else await tx.insert(catches).values({ ...columns, id, ownerId, createdAt: now });

    const wasShared = stored !== undefined && stored.visibility !== 'private';
    if (columns.visibility !== 'private' && !wasShared)
      await queueNotification(tx, { type: 'catch', catchId: id });
  });
}

export async function removeCatch({ db }: AppContext, id: string, ownerId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await lockOwnCatch(tx, id, ownerId);
    await tx.insert(deletedCatches).values({ id }).onConflictDoNothing();
    await tx.delete(catches).where(eq(catches.id, id));
    await deletePhotos(tx, { purpose: 'catch', refId: id });
  });
}

/** Hides a catch with a reason, or restores it with null. Counts and statistics follow by trigger. */
export async function setCatchHidden(db: Database, id: string, hiddenReason: string | null): Promise<void> {
  const status = hiddenReason === null ? 'published' : 'hidden';
  await db.update(catches).set({ status, hiddenReason }).where(eq(catches.id, id));
}
