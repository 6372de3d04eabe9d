import * as z from 'zod';
import { chatMessageInput, type ChatMessage } from './chat';
import { id } from './fields';
import { languages } from './language';
import { apiBase } from './route';

export const socketPath = `${apiBase}/socket`;

/** The close code for a token that is not, or no longer, valid. */
export const signedOutCode = 4401;

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200), language: z.enum(languages).optional() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('join'), groupId: id, afterId: id.optional() }),
  z.object({ type: z.literal('history'), groupId: id, beforeId: id.optional() }),
  z.object({ type: z.literal('message'), message: chatMessageInput }),
]);
export type ClientFrame = z.output<typeof clientFrame>;

export type ServerFrame =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'push'; notificationId?: string }
  /** Everything up to now has been delivered; new messages follow. After a gap, it names earlier ones that are hidden. */
  | { type: 'join'; groupId: string; hiddenIds?: string[] }
  /** Older first. Without `beforeId` it is the newest page. */
  | { type: 'history'; groupId: string; beforeId?: string; messages: ChatMessage[]; hasOlder: boolean }
  | { type: 'message'; message: ChatMessage }
  /** Delivered messages were hidden, restored, blocked or lost their sender: join again without `afterId`. */
  | { type: 'outdated' }
  | { type: 'error'; code: string; message: string; groupId?: string; messageId?: string };
