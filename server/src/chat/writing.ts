import { minuteMs } from '@petri/contract/berlinTime';
import type { ChatMessageInput } from '@petri/contract/chat';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { notAMember } from '../clubs/notAMember';
import { clubs } from '../clubs/tables';
import { attachPhotos } from '../media/attachments';
import { notBlocked } from '../moderation/notBlocked';
import { queueNotification } from '../notifications/causes';
import type { AppContext } from '../platform/context';
import { onlyRow } from '../platform/database/database';
import { forbidden } from '../platform/errors';
import { publish, type Event } from '../platform/events';
import { spend, type RateLimit } from '../platform/rateLimit';
import { chatMessages } from './tables';

export const messagePosted: Event<{ clubId: string; sequence: number }> = { name: 'chat.posted' };

const messagesPerUser: RateLimit = { name: 'chat', max: 120, windowMs: minuteMs };

/** Stores a message. False if it was stored before. */
export async function postMessage(
  context: AppContext,
  senderId: string,
  { id, groupId: clubId, text, photoKey, mentionIds: named }: ChatMessageInput,
): Promise<boolean> {
  await spend(context, messagesPerUser, senderId);
  return context.db.transaction(async (tx) => {
    const inClub = eq(users.clubId, clubId);
    const [member] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, senderId), inClub))
      .for('share');
    if (!member) throw notAMember();

    // The club's row stays locked until the commit, so messages commit in the order of their numbers.
    await tx.select({ id: clubs.id }).from(clubs).where(eq(clubs.id, clubId)).for('no key update');
    const [known] = await tx.select().from(chatMessages).where(eq(chatMessages.id, id));
    if (known && known.senderId !== senderId) throw forbidden();
    if (known) return false;
    const { sequence } = onlyRow(
      await tx
        .update(clubs)
        .set({ lastSequence: sql`${clubs.lastSequence} + 1` })
        .where(eq(clubs.id, clubId))
        .returning({ sequence: clubs.lastSequence }),
    );

    if (photoKey) await attachPhotos(tx, { purpose: 'chat', refId: id }, senderId, [photoKey], 'photoKey');
    const mentioned = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(inArray(users.id, named), inClub, ne(users.id, senderId), notBlocked(senderId, users.id)));
    const mentionIds = mentioned.map((user) => user.id);
    await tx.insert(chatMessages).values({
      id,
      clubId,
      sequence,
      senderId,
      text: text || null,
      photoKey,
      mentionIds,
      sentAt: context.now(),
    });
    if (mentionIds.length > 0) {
      const cause = { actorId: senderId, refId: clubId, sourceId: id, recipientIds: mentionIds };
      await queueNotification(tx, { type: 'mention', ...cause });
    }
    await publish(tx, messagePosted, { clubId, sequence });
    return true;
  });
}
