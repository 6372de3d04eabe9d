import { and, eq } from 'drizzle-orm';
import { catches } from '../catches/tables';
import { catchVisibleTo } from '../catches/visibility';
import type { Database } from '../platform/database/database';
import { orNotFound } from '../platform/errors';

/** Locks a catch that the viewer may see, so that its counters change in turn and it is not deleted meanwhile. */
export async function holdVisibleCatch(
  tx: Database,
  id: string,
  viewerId: string,
): Promise<{ likeCount: number }> {
  const [held] = await tx
    .select({ likeCount: catches.likeCount })
    .from(catches)
    .where(and(eq(catches.id, id), catchVisibleTo(viewerId)))
    .for('no key update');
  return orNotFound(held);
}
