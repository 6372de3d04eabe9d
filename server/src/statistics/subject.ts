import {
  getBeatenBests,
  getMyStatistics,
  getYearCsv,
  getYearTotals,
  listCountedCatches,
} from '@petri/contract/statistics';
import { catchLister } from '../catches/reading';
import { languageOf } from '../platform/http/router';
import type { Subject } from '../platform/subject';
import { beatenBests } from './beatenBests';
import { personalStatistics } from './figures';
import { selected, selectionValues } from './selection';
import { yearCsv, yearTotals } from './yearList';

const countedCatches = catchLister('counted_catches', selected);

export const statisticsSubject: Subject = {
  routes(router, context) {
    router.handle(getMyStatistics, ({ query, viewer }) => personalStatistics(context, viewer.id, query));
    router.handle(listCountedCatches, ({ query, viewer }) =>
      countedCatches(context, viewer, query, selectionValues(viewer.id, query, context.now())),
    );
    router.handle(getBeatenBests, ({ params, viewer }) => beatenBests(context.db, viewer.id, params.id));
    router.handle(getYearTotals, ({ params, viewer }) => yearTotals(context, viewer.id, params.year));
    router.handle(getYearCsv, async ({ params, viewer, request, reply }) => {
      const csv = await yearCsv(context, viewer.id, params.year, languageOf(request));
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="petri-${params.year}.csv"`);
      return csv;
    });
  },
};
