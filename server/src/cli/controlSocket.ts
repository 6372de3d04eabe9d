import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { badSetting, errorCode, OperatorError } from '../platform/errors';
import type { CommandCall } from '../platform/subject';
import { explain } from './explain';

export type CommandRequest = Pick<CommandCall, 'args' | 'options' | 'cwd'> & { name: string };
export type Output = Pick<CommandCall, 'print' | 'progress'>;
type Reply = { line: string } | { label: string; share: number } | { failure: string | null };

const socketFolder = (dataFolder: string): string => join(dataFolder, 'control');

// A socket's path holds about 100 bytes, fewer than a data folder's may, so it is reached through a link.
async function withSocketPath<Result>(
  dataFolder: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const scratch = await mkdtemp(join(tmpdir(), 'petri-'));
  try {
    await symlink(socketFolder(dataFolder), join(scratch, 'link'));
    return await use(join(scratch, 'link', 'socket'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** Takes commands from the owner of the data folder. The caller holds the folder's lock. */
export async function listenForCommands(
  dataFolder: string,
  run: (request: CommandRequest, output: Output) => Promise<void>,
): Promise<Server> {
  await rm(socketFolder(dataFolder), { recursive: true, force: true });
  await mkdir(socketFolder(dataFolder), { mode: 0o700 });
  const server = createServer((socket) => {
    const send = (reply: Reply): void => void socket.write(`${JSON.stringify(reply)}\n`);
    const output: Output = {
      print: (line) => send({ line }),
      progress: (label, share) => send({ label, share }),
    };
    createInterface(socket)
      .on('error', () => socket.destroy())
      .once('line', (line) => {
        Promise.resolve()
          .then(() => run(JSON.parse(line) as CommandRequest, output))
          .then(() => null, explain)
          .then((failure) => socket.end(`${JSON.stringify({ failure })}\n`));
      });
    socket.on('error', () => socket.destroy());
  });
  await withSocketPath(dataFolder, async (path) => {
    await once(server.listen(path), 'listening');
    await chmod(path, 0o600);
  });
  return server;
}

/** A connection to the server that runs on this data folder, if one does. */
export function reachRunningServer(dataFolder: string): Promise<Socket | undefined> {
  return withSocketPath(dataFolder, async (path) => {
    const socket = connect(path);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (['ENOENT', 'ECONNREFUSED'].includes(errorCode(error) ?? '')) return undefined;
      throw badSetting('DATA_DIR', error);
    }
  });
}

export async function sendCommand(socket: Socket, request: CommandRequest, output: Output): Promise<void> {
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const line of createInterface(socket)) {
    const reply = JSON.parse(line) as Reply;
    if ('line' in reply) output.print(reply.line);
    else if ('share' in reply) output.progress(reply.label, reply.share);
    else if (reply.failure === null) return;
    else throw new OperatorError(reply.failure);
  }
  throw new OperatorError('The server stopped before the command ended.');
}
