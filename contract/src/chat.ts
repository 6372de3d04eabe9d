import * as z from 'zod';
import { id, text } from './fields';
import { ruleMessage } from './language';
import type { Author } from './profile';

export const chatLimits = { text: 2000, mentions: 10, page: 30 } as const;

export interface ChatMessage {
  id: string;
  groupId: string;
  /** Counts a chat's messages from 1, in the order in which they were committed. */
  sequence: number;
  senderId: string | null;
  sender: Author | null;
  text: string | null;
  photoKey: string | null;
  mentionIds: string[];
  /** Only its sender receives a hidden message. */
  status: 'visible' | 'hidden';
  hiddenReason: string | null;
  sentAt: string;
}

/** The sender makes the id, so that a message sent again is stored once. */
export const chatMessageInput = z
  .object({
    id,
    groupId: id,
    text: text(0, chatLimits.text).nullish(),
    photoKey: text(1, 100).nullish(),
    mentionIds: z
      .array(id)
      .max(
        chatLimits.mentions,
        ruleMessage({
          en: `Mention at most ${chatLimits.mentions} anglers.`,
          de: `Erwähne höchstens ${chatLimits.mentions} Angler.`,
        }),
      )
      .default([]),
  })
  .refine(
    (message) => Boolean(message.text || message.photoKey),
    ruleMessage({ en: 'Write something or add a photo.', de: 'Schreib etwas oder füge ein Foto hinzu.' }),
  );
export type ChatMessageInput = z.output<typeof chatMessageInput>;
