import { hourMs } from '@petri/contract/berlinTime';
import {
  getThread,
  listPosts,
  listThreads,
  lockThread,
  openThread,
  replyToThread,
} from '@petri/contract/forum';
import { idOrGuest } from '../accounts/sessions';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { Subject } from '../platform/subject';
import { loadThread, postsOfThread, threadsOfCategory } from './reading';
import { addSampleThreads } from './samples';
import { setLocked, storeReply, storeThread } from './writing';

const postLimit: RateLimit = { name: 'forum.post', max: 120, windowMs: hourMs };

export const forumSubject: Subject = {
  routes(router, context) {
    const { db } = context;
    router.handle(listThreads, ({ query, viewer }) => threadsOfCategory(db, idOrGuest(viewer), query));
    router.handle(getThread, ({ params, viewer }) => loadThread(db, idOrGuest(viewer), params.id));
    router.handle(listPosts, ({ params, query, viewer }) =>
      postsOfThread(db, idOrGuest(viewer), params.id, query),
    );
    router.handle(openThread, async ({ body, viewer }) => {
      await spend(context, postLimit, viewer.id);
      return storeThread(context, viewer.id, body);
    });
    router.handle(replyToThread, async ({ params, body, viewer }) => {
      await spend(context, postLimit, viewer.id);
      return storeReply(context, viewer.id, params.id, body);
    });
    router.handle(lockThread, ({ params, body }) => setLocked(context, params.id, body.locked));
  },
  demo: addSampleThreads,
};
