import type { ChatMessageInput } from '@petri/contract/chat';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { afterFrame, emptyLog, type ChatLog, type Outgoing } from '@/services/chatLog';
import { queryClient } from '@/services/queryClient';
import { onFrame, sendFrame } from '@/services/socket/socket';
import type { StoredValue } from '@/services/storedValue';
import { unsentAt } from '@/services/unsent';
import { currentAccountId } from '@/store/session';
import { refreshProfile } from './account';

export interface Chat extends ChatLog {
  isLive: boolean;
  /** Joining has taken so long that the server must be out of reach. */
  isStalled: boolean;
  /** Also sends a refused message again. */
  send: (input: ChatMessageInput) => void;
  discard: (id: string) => void;
  loadOlder: () => void;
}

const rejoinMs = 8000;

// The log lives in the query cache, which keeps it for offline reading and drops it with the account.
const logKey = (groupId: string): string[] => ['chat', groupId];
const logOf = (groupId: string): ChatLog => queryClient.getQueryData(logKey(groupId)) ?? emptyLog;

// That cache may overflow or be dropped, so waiting messages are also stored by themselves.
const outbox = (groupId: string): StoredValue<Outgoing[]> =>
  unsentAt(currentAccountId(), `outbox:${groupId}`);

function changeLog(groupId: string, change: (log: ChatLog) => ChatLog): void {
  const log = logOf(groupId);
  const changed = change(log);
  if (changed === log) return;
  queryClient.setQueryData(logKey(groupId), changed);
  if (changed.outgoing.length > 0) void outbox(groupId).write(changed.outgoing);
  else if (log.outgoing.length > 0) void outbox(groupId).remove();
}

function sendWaiting(outgoing: Outgoing[]): void {
  for (const { input, refusal } of outgoing) if (!refusal) sendFrame({ type: 'message', message: input });
}

async function restoreOutbox(groupId: string): Promise<void> {
  const kept = (await outbox(groupId).read()) ?? [];
  const known = new Set(logOf(groupId).outgoing.map(({ input }) => input.id));
  const missing = kept.filter(({ input }) => !known.has(input.id));
  if (missing.length > 0) changeLog(groupId, (log) => ({ ...log, outgoing: [...missing, ...log.outgoing] }));
  sendWaiting(missing);
}

export function useClubChat(groupId: string): Chat {
  const { data: log = emptyLog } = useQuery<ChatLog>({ queryKey: logKey(groupId), queryFn: skipToken });
  const [isLive, setLive] = useState(false);
  const [isStalled, setStalled] = useState(false);
  const askedBefore = useRef<string>(undefined);

  useEffect(() => {
    // The first join reads the newest page anew, so that what was hidden meanwhile goes.
    let hasJoined = false;
    let isIn = false;
    function join(): void {
      const { messages, outgoing } = logOf(groupId);
      askedBefore.current = undefined;
      sendFrame({ type: 'join', groupId, afterId: hasJoined ? messages?.at(-1)?.id : undefined });
      sendWaiting(outgoing);
    }
    join();
    void restoreOutbox(groupId);
    // A join that the server failed to answer is not repeated by a reconnect.
    const retry = setInterval(() => {
      setStalled(!isIn);
      if (!isIn) join();
    }, rejoinMs);
    const stopListening = onFrame((frame) => {
      changeLog(groupId, (before) => afterFrame(before, groupId, frame));
      if (frame.type === 'outdated') hasJoined = false;
      if (frame.type === 'ready' || frame.type === 'outdated') join();
      if (frame.type === 'closed') isIn = false;
      if (frame.type === 'history') askedBefore.current = undefined;
      if (frame.type === 'error' && frame.code === 'not_a_member') void refreshProfile();
      if (frame.type === 'join' && frame.groupId === groupId) hasJoined = isIn = true;
      setLive(isIn);
    });
    return () => {
      clearInterval(retry);
      stopListening();
    };
  }, [groupId]);

  function discard(id: string): void {
    changeLog(groupId, (now) => ({ ...now, outgoing: now.outgoing.filter(({ input }) => input.id !== id) }));
  }
  function send(input: ChatMessageInput): void {
    discard(input.id);
    changeLog(groupId, (now) => ({ ...now, outgoing: [...now.outgoing, { input }] }));
    sendFrame({ type: 'message', message: input });
  }
  function loadOlder(): void {
    const beforeId = log.messages?.[0]?.id;
    if (!log.hasOlder || askedBefore.current === beforeId) return;
    if (sendFrame({ type: 'history', groupId, beforeId })) askedBefore.current = beforeId;
  }
  return { ...log, isLive, isStalled, send, discard, loadOlder };
}
