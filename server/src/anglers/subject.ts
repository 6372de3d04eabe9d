import {
  editProfile,
  followAngler,
  getAngler,
  listTowns,
  searchAnglers,
  unfollowAngler,
} from '@petri/contract/anglers';
import { and, eq } from 'drizzle-orm';
import { loadProfile } from '../accounts/profiles';
import { ApiError } from '../platform/errors';
import type { Subject } from '../platform/subject';
import { searchTowns } from '../towns/towns';
import { changeProfile } from './editing';
import { loadAngler } from './reading';
import { addSampleHomes } from './samples';
import { findAnglers } from './search';
import { follows } from './tables';

const townsShown = 8;

export const anglersSubject: Subject = {
  routes(router, context) {
    router.handle(getAngler, ({ params, viewer }) => loadAngler(context, params.id, viewer));
    router.handle(searchAnglers, ({ query, viewer }) => findAnglers(context, viewer, query));
    router.handle(listTowns, ({ query }) => ({ items: searchTowns(query.q, townsShown), nextCursor: null }));
    router.handle(editProfile, async ({ body, viewer }) => {
      await changeProfile(context, viewer.id, body);
      return loadProfile(context, viewer.id);
    });
    router.handle(followAngler, async ({ params, viewer }) => {
      if (params.id === viewer.id)
        throw new ApiError(400, 'self_follow', {
          en: 'You cannot follow yourself.',
          de: 'Du kannst dir nicht selbst folgen.',
        });
      const { id: followeeId } = await loadAngler(context, params.id, viewer);
      await context.db
        .insert(follows)
        .values({ followerId: viewer.id, followeeId, createdAt: context.now() })
        .onConflictDoNothing();
    });
    router.handle(unfollowAngler, async ({ params, viewer }) => {
      await context.db
        .delete(follows)
        .where(and(eq(follows.followerId, viewer.id), eq(follows.followeeId, params.id)));
    });
  },
  photoAccess: (_context, { purpose }) => Promise.resolve(purpose === 'avatar'),
  demo: addSampleHomes,
};
