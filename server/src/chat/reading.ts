import { chatLimits, type ChatMessage } from '@petri/contract/chat';
import { and, asc, desc, eq, getTableColumns, gt, lt, or, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import type { Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { chatMessages } from './tables';

/** The one rule for who reads a message and sees its photo, among the members of its club. */
function messageVisibleTo(viewerId: string): SQL | undefined {
  return and(
    or(eq(chatMessages.status, 'visible'), eq(chatMessages.senderId, viewerId)),
    notBlocked(viewerId, chatMessages.senderId),
  );
}

async function read(
  db: Database,
  viewer: Viewer,
  range: SQL | undefined,
  order: SQL,
): Promise<ChatMessage[]> {
  if (!viewer.clubId) return [];
  const rows = await db
    .select({ ...getTableColumns(chatMessages), sender: authorColumns })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, chatMessages.senderId))
    .where(and(eq(chatMessages.clubId, viewer.clubId), range, messageVisibleTo(viewer.id)))
    .orderBy(order)
    .limit(chatLimits.page + 1);
  return rows.map(({ clubId, sentAt, ...row }) => ({
    ...row,
    groupId: clubId,
    sentAt: sentAt.toISOString(),
  }));
}

/** The next few messages of the viewer's club. More than a page means that others may follow. */
export function messagesAfter(db: Database, viewer: Viewer, sequence: number): Promise<ChatMessage[]> {
  return read(db, viewer, gt(chatMessages.sequence, sequence), asc(chatMessages.sequence));
}

export async function messageById(
  db: Database,
  viewer: Viewer,
  id: string,
): Promise<ChatMessage | undefined> {
  return (await read(db, viewer, eq(chatMessages.id, id), asc(chatMessages.sequence)))[0];
}

/** The page before a sequence, or the newest page; older first. */
export async function pageBefore(
  db: Database,
  viewer: Viewer,
  sequence?: number,
): Promise<{ messages: ChatMessage[]; hasOlder: boolean }> {
  const range = sequence === undefined ? undefined : lt(chatMessages.sequence, sequence);
  const found = await read(db, viewer, range, desc(chatMessages.sequence));
  return { messages: found.slice(0, chatLimits.page).reverse(), hasOlder: found.length > chatLimits.page };
}

/** Also of a message that was hidden since, so that it still marks a place. */
export async function sequenceOf(db: Database, clubId: string, id: string): Promise<number | undefined> {
  const [found] = await db
    .select({ sequence: chatMessages.sequence })
    .from(chatMessages)
    .where(and(eq(chatMessages.id, id), eq(chatMessages.clubId, clubId)));
  return found?.sequence;
}
