import type { Page, PageQuery } from '@petri/contract/fields';
import type { CatchComment } from '@petri/contract/social';
import { and, desc, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { authorColumns } from '../accounts/profiles';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { maySeeCatch } from '../catches/visibility';
import { notBlocked } from '../moderation/notBlocked';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { notFound, orNotFound } from '../platform/errors';
import { holdVisibleCatch } from './holding';
import { comments } from './tables';

async function readComments(db: Database, where: SQL | undefined, limit: number): Promise<CatchComment[]> {
  const rows = await db
    .select({ ...getTableColumns(comments), author: authorColumns })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function loadComments(
  context: AppContext,
  catchId: string,
  viewer: Viewer | null,
  { cursor, limit }: PageQuery,
): Promise<Page<CatchComment>> {
  if (!(await maySeeCatch(context, catchId, viewer))) throw notFound();
  const viewerId = idOrGuest(viewer);
  const shown = and(
    eq(comments.catchId, catchId),
    or(eq(comments.status, 'visible'), eq(comments.authorId, viewerId)),
    notBlocked(viewerId, comments.authorId),
    beyond(comments.createdAt, comments.id, 'newest', placeOf(cursor)),
  );
  return toPage(await readComments(context.db, shown, limit + 1), limit, (item) => item.createdAt);
}

export function storeComment(
  context: AppContext,
  catchId: string,
  authorId: string,
  { id = randomUUID(), text }: { id?: string; text: string },
): Promise<CatchComment> {
  return context.db.transaction(async (tx) => {
    await holdVisibleCatch(tx, catchId, authorId);
    const added = await tx
      .insert(comments)
      .values({ id, catchId, authorId, text, createdAt: context.now() })
      .onConflictDoNothing()
      .returning({ id: comments.id });
    if (added.length > 0) await queueNotification(tx, { type: 'comment', commentId: id });
    const own = and(eq(comments.id, id), eq(comments.catchId, catchId), eq(comments.authorId, authorId));
    return orNotFound((await readComments(tx, own, 1))[0]);
  });
}

export async function removeComment({ db }: AppContext, id: string, authorId: string): Promise<void> {
  const removed = await db
    .delete(comments)
    .where(and(eq(comments.id, id), eq(comments.authorId, authorId)))
    .returning({ id: comments.id });
  if (removed.length === 0) throw notFound();
}
