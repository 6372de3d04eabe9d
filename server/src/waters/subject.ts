import { listWaterSpecies } from '@petri/contract/waterPage';
import {
  getWater,
  listSavedWaters,
  listWaterPreviews,
  mostSavedWaters,
  saveWater,
  searchWaters,
  unsaveWater,
} from '@petri/contract/waters';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '../platform/errors';
import type { Subject } from '../platform/subject';
import { maySeePicture, pictureRoutes } from './pictures';
import { previewsOf } from './previews';
import { speciesAt, waterById, watersSavedBy } from './reading';
import { reviewRoutes } from './reviews';
import { addWaterSamples } from './samples';
import { findWaters } from './search';
import { savedWaters } from './tables';

export const watersSubject: Subject = {
  routes(router, context) {
    const { db } = context;
    reviewRoutes(router, context);
    pictureRoutes(router, context);

    router.handle(searchWaters, async ({ query }) => ({
      items: await findWaters(context, query),
      nextCursor: null,
    }));
    router.handle(getWater, ({ params }) => waterById(db, params.id));
    router.handle(listWaterPreviews, async ({ query, viewer }) => ({
      items: await previewsOf(db, query.ids, viewer),
      nextCursor: null,
    }));
    router.handle(listWaterSpecies, async ({ params }) => ({
      items: await speciesAt(db, params.id),
      nextCursor: null,
    }));

    router.handle(listSavedWaters, async ({ viewer }) => ({
      items: await watersSavedBy(db, viewer.id),
      nextCursor: null,
    }));

    router.handle(saveWater, async ({ viewer, params }) => {
      const { id: waterId } = await waterById(db, params.id);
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
  photoAccess: maySeePicture,
  demo: addWaterSamples,
};
