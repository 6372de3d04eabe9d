import { and, between, eq, inArray, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { chatMessages } from '../chat/tables';
import type { Database } from '../platform/database/database';
import { sendToUsers } from '../socket/sending';

const messagesLookedBack = 1000;

/** Has the open chats of these users read their messages anew, once `tx` commits. */
export function reloadChatsOf(tx: Database, userIds: string[]): Promise<void> {
  return sendToUsers(tx, userIds, { type: 'outdated' });
}

/** The same for the members of every club that holds one of these messages. */
export async function reloadChatsWith(tx: Database, messages: SQL): Promise<void> {
  const clubIds = tx.select({ id: chatMessages.clubId }).from(chatMessages).where(messages);
  const members = await tx.select({ id: users.id }).from(users).where(inArray(users.clubId, clubIds));
  await reloadChatsOf(
    tx,
    members.map(({ id }) => id),
  );
}

/** For a chat that was cut off meanwhile: which of its latest messages are hidden now. */
export async function hiddenMessageIds(
  db: Database,
  clubId: string,
  lastSequence: number,
): Promise<string[]> {
  const hidden = await db
    .select({ id: chatMessages.id })
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.clubId, clubId),
        between(chatMessages.sequence, lastSequence - messagesLookedBack, lastSequence),
        eq(chatMessages.status, 'hidden'),
      ),
    );
  return hidden.map(({ id }) => id);
}
