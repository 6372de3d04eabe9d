import type { ForumPost, ForumThread, openThread, replyToThread } from '@petri/contract/forum';
import type { ParsedInput } from '@petri/contract/route';
import { and, eq, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import { ApiError, invalidField, orNotFound } from '../platform/errors';
import { findOwnPost, loadThread } from './reading';
import { forumPosts, forumThreads } from './tables';

const idTaken = (): ApiError =>
  invalidField('id', { en: 'This id is already in use.', de: 'Diese ID ist schon vergeben.' });

const threadLocked = (): ApiError =>
  new ApiError(409, 'thread_locked', {
    en: 'This thread takes no more replies.',
    de: 'In diesem Thema sind keine Antworten mehr möglich.',
  });

export function storeThread(
  { db, now }: AppContext,
  authorId: string,
  { id = randomUUID(), category, title, text }: ParsedInput<typeof openThread>['body'],
): Promise<ForumThread> {
  return db.transaction(async (tx) => {
    const createdAt = now();
    await tx
      .insert(forumThreads)
      .values({ id, category, title, authorId, createdAt, lastPostAt: createdAt })
      .onConflictDoNothing();
    await tx.insert(forumPosts).values({ id, threadId: id, text, authorId, createdAt }).onConflictDoNothing();
    if ((await findOwnPost(tx, authorId, id))?.threadId !== id) throw idTaken();
    return loadThread(tx, authorId, id);
  });
}

export function storeReply(
  { db, now }: AppContext,
  authorId: string,
  threadId: string,
  { id = randomUUID(), text }: ParsedInput<typeof replyToThread>['body'],
): Promise<ForumPost> {
  return db.transaction(async (tx) => {
    // Replies and locking take turns, so no reply slips in after the lock.
    await tx
      .select({ id: forumThreads.id })
      .from(forumThreads)
      .where(eq(forumThreads.id, threadId))
      .for('update');
    const thread = await loadThread(tx, authorId, threadId);
    const resent = await findOwnPost(tx, authorId, id);
    if (resent?.threadId === threadId) return resent;
    if (thread.status !== 'open') throw threadLocked();

    const createdAt = now();
    const stored = await tx
      .insert(forumPosts)
      .values({ id, threadId, text, authorId, createdAt })
      .onConflictDoNothing()
      .returning({ id: forumPosts.id });
    if (stored.length === 0) throw idTaken();
    await tx.update(forumThreads).set({ lastPostAt: createdAt }).where(eq(forumThreads.id, threadId));

    const posters = await tx
      .selectDistinct({ id: forumPosts.authorId })
      .from(forumPosts)
      .where(eq(forumPosts.threadId, threadId));
    const recipientIds = posters.flatMap((poster) => poster.id ?? []);
    await queueNotification(tx, {
      type: 'reply',
      actorId: authorId,
      refId: threadId,
      sourceId: id,
      recipientIds,
    });
    return orNotFound(await findOwnPost(tx, authorId, id));
  });
}

export async function setLocked({ db }: AppContext, threadId: string, locked: boolean): Promise<void> {
  const [changed] = await db
    .update(forumThreads)
    .set({ status: locked ? 'locked' : 'open' })
    .where(and(eq(forumThreads.id, threadId), ne(forumThreads.status, 'hidden')))
    .returning({ id: forumThreads.id });
  orNotFound(changed);
}
