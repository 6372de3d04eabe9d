import { minuteMs } from '@petri/contract/berlinTime';
import { getSpeciesStatistics, getWaterStatistics } from '@petri/contract/communityStatistics';
import { eq, sql } from 'drizzle-orm';
import { notFound } from '../platform/errors';
import { recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { waters } from '../waters/tables';
import { communityFiguresOf } from './figures';

export const communityStatisticsSubject: Subject = {
  routes(router, context) {
    router.handle(getWaterStatistics, async ({ params, query }) => {
      const answer = await communityFiguresOf(context, { waterId: params.id, species: query.species });
      if (!answer.enoughData && !(await context.db.$count(waters, eq(waters.id, params.id))))
        throw notFound();
      return answer;
    });
    router.handle(getSpeciesStatistics, ({ params }) => communityFiguresOf(context, { species: params.key }));
  },
  jobs: [
    // Figures are exact without this. It keeps the number of catches small that a read has to take off.
    recurringJob('statistics.age_out', 10 * minuteMs, ({ db, now }) =>
      db.transaction((tx) => tx.execute(sql`select age_out_catches(${now().toISOString()})`)),
    ),
  ],
};
