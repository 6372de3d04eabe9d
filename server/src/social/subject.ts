import {
  addComment,
  deleteComment,
  getFeed,
  likeCatch,
  listComments,
  unlikeCatch,
} from '@petri/contract/social';
import type { Subject } from '../platform/subject';
import { loadComments, removeComment, storeComment } from './comments';
import { loadFeed } from './feed';
import { addLike, removeLike } from './likes';
import { addSampleReactions } from './samples';

export const socialSubject: Subject = {
  routes(router, context) {
    router.handle(getFeed, ({ query, viewer }) => loadFeed(context, viewer, query));
    router.handle(likeCatch, ({ params, viewer }) => addLike(context, params.id, viewer.id));
    router.handle(unlikeCatch, ({ params, viewer }) => removeLike(context, params.id, viewer.id));
    router.handle(listComments, ({ params, query, viewer }) =>
      loadComments(context, params.id, viewer, query),
    );
    router.handle(addComment, ({ params, body, viewer }) =>
      storeComment(context, params.id, viewer.id, body),
    );
    router.handle(deleteComment, ({ params, viewer }) => removeComment(context, params.id, viewer.id));
  },
  demo: addSampleReactions,
};
