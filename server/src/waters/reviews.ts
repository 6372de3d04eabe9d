import { deleteReview, getOwnReview, listReviews, saveReview, type Review } from '@petri/contract/waterPage';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import { beyond, placeOf, toPage } from '../platform/database/paging';
import { orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { shownTo, toContribution } from './contributions';
import { waterById } from './reading';
import { reviews } from './tables';

const writtenBy = (authorId: string, waterId: string): SQL | undefined =>
  and(eq(reviews.authorId, authorId), eq(reviews.waterId, waterId));

export function reviewRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  async function read(where: SQL | undefined, limit: number): Promise<Review[]> {
    const rows = await db
      .select({
        ...getTableColumns(reviews),
        author: { id: users.id, displayName: users.displayName, avatarKey: users.avatarKey },
      })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.authorId))
      .where(where)
      .orderBy(desc(reviews.createdAt), desc(reviews.id))
      .limit(limit);
    return rows.map(toContribution);
  }
  const readOwn = async (authorId: string, waterId: string): Promise<Review | null> =>
    (await read(writtenBy(authorId, waterId), 1))[0] ?? null;

  router.handle(listReviews, async ({ params, query, viewer }) => {
    const where = and(
      eq(reviews.waterId, params.id),
      shownTo(viewer, reviews.authorId, reviews.status),
      beyond(reviews.createdAt, reviews.id, 'newest', placeOf(query.cursor)),
    );
    return toPage(await read(where, query.limit + 1), query.limit, (item) => item.createdAt);
  });

  router.handle(getOwnReview, async ({ params, viewer }) => ({
    review: await readOwn(viewer.id, params.id),
  }));

  router.handle(saveReview, async ({ params, body, viewer }) => {
    const { id: waterId } = await waterById(db, params.id);
    await db
      .insert(reviews)
      .values({ ...body, waterId, authorId: viewer.id, createdAt: context.now() })
      .onConflictDoUpdate({ target: [reviews.authorId, reviews.waterId], set: body });
    return orNotFound(await readOwn(viewer.id, waterId));
  });

  router.handle(deleteReview, async ({ params, viewer }) => {
    await db.delete(reviews).where(writtenBy(viewer.id, params.id));
  });
}
