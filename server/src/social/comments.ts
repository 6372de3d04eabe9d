import type { Page, PageQuery } from '@petri/contract/fields';
import type { CatchComment } from '@petri/contract/social';
import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { authorColumns } from '../accounts/profiles';
import { idOrGuest, type Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { maySeeCatch } from '../catches/visibility';
import { notBlocked } from '../moderation/notBlocked';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import { isoTime } from '../platform/database/columns';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { notFound, orNotFound } from '../platform/errors';
import { holdVisibleCatch } from './holding';
import { comments } from './tables';

const viewerId = sql.placeholder('viewerId');

const commentsWhere = (name: string, where: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({ ...getTableColumns(comments), author: authorColumns, createdAt: isoTime(comments.createdAt) })
      .from(comments)
      .leftJoin(users, eq(users.id, comments.authorId))
      .where(and(eq(comments.catchId, sql.placeholder('catchId')), where))
      .orderBy(desc(comments.createdAt), desc(comments.id))
      .limit(sql.placeholder('limit')),
  );

const readOwn = commentsWhere(
  'own_comment',
  and(eq(comments.id, sql.placeholder('id')), eq(comments.authorId, viewerId)),
);
const readShown = commentsWhere(
  'comments_of_catch',
  and(
    or(eq(comments.status, 'visible'), eq(comments.authorId, viewerId)),
    notBlocked(viewerId, comments.authorId),
    beyond(comments.createdAt, comments.id, 'newest'),
  ),
);

export async function loadComments(
  context: AppContext,
  catchId: string,
  viewer: Viewer | null,
  page: PageQuery,
): Promise<Page<CatchComment>> {
  if (!(await maySeeCatch(context, catchId, viewer))) throw notFound();
  return readPage(page, 'createdAt', (place) =>
    readShown(context.db, { ...place, catchId, viewerId: idOrGuest(viewer) }),
  );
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
    return orNotFound((await readOwn(tx, { id, catchId, viewerId: authorId, limit: 1 }))[0]);
  });
}

export async function removeComment({ db }: AppContext, id: string, authorId: string): Promise<void> {
  const removed = await db
    .delete(comments)
    .where(and(eq(comments.id, id), eq(comments.authorId, authorId)))
    .returning({ id: comments.id });
  if (removed.length === 0) throw notFound();
}
