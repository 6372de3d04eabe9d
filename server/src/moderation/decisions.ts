import { foldText } from '@petri/contract/folding';
import { hideContent, listCases, restoreContent, type Target } from '@petri/contract/moderation';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { chatMessages } from '../chat/tables';
import { deletePhotos } from '../media/attachments';
import type { AppContext } from '../platform/context';
import { isoTime } from '../platform/database/columns';
import type { Database } from '../platform/database/database';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import { languageOf, type Router } from '../platform/http/router';
import { reloadChatsWith } from './outdatedChats';
import { reportsOn } from './reporting';
import { reports } from './tables';
import { setHidden, withContent } from './targets';

const neutralName = 'Angler';
const reasonsShown = 10;

const reportsOfCase = sql`reports peer where peer.target_id = reports.target_id
  and peer.target_type = reports.target_type and peer.state = reports.state`;

// The newest report on a target stands for its case.
const readCases = prepared('moderation_cases', (db) =>
  db
    .select({
      id: reports.id,
      targetType: reports.targetType,
      targetId: reports.targetId,
      createdAt: isoTime(reports.createdAt),
      reportCount: sql<number>`(select count(*)::integer from ${reportsOfCase})`,
      reasons: sql<string[]>`array(
        select peer.reason from ${reportsOfCase} order by peer.created_at desc limit ${reasonsShown})`,
    })
    .from(reports)
    .where(
      and(
        eq(reports.state, sql.placeholder('state')),
        beyond(reports.createdAt, reports.id, 'newest'),
        sql`not exists (select from ${reportsOfCase} and (peer.created_at, peer.id) > (reports.created_at, reports.id))`,
      ),
    )
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(sql.placeholder('limit')),
);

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
  router.handle(listCases, ({ query, request }) =>
    readPage(query, 'createdAt', async (place) =>
      withContent(db, await readCases(db, { ...place, state: query.state }), languageOf(request)),
    ),
  );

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
