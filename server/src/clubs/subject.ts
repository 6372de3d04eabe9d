import { dayMs } from '@petri/contract/berlinTime';
import { addClub, getClub, joinClub, leaveClub, searchClubMembers, searchClubs } from '@petri/contract/clubs';
import { foldText } from '@petri/contract/folding';
import { and, eq, like, ne } from 'drizzle-orm';
import { authorColumns, loadProfile } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { importFiles } from '../importing/command';
import { notBlocked } from '../moderation/notBlocked';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { Subject } from '../platform/subject';
import { clubById, ensureClub, findClubs } from './directory';
import { importClubs } from './importClubs';
import { notAMember } from './notAMember';

const additionsPerUser: RateLimit = { name: 'clubs', max: 20, windowMs: dayMs };
const mostSuggestions = 8;

export const clubsSubject: Subject = {
  routes(router, context) {
    const { db } = context;
    router.handle(searchClubs, ({ query }) => findClubs(db, query.q, query));
    router.handle(getClub, ({ params }) => clubById(db, params.id));
    router.handle(addClub, async ({ body, viewer }) => {
      await spend(context, additionsPerUser, viewer.id);
      return (await ensureClub(db, body)).club;
    });
    router.handle(joinClub, async ({ params, viewer }) => {
      const club = await clubById(db, params.id);
      await db.update(users).set({ clubId: club.id }).where(eq(users.id, viewer.id));
      return loadProfile(context, viewer.id);
    });
    router.handle(leaveClub, async ({ params, viewer }) => {
      await db
        .update(users)
        .set({ clubId: null })
        .where(and(eq(users.id, viewer.id), eq(users.clubId, params.id)));
      return loadProfile(context, viewer.id);
    });
    router.handle(searchClubMembers, async ({ params, query, viewer }) => {
      if (viewer.clubId !== params.id) throw notAMember();
      const items = await db
        .select(authorColumns)
        .from(users)
        .where(
          and(
            eq(users.clubId, params.id),
            ne(users.id, viewer.id),
            like(users.foldedName, `%${foldText(query.q)}%`),
            notBlocked(viewer.id, users.id),
          ),
        )
        .orderBy(users.foldedName)
        .limit(mostSuggestions);
      return { items, nextCursor: null };
    });
  },
  commands: [
    {
      name: 'import clubs',
      description: 'Adds clubs from a CSV file with the columns name and region.',
      arguments: '<file...>',
      run: ({ db }, call) => importFiles(call, (path, report) => importClubs(db, path, report)),
    },
  ],
};
