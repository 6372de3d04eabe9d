import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { federatedIdentities, sessions, users } from '../accounts/tables';
import { follows } from '../anglers/tables';
import { purchases, sandboxOrders } from '../billing/tables';
import { catches } from '../catches/tables';
import { chatMessages } from '../chat/tables';
import { clubs } from '../clubs/tables';
import { feedback } from '../feedback/tables';
import { forumPosts, forumThreads } from '../forum/tables';
import { media } from '../media/tables';
import { blocks, reports } from '../moderation/tables';
import { mutedNotifications, notifications, pushRegistrations } from '../notifications/tables';
import { comments, likes } from '../social/tables';
import { reviews, savedWaters, waterPhotos, waters } from '../waters/tables';

/** One file of the download: the rows of a table that belong to the user. */
export interface Part {
  /** The column that names the user, or their session. */
  owner: PgColumn;
  /** Unique among the user's rows, which are read a page at a time in this order. */
  order: PgColumn[];
  /** Secrets and search keys, which stay out. */
  without?: PgColumn[];
  /** Names for ids, so that the file makes sense by itself. */
  names?: Record<string, SQL>;
}

const nameIn = (table: typeof waters | typeof clubs, id: PgColumn): SQL =>
  sql`(select ${table.name} from ${table} where ${eq(table.id, id)})`;
const anglerName = (id: PgColumn): SQL =>
  sql`(select ${users.displayName} from ${users} where ${eq(users.id, id)})`;
const byTime = (table: { createdAt: PgColumn; id: PgColumn }): PgColumn[] => [table.createdAt, table.id];

export const photosPart: Part = { owner: media.ownerId, order: [media.key] };

/** By file name. A test fails for a table that refers to users and is missing here. */
export const parts: Record<string, Part> = {
  profile: {
    owner: users.id,
    order: [users.id],
    without: [users.passwordHash, users.foldedName],
    names: { clubName: nameIn(clubs, users.clubId) },
  },
  'sign-in-providers': {
    owner: federatedIdentities.userId,
    order: [federatedIdentities.issuer, federatedIdentities.subject],
  },
  sessions: { owner: sessions.userId, order: [sessions.id], without: [sessions.tokenHash] },
  'push-registrations': { owner: pushRegistrations.sessionId, order: [pushRegistrations.sessionId] },
  catches: {
    owner: catches.ownerId,
    order: byTime(catches),
    without: [catches.localHour, catches.localMonth],
    names: { waterName: nameIn(waters, catches.waterId) },
  },
  photos: photosPart,
  likes: { owner: likes.userId, order: [likes.catchId] },
  comments: { owner: comments.authorId, order: byTime(comments) },
  following: {
    owner: follows.followerId,
    order: [follows.followeeId],
    names: { followeeName: anglerName(follows.followeeId) },
  },
  blocked: {
    owner: blocks.blockerId,
    order: [blocks.blockedId],
    names: { blockedName: anglerName(blocks.blockedId) },
  },
  'saved-waters': {
    owner: savedWaters.userId,
    order: [savedWaters.waterId],
    names: { waterName: nameIn(waters, savedWaters.waterId) },
  },
  reviews: {
    owner: reviews.authorId,
    order: [reviews.waterId],
    names: { waterName: nameIn(waters, reviews.waterId) },
  },
  'water-pictures': {
    owner: waterPhotos.uploaderId,
    order: byTime(waterPhotos),
    names: { waterName: nameIn(waters, waterPhotos.waterId) },
  },
  'forum-threads': { owner: forumThreads.authorId, order: byTime(forumThreads) },
  'forum-posts': { owner: forumPosts.authorId, order: byTime(forumPosts) },
  'chat-messages': {
    owner: chatMessages.senderId,
    order: [chatMessages.sentAt, chatMessages.id],
    names: { clubName: nameIn(clubs, chatMessages.clubId) },
  },
  notifications: { owner: notifications.userId, order: byTime(notifications) },
  'muted-notifications': { owner: mutedNotifications.userId, order: [mutedNotifications.type] },
  purchases: { owner: purchases.userId, order: [purchases.id] },
  'sandbox-orders': { owner: sandboxOrders.userId, order: [sandboxOrders.id] },
  reports: { owner: reports.reporterId, order: byTime(reports) },
  feedback: { owner: feedback.userId, order: byTime(feedback) },
};
