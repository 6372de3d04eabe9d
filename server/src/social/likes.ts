import type { LikeState } from '@petri/contract/social';
import { and, eq } from 'drizzle-orm';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import { holdVisibleCatch } from './holding';
import { likes } from './tables';

export function addLike(context: AppContext, catchId: string, userId: string): Promise<LikeState> {
  return context.db.transaction(async (tx) => {
    const { likeCount } = await holdVisibleCatch(tx, catchId, userId);
    const added = await tx
      .insert(likes)
      .values({ catchId, userId, createdAt: context.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0) await queueNotification(tx, { type: 'like', catchId, actorId: userId });
    return { likeCount: likeCount + added.length, likedByMe: true };
  });
}

export function removeLike({ db }: AppContext, catchId: string, userId: string): Promise<LikeState> {
  return db.transaction(async (tx) => {
    const { likeCount } = await holdVisibleCatch(tx, catchId, userId);
    const removed = await tx
      .delete(likes)
      .where(and(eq(likes.catchId, catchId), eq(likes.userId, userId)))
      .returning();
    return { likeCount: likeCount - removed.length, likedByMe: false };
  });
}
