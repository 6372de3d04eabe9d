import { inArray, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { chatMessages } from '../chat/tables';
import type { Database } from '../platform/database/database';
import { sendToUsers } from '../socket/sending';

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
