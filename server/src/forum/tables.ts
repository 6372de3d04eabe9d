import { forumCategories, threadStatuses } from '@petri/contract/forum';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { formerUser } from '../accounts/userColumns';
import { contentStatuses, instant } from '../platform/database/columns';

export const forumThreads = pgTable(
  'forum_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text({ enum: forumCategories }).notNull(),
    authorId: formerUser(),
    title: text().notNull(),
    status: text({ enum: threadStatuses }).notNull().default('open'),
    hiddenReason: text(),
    lastPostAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.category, table.lastPostAt, table.id), index().on(table.authorId)],
);

/** A thread's opening post has the thread's id. */
export const forumPosts = pgTable(
  'forum_posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => forumThreads.id, { onDelete: 'cascade' }),
    authorId: formerUser(),
    text: text().notNull(),
    status: text({ enum: contentStatuses }).notNull().default('visible'),
    hiddenReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.threadId, table.createdAt, table.id), index().on(table.authorId)],
);
