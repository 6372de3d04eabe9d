import { chatLimits, type ChatMessage } from '@petri/contract/chat';
import { and, asc, desc, eq, getTableColumns, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import type { Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { chatMessages } from './tables';

/** The rule for who reads a message and sees its photo, among the members of its club. */
function messageVisibleTo(viewerId: string): SQL | undefined {
  return and(
    or(eq(chatMessages.status, 'visible'), eq(chatMessages.senderId, viewerId)),
    notBlocked(viewerId, chatMessages.senderId),
  );
}

async function readWhere(db: Database, where: SQL | undefined, order: SQL): Promise<ChatMessage[]> {
  const rows = await db
    .select({ ...getTableColumns(chatMessages), sender: authorColumns })
    .from(chatMessages)
    .leftJoin(users, eq(users.id, chatMessages.senderId))
    .where(where)
    .orderBy(order)
    .limit(chatLimits.page + 1);
  return rows.map(({ clubId, sentAt, ...row }) => ({
    ...row,
    groupId: clubId,
    sentAt: sentAt.toISOString(),
  }));
}

async function read(
  db: Database,
  viewer: Viewer,
  range: SQL | undefined,
  order: SQL,
): Promise<ChatMessage[]> {
  if (!viewer.clubId) return [];
  return readWhere(
    db,
    and(eq(chatMessages.clubId, viewer.clubId), range, messageVisibleTo(viewer.id)),
    order,
  );
}

/** The next few messages of the viewer's club. More than a page means that others may follow. */
export function messagesAfter(db: Database, viewer: Viewer, sequence: number): Promise<ChatMessage[]> {
  // Catching up takes a while, and what is said after the viewer left or signed out is not theirs.
  const isStillThere = sql`exists (select from sessions join users member on member.id = sessions.user_id
    where sessions.id = ${viewer.sessionId} and member.club_id = ${viewer.clubId})`;
  return read(db, viewer, and(gt(chatMessages.sequence, sequence), isStillThere), asc(chatMessages.sequence));
}

/** One message for a whole club, with `messageVisibleTo` as a test that needs no query for each member. */
export async function messageForClub(
  db: Database,
  clubId: string,
  sequence: number,
): Promise<{ message: ChatMessage; isVisibleTo(memberId: string): boolean } | undefined> {
  const place = and(eq(chatMessages.clubId, clubId), eq(chatMessages.sequence, sequence));
  const [message] = await readWhere(db, place, asc(chatMessages.sequence));
  if (!message) return undefined;
  const { senderId, status } = message;
  const { rows } = await db.execute<{ id: string }>(sql`
    select blocked_id as id from blocks where blocker_id = ${senderId}
    union all select blocker_id from blocks where blocked_id = ${senderId}`);
  const blocked = new Set(rows.map(({ id }) => id));
  return { message, isVisibleTo: (id) => id === senderId || (status === 'visible' && !blocked.has(id)) };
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
