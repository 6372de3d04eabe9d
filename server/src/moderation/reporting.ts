import { hourMs } from '@petri/contract/berlinTime';
import { createReport, type Target } from '@petri/contract/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { onlyRow } from '../platform/database/database';
import { invalidField, orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { spend, type RateLimit } from '../platform/rateLimit';
import { reports } from './tables';
import { lockVisible, setHidden } from './targets';

const reportsThatHide = 3;
const reportsPerUser: RateLimit = { name: 'reports', max: 100, windowMs: hourMs };

export function reportsOn({ targetType, targetId }: Target): SQL | undefined {
  return and(eq(reports.targetId, targetId), eq(reports.targetType, targetType));
}

export function reportingRoutes(router: Router, context: AppContext): void {
  router.handle(createReport, async ({ body, viewer }) => {
    await spend(context, reportsPerUser, viewer.id);
    return context.db.transaction(async (tx) => {
      const { authorId } = orNotFound(await lockVisible(tx, body, viewer));
      if (authorId === viewer.id)
        throw invalidField('targetId', {
          en: 'You cannot report yourself.',
          de: 'Du kannst dich nicht selbst melden.',
        });
      const opened = { reason: body.reason, state: 'open', createdAt: context.now() } as const;
      const stored = await tx
        .insert(reports)
        .values({ ...body, ...opened, reporterId: viewer.id })
        .onConflictDoUpdate({
          target: [reports.targetId, reports.targetType, reports.reporterId],
          set: opened,
        })
        .returning();
      const open = await tx.$count(reports, and(reportsOn(body), eq(reports.state, 'open')));
      if (open >= reportsThatHide) await setHidden(tx, body, true);
      return onlyRow(stored);
    });
  });
}
