import { blockAngler, listBlocked, unblockAngler } from '@petri/contract/moderation';
import { and, desc, eq, or } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { follows } from '../anglers/tables';
import type { AppContext } from '../platform/context';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { invalidField, notFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { reloadChatsOf } from './outdatedChats';
import { blocks } from './tables';

const following = (followerId: string, followeeId: string) =>
  and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));

export function blockingRoutes(router: Router, { db, now }: AppContext): void {
  router.handle(blockAngler, async ({ params: { id }, viewer }) => {
    if (id === viewer.id)
      throw invalidField('id', {
        en: 'You cannot block yourself.',
        de: 'Du kannst dich nicht selbst blockieren.',
      });
    if ((await db.$count(users, eq(users.id, id))) === 0) throw notFound();
    await db.transaction(async (tx) => {
      const added = await tx
        .insert(blocks)
        .values({ blockerId: viewer.id, blockedId: id, createdAt: now() })
        .onConflictDoNothing()
        .returning();
      await tx.delete(follows).where(or(following(viewer.id, id), following(id, viewer.id)));
      if (added.length > 0) await reloadChatsOf(tx, [viewer.id, id]);
    });
  });

  router.handle(unblockAngler, ({ params: { id }, viewer }) =>
    db.transaction(async (tx) => {
      const lifted = await tx
        .delete(blocks)
        .where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, id)))
        .returning();
      if (lifted.length > 0) await reloadChatsOf(tx, [viewer.id, id]);
    }),
  );

  router.handle(listBlocked, async ({ query, viewer }) => {
    const rows = await db
      .select({ ...authorColumns, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, viewer.id),
          beyond(blocks.createdAt, blocks.blockedId, 'newest', placeOf(query.cursor)),
        ),
      )
      .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => row.blockedAt.toISOString());
  });
}
