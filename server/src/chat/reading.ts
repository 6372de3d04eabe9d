import { chatLimits, type ChatMessage } from '@petri/contract/chat';
import { and, asc, desc, eq, getTableColumns, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import { authorColumns } from '../accounts/profiles';
import type { Viewer } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { notBlocked } from '../moderation/notBlocked';
import type { Database } from '../platform/database/database';
import { prepared } from '../platform/database/prepared';
import { chatMessages } from './tables';

const { placeholder } = sql;
const beyondAnySequence = 2 ** 31 - 1;

/** The rule for who reads a message and sees its photo, among the members of its club. */
const visibleToViewer = and(
  or(eq(chatMessages.status, 'visible'), eq(chatMessages.senderId, placeholder('viewerId'))),
  notBlocked(placeholder('viewerId'), chatMessages.senderId),
);

/** Reads up to a page and one more of the messages of `clubId`. */
function reader(name: string, where: SQL | undefined, order = asc) {
  const statement = prepared(name, (db) =>
    db
      .select({ ...getTableColumns(chatMessages), sender: authorColumns })
      .from(chatMessages)
      .leftJoin(users, eq(users.id, chatMessages.senderId))
      .where(and(eq(chatMessages.clubId, placeholder('clubId')), where))
      .orderBy(order(chatMessages.sequence))
      .limit(chatLimits.page + 1),
  );
  return async (...call: Parameters<typeof statement>): Promise<ChatMessage[]> =>
    (await statement(...call)).map(({ clubId, sentAt, ...row }) => ({
      ...row,
      groupId: clubId,
      sentAt: sentAt.toISOString(),
    }));
}

// Catching up takes a while, and what is said after the viewer left or signed out is not theirs.
const viewerIsStillThere = sql`exists (select from sessions join users member on member.id = sessions.user_id
  where sessions.id = ${placeholder('sessionId')} and member.club_id = ${placeholder('clubId')})`;

const place = placeholder('sequence');
const readAt = reader('chat_message_at', eq(chatMessages.sequence, place));
const readById = reader('chat_message_by_id', and(eq(chatMessages.id, placeholder('id')), visibleToViewer));
const readBefore = reader(
  'chat_messages_before',
  and(lt(chatMessages.sequence, place), visibleToViewer),
  desc,
);
const readAfter = reader(
  'chat_messages_after',
  and(gt(chatMessages.sequence, place), visibleToViewer, viewerIsStillThere),
);

const valuesOf = ({ id, clubId, sessionId }: Viewer) => ({ viewerId: id, clubId, sessionId });

/** The next few messages of the viewer's club. More than a page means that others may follow. */
export function messagesAfter(db: Database, viewer: Viewer, sequence: number): Promise<ChatMessage[]> {
  return readAfter(db, { ...valuesOf(viewer), sequence });
}

/** One message for a whole club, with `visibleToViewer` as a test that needs no query for each member. */
export async function messageForClub(
  db: Database,
  clubId: string,
  sequence: number,
): Promise<{ message: ChatMessage; isVisibleTo(memberId: string): boolean } | undefined> {
  const [message] = await readAt(db, { clubId, sequence });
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
  return (await readById(db, { ...valuesOf(viewer), id }))[0];
}

/** The page before a sequence, or the newest page; older first. */
export async function pageBefore(
  db: Database,
  viewer: Viewer,
  sequence = beyondAnySequence,
): Promise<{ messages: ChatMessage[]; hasOlder: boolean }> {
  const found = await readBefore(db, { ...valuesOf(viewer), sequence });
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
