import { foldText } from '@petri/contract/folding';
import { hideContent, listCases, restoreContent, type Target } from '@petri/contract/moderation';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { chatMessages } from '../chat/tables';
import { deletePhotos } from '../media/attachments';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import { languageOf, type Router } from '../platform/http/router';
import { reloadChatsWith } from './outdatedChats';
import { reportsOn } from './reporting';
import { reports } from './tables';
import { readContent, setHidden } from './targets';

const neutralName = 'Angler';
const reasonsShown = 10;

const reportsOfCase = sql`reports peer where peer.target_id = reports.target_id
  and peer.target_type = reports.target_type and peer.state = reports.state`;

async function closeReports(tx: Database, target: Target, state: 'actioned' | 'dismissed'): Promise<void> {
  const closed = await tx
    .update(reports)
    .set({ state })
    .where(and(reportsOn(target), ne(reports.state, 'dismissed')))
    .returning({ id: reports.id });
  orNotFound(closed[0]);
}

async function resetProfile(tx: Database, id: string, profileResetReason: string): Promise<void> {
  await tx
    .update(users)
    .set({ displayName: neutralName, foldedName: foldText(neutralName), avatarKey: null, profileResetReason })
    .where(eq(users.id, id));
  await deletePhotos(tx, { purpose: 'avatar', refId: id });
  await reloadChatsWith(tx, eq(chatMessages.senderId, id));
}

export function decisionRoutes(router: Router, { db }: AppContext): void {
  router.handle(listCases, async ({ query, request }) => {
    // The newest report on a target stands for its case.
    const rows = await db
      .select({
        id: reports.id,
        targetType: reports.targetType,
        targetId: reports.targetId,
        createdAt: reports.createdAt,
        reportCount: sql<number>`(select count(*)::integer from ${reportsOfCase})`,
        reasons: sql<
          string[]
        >`array(select peer.reason from ${reportsOfCase} order by peer.created_at desc limit ${reasonsShown})`,
      })
      .from(reports)
      .where(
        and(
          eq(reports.state, query.state),
          beyond(reports.createdAt, reports.id, 'newest', placeOf(query.cursor)),
          sql`not exists (select from ${reportsOfCase} and (peer.created_at, peer.id) > (reports.created_at, reports.id))`,
        ),
      )
      .orderBy(desc(reports.createdAt), desc(reports.id))
      .limit(query.limit + 1);
    const cases = await Promise.all(
      rows.map(async (row) => ({
        ...row,
        createdAt: row.createdAt.toISOString(),
        content: await readContent(db, row, languageOf(request)),
      })),
    );
    return toPage(cases, query.limit, (item) => item.createdAt);
  });

  router.handle(hideContent, ({ body }) =>
    db.transaction(async (tx) => {
      if (body.targetType === 'profile') await resetProfile(tx, body.targetId, body.reason);
      else await setHidden(tx, body, true, body.reason);
      await closeReports(tx, body, 'actioned');
    }),
  );

  router.handle(restoreContent, ({ body }) =>
    db.transaction(async (tx) => {
      await setHidden(tx, body, false);
      await closeReports(tx, body, 'dismissed');
    }),
  );
}
