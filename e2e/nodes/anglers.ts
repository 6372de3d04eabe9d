import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import type { Account } from '../../server/testing/httpClient';
import { photoForm, testPhoto } from '../../server/testing/testPhoto';
import { openSocket } from '../../server/testing/testSocket';
import type { Node } from './cluster';

export type Socket = Awaited<ReturnType<typeof openSocket>>;

export async function uploadPhoto(node: Node, as: Account, colour?: string): Promise<string> {
  return (await node.ok('POST', '/media', { as, body: photoForm(await testPhoto(900, 600, colour)) })).key;
}

export const catchWith = (photoKeys: string[]) => ({
  species: 'pike',
  caughtAt: new Date().toISOString(),
  photoKeys,
});

export async function publishCatch(node: Node, as: Account, photoKeys?: string[]) {
  const body = catchWith(photoKeys ?? [await uploadPhoto(node, as)]);
  return node.ok('PUT', `/catches/${randomUUID()}`, { as, body });
}

export async function connect(node: Node, as: Account): Promise<Socket> {
  const client = await openSocket(node.origin, as.token);
  const heartbeat = setInterval(() => client.send({ type: 'ping' }), 25_000);
  onTestFinished(() => {
    clearInterval(heartbeat);
    client.socket.terminate();
  });
  await client.next('ready');
  return client;
}

/** A new angler who follows another and takes pushes on a socket of this node. */
export async function connectFollower(node: Node, followed: Account) {
  const as = await node.register();
  await node.ok('PUT', `/anglers/${followed.id}/follow`, { as });
  await node.ok('PUT', '/push/registration', { as, body: { token: 'device' } });
  return { as, ...(await connect(node, as)) };
}

export async function foundClub(node: Node, members: Account[]) {
  const body = { name: `Sample ${randomUUID()}`, region: 'Berlin' };
  const { id: groupId } = await node.ok('POST', '/clubs', { as: members[0], body });
  for (const as of members) await node.ok('PUT', `/clubs/${groupId}/membership`, { as });
  return {
    groupId,
    async enter(at: Node, as: Account, afterId?: string) {
      const client = await connect(at, as);
      client.send({ type: 'join', groupId, afterId });
      await client.next('join');
      return client;
    },
    say(client: Socket, text: string, id: string = randomUUID()) {
      client.send({ type: 'message', message: { id, groupId, text } });
    },
  };
}

export const messagesOf = ({ frames }: Socket) =>
  frames.flatMap((frame) => (frame.type === 'message' ? [frame.message] : []));

export const textsOf = (client: Socket) => messagesOf(client).map(({ text }) => text);

export const pushesOf = ({ frames }: Socket) =>
  frames.flatMap((frame) => (frame.type === 'push' ? [frame.notificationId] : []));
