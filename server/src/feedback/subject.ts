import { hourMs } from '@petri/contract/berlinTime';
import { listFeedback, sendFeedback, uploadScreenshot } from '@petri/contract/feedback';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { authorColumns } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { attachPhotos } from '../media/attachments';
import { storeUpload } from '../media/upload';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { Subject } from '../platform/subject';
import { feedback } from './tables';

const feedbackPerUser: RateLimit = { name: 'feedback', max: 30, windowMs: hourMs };
const screenshotsPerUser: RateLimit = { ...feedbackPerUser, name: 'screenshots' };

export const feedbackSubject: Subject = {
  routes(router, context) {
    router.handle(uploadScreenshot, async ({ viewer, request }) => {
      await spend(context, screenshotsPerUser, viewer.id);
      return { key: await storeUpload(context, viewer.id, request) };
    });

    router.handle(sendFeedback, async ({ body, viewer }) => {
      await spend(context, feedbackPerUser, viewer.id);
      const id = randomUUID();
      await context.db.transaction(async (tx) => {
        await tx.insert(feedback).values({ ...body, id, userId: viewer.id, createdAt: context.now() });
        if (body.screenshotKey)
          await attachPhotos(
            tx,
            { purpose: 'feedback', refId: id },
            viewer.id,
            [body.screenshotKey],
            'screenshotKey',
          );
      });
    });

    router.handle(listFeedback, async ({ query }) => {
      const rows = await context.db
        .select({ ...getTableColumns(feedback), author: authorColumns })
        .from(feedback)
        .innerJoin(users, eq(users.id, feedback.userId))
        .where(beyond(feedback.createdAt, feedback.id, 'newest', placeOf(query.cursor)))
        .orderBy(desc(feedback.createdAt), desc(feedback.id))
        .limit(query.limit + 1);
      const items = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
      return toPage(items, query.limit, (item) => item.createdAt);
    });
  },
  photoAccess: async (_context, { purpose }, viewer) =>
    purpose === 'feedback' && viewer?.role === 'moderator',
};
