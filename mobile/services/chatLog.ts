import type { ChatMessage, ChatMessageInput } from '@petri/contract/chat';
import type { Frame } from './socket/socket';

/** A message that the server has not confirmed. With a `refusal` it waits for its sender. */
export interface Outgoing {
  input: ChatMessageInput;
  refusal?: string;
}

export interface ChatLog {
  /** Older first, without a gap. Null until the first page has come. */
  messages: ChatMessage[] | null;
  hasOlder: boolean;
  outgoing: Outgoing[];
}

export const emptyLog: ChatLog = { messages: null, hasOlder: false, outgoing: [] };

function withoutConfirmed(log: ChatLog, confirmed: ChatMessage[]): ChatLog {
  const ids = new Set(confirmed.map(({ id }) => id));
  return { ...log, outgoing: log.outgoing.filter(({ input }) => !ids.has(input.id)) };
}

/** The log of one chat after a frame. A frame that comes twice changes nothing more. */
export function afterFrame(log: ChatLog, groupId: string, frame: Frame): ChatLog {
  const known = log.messages ?? [];
  if (frame.type === 'history' && frame.groupId === groupId) {
    if (frame.beforeId && frame.beforeId !== known[0]?.id) return log;
    const messages = frame.beforeId ? [...frame.messages, ...known] : frame.messages;
    return withoutConfirmed({ ...log, messages, hasOlder: frame.hasOlder }, frame.messages);
  }
  if (frame.type === 'message' && frame.message.groupId === groupId) {
    const isNext = frame.message.sequence > (known.at(-1)?.sequence ?? 0);
    return withoutConfirmed(isNext ? { ...log, messages: [...known, frame.message] } : log, [frame.message]);
  }
  if (frame.type === 'join' && frame.groupId === groupId) {
    // One that is known as hidden is the reader's own, and stays with its reason.
    const kept = known.filter(({ id, status }) => status === 'hidden' || !frame.hiddenIds?.includes(id));
    return kept.length < known.length ? { ...log, messages: kept } : log;
  }
  if (frame.type === 'error' && frame.messageId) {
    const outgoing = log.outgoing.map((item) =>
      item.input.id === frame.messageId ? { ...item, refusal: frame.message } : item,
    );
    return { ...log, outgoing };
  }
  return log;
}
