import { foldText } from '@petri/contract/folding';
import {
  banAngler,
  hideContent,
  liftBan,
  listCases,
  restoreContent,
  type Target,
} from '@petri/contract/moderation';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { deletePhotos } from '../media/attachments';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { invalidField, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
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

async function resetProfile(tx: Database, id: string): Promise<void> {
  await tx
    .update(users)
    .set({ displayName: neutralName, foldedName: foldText(neutralName), avatarKey: null })
    .where(eq(users.id, id));
  await deletePhotos(tx, { purpose: 'avatar', refId: id });
}

export function decisionRoutes(router: Router, { db, now }: AppContext): void {
  router.handle(listCases, async ({ query }) => {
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
        content: await readContent(db, row),
      })),
    );
    return toPage(cases, query.limit, (item) => item.createdAt);
  });

  router.handle(hideContent, ({ body }) =>
    db.transaction(async (tx) => {
      if (body.targetType === 'profile') await resetProfile(tx, body.targetId);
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

  async function setBan(id: string, bannedUntil: Date | null, banReason: string | null): Promise<void> {
    const changed = await db
      .update(users)
      .set({ bannedUntil, banReason })
      .where(eq(users.id, id))
      .returning({ id: users.id });
    orNotFound(changed[0]);
  }

  router.handle(banAngler, ({ params, body, viewer }) => {
    const until = new Date(body.until);
    if (until <= now())
      throw invalidField('until', {
        en: 'Choose a time in the future.',
        de: 'Wähle einen Zeitpunkt in der Zukunft.',
      });
    if (params.id === viewer.id)
      throw invalidField('id', {
        en: 'You cannot ban yourself.',
        de: 'Du kannst dich nicht selbst sperren.',
      });
    return setBan(params.id, until, body.reason);
  });
  router.handle(liftBan, ({ params }) => setBan(params.id, null, null));
}
