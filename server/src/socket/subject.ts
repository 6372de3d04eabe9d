import fastifyWebsocket from '@fastify/websocket';
import { clientFrame, socketPath } from '@petri/contract/socket';
import * as z from 'zod';
import { accessChanged } from '../accounts/sessions';
import { chatRooms } from '../chat/rooms';
import { eventsMissed } from '../platform/events';
import { parseInput } from '../platform/http/router';
import type { Subject } from '../platform/subject';
import { Peer, PeerGroups, type Topic } from './peer';
import { resendMissedPushes, sendUnlessRepeated } from './pushes';
import { frameForUsers } from './sending';

const frameBytes = 32 * 1024;
const signInMs = 10_000;
/** The app pings every 25 seconds. */
const silenceMs = 90_000;

const topicShape = z.object({
  groupId: z.string().optional(),
  message: z.object({ id: z.string(), groupId: z.string() }).optional(),
});

function topicOf(value: unknown): Topic {
  const named = topicShape.safeParse(value).data;
  return { groupId: named?.message?.groupId ?? named?.groupId, messageId: named?.message?.id };
}

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function receive(peer: Peer, value: unknown, byUser: PeerGroups): void {
  const frame = parseInput(clientFrame, value);
  if (frame.type === 'ping') return peer.send({ type: 'pong' });
  if (frame.type !== 'auth') {
    return peer.run((viewer) => chatRooms(peer.context).receive(peer, viewer, frame), topicOf(value));
  }
  if (peer.token) return peer.socket.close(1008, 'already signed in');
  peer.token = frame.token;
  peer.language = frame.language ?? 'en';
  peer.run(({ id }) => {
    byUser.add(id, peer);
    peer.socket.once('close', () => {
      byUser.remove(id, peer);
      chatRooms(peer.context).unseat(peer);
    });
    peer.send({ type: 'ready' });
  });
}

function attend(peer: Peer, byUser: PeerGroups): void {
  const hangUp = (): void => peer.socket.terminate();
  let deadline = setTimeout(hangUp, signInMs);
  peer.socket.once('close', () => clearTimeout(deadline));
  peer.socket.on('message', (data) => {
    const value = readJson(data.toString());
    try {
      receive(peer, value, byUser);
    } catch (error) {
      peer.fail(error, topicOf(value));
    }
    if (!peer.token) return;
    clearTimeout(deadline);
    deadline = setTimeout(hangUp, silenceMs);
  });
}

export const socketSubject: Subject = {
  async routes({ fastify }, context) {
    const byUser = new PeerGroups();
    const rooms = chatRooms(context);
    context.events.on(accessChanged, ({ userId }) =>
      byUser.of(userId).forEach((peer) => rooms.refresh(peer)),
    );
    context.events.on(eventsMissed, () => {
      for (const peer of byUser.all()) {
        rooms.refresh(peer);
        peer.runOnce(resendMissedPushes);
      }
    });
    context.events.on(frameForUsers, ({ userIds, frame }) => {
      for (const peer of userIds.flatMap((id) => byUser.of(id))) sendUnlessRepeated(peer, frame);
    });

    await fastify.register(fastifyWebsocket, {
      options: { maxPayload: frameBytes },
      errorHandler: (_error, socket) => socket.terminate(),
      // A closing handshake with a phone that is gone would hold up the shutdown.
      preClose(done) {
        for (const socket of fastify.websocketServer.clients) socket.terminate();
        fastify.websocketServer.close(() => done());
      },
    });
    fastify.get(socketPath, { websocket: true }, (socket) => attend(new Peer(context, socket), byUser));
  },
};
