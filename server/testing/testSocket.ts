import { socketPath, type ServerFrame } from '@petri/contract/socket';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A real socket that has sent its token and keeps every frame it receives. */
export async function openSocket(origin: string, token: string) {
  const socket = new WebSocket(origin.replace('http', 'ws') + socketPath);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (frame: unknown) => socket.send(JSON.stringify(frame));
  await once(socket, 'open');
  send({ type: 'auth', token });

  /** The first frame of this type that no earlier call gave. */
  async function next<Type extends ServerFrame['type']>(type: Type) {
    const find = () => frames.find((frame) => frame.type === type && !taken.has(frame));
    while (!find()) await once(socket, 'message');
    const frame = find()!;
    taken.add(frame);
    return frame as Extract<ServerFrame, { type: Type }>;
  }
  return { socket, frames, closed, send, next };
}
