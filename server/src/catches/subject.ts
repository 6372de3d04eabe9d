import {
  deleteCatch,
  getCatch,
  listAnglerCatches,
  listWaterCatches,
  saveCatch,
} from '@petri/contract/catches';
import { and, eq, sql } from 'drizzle-orm';
import type { Subject } from '../platform/subject';
import { catchLister, loadCatch } from './reading';
import { catches } from './tables';
import { maySeeCatch } from './visibility';
import { removeCatch, storeCatch } from './writing';

const id = sql.placeholder('id');
const catchesOfAngler = catchLister('catches_of_angler', eq(catches.ownerId, id));
const catchesAtWater = catchLister(
  'catches_at_water',
  and(eq(catches.waterId, id), sql`${catches.status} = 'published'`),
);

export const catchesSubject: Subject = {
  routes(router, context) {
    router.handle(saveCatch, async ({ params, body, viewer }) => {
      await storeCatch(context, params.id, viewer.id, body);
      return loadCatch(context, params.id, viewer);
    });
    router.handle(getCatch, ({ params, viewer }) => loadCatch(context, params.id, viewer));
    router.handle(deleteCatch, ({ params, viewer }) => removeCatch(context, params.id, viewer.id));
    router.handle(listAnglerCatches, ({ params, query, viewer }) =>
      catchesOfAngler(context, viewer, query, params),
    );
    router.handle(listWaterCatches, ({ params, query, viewer }) =>
      catchesAtWater(context, viewer, query, params),
    );
  },
  photoAccess: async (context, { purpose, refId }, viewer) =>
    purpose === 'catch' && maySeeCatch(context, refId, viewer),
};
