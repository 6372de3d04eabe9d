import { deleteReview, getOwnReview, listReviews, saveReview, type Review } from '@petri/contract/waterPage';
import { and, desc, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import { idOrGuest } from '../accounts/sessions';
import { users } from '../accounts/tables';
import type { AppContext } from '../platform/context';
import { beyond, readPage } from '../platform/database/paging';
import { prepared } from '../platform/database/prepared';
import { orNotFound } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { shownToViewer, toContribution } from './contributions';
import { waterById } from './reading';
import { reviews } from './tables';

const writtenBy = (authorId: string | Placeholder, waterId: string | Placeholder): SQL | undefined =>
  and(eq(reviews.authorId, authorId), eq(reviews.waterId, waterId));

const reviewsWhere = (name: string, where: SQL | undefined) =>
  prepared(name, (db) =>
    db
      .select({ ...getTableColumns(reviews), author: authorColumns })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.authorId))
      .where(where)
      .orderBy(desc(reviews.createdAt), desc(reviews.id))
      .limit(sql.placeholder('limit')),
  );

const readOne = reviewsWhere(
  'own_review',
  writtenBy(sql.placeholder('authorId'), sql.placeholder('waterId')),
);
const readAtWater = reviewsWhere(
  'reviews_of_water',
  and(
    eq(reviews.waterId, sql.placeholder('waterId')),
    shownToViewer(reviews.authorId, reviews.status),
    beyond(reviews.createdAt, reviews.id, 'newest'),
  ),
);

export function reviewRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  const readOwn = async (authorId: string, waterId: string): Promise<Review | null> =>
    (await readOne(db, { authorId, waterId, limit: 1 })).map(toContribution)[0] ?? null;

  router.handle(listReviews, ({ params, query, viewer }) =>
    readPage(query, 'createdAt', async (place) =>
      (await readAtWater(db, { ...place, waterId: params.id, viewerId: idOrGuest(viewer) })).map(
        toContribution,
      ),
    ),
  );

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
