import {
  getWater,
  listSavedWaters,
  mostSavedWaters,
  saveWater,
  searchWaters,
  unsaveWater,
} from '@petri/contract/waters';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError, orNotFound } from '../platform/errors';
import type { Subject } from '../platform/subject';
import { findWaters, toWater } from './search';
import { savedWaters, waters } from './tables';

export const watersSubject: Subject = {
  routes(router, context) {
    const { db } = context;
    const waterById = async (id: string): Promise<typeof waters.$inferSelect> =>
      orNotFound((await db.select().from(waters).where(eq(waters.id, id)))[0]);

    router.handle(searchWaters, async ({ query }) => ({
      items: await findWaters(db, query),
      nextCursor: null,
    }));
    router.handle(getWater, async ({ params }) => toWater(await waterById(params.id)));

    router.handle(listSavedWaters, async ({ viewer }) => {
      const rows = await db
        .select({ water: waters })
        .from(savedWaters)
        .innerJoin(waters, eq(waters.id, savedWaters.waterId))
        .where(eq(savedWaters.userId, viewer.id))
        .orderBy(savedWaters.createdAt, savedWaters.waterId);
      return { items: rows.map(({ water }) => toWater(water)), nextCursor: null };
    });

    router.handle(saveWater, async ({ viewer, params }) => {
      const { id: waterId } = await waterById(params.id);
      const others = await db.$count(
        savedWaters,
        and(eq(savedWaters.userId, viewer.id), ne(savedWaters.waterId, waterId)),
      );
      if (others >= mostSavedWaters) {
        throw new ApiError(409, 'too_many_saved_waters', {
          en: `You can save ${mostSavedWaters} waters. Remove one first.`,
          de: `Du kannst dir ${mostSavedWaters} Gewässer merken. Entferne zuerst eines.`,
        });
      }
      await db
        .insert(savedWaters)
        .values({ userId: viewer.id, waterId, createdAt: context.now() })
        .onConflictDoNothing();
    });

    router.handle(unsaveWater, async ({ viewer, params }) => {
      await db
        .delete(savedWaters)
        .where(and(eq(savedWaters.userId, viewer.id), eq(savedWaters.waterId, params.id)));
    });
  },

  async demo({ anglers, waterIds, call }) {
    for (const id of waterIds.slice(0, 4)) {
      for (const angler of [anglers.pro, anglers.angler]) await call(angler, saveWater, { params: { id } });
    }
  },
};
