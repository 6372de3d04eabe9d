import type { Language } from '@petri/contract/language';
import { signedOutCode, type ServerFrame } from '@petri/contract/socket';
import type { WebSocket } from 'ws';
import { findViewer, type Viewer } from '../accounts/sessions';
import type { AppContext } from '../platform/context';
import { ApiError, withoutQuery } from '../platform/errors';

const mostWaitingTasks = 200;
const mostUnsentBytes = 8 * 2 ** 20;

/** What a refusal is about. */
export type Topic = Pick<Extract<ServerFrame, { type: 'error' }>, 'groupId' | 'messageId'>;

type Task = (viewer: Viewer, peer: Peer) => unknown;

export const encodeFrame = (frame: ServerFrame): Buffer => Buffer.from(JSON.stringify(frame));

/** One open socket. Its work runs in turn, so its frames keep their order. */
export class Peer {
  language: Language = 'en';
  token = '';
  readonly openedAt: Date;
  private turn: Promise<unknown> = Promise.resolve();
  private readonly waiting: Task[] = [];

  constructor(
    readonly context: AppContext,
    readonly socket: WebSocket,
  ) {
    this.openedAt = context.now();
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendEncoded(encodeFrame(frame));
  }

  /** For a frame that many sockets share. */
  sendEncoded(frame: Buffer): void {
    if (this.socket.bufferedAmount > mostUnsentBytes) this.socket.terminate();
    else if (this.isOpen) this.socket.send(frame, { binary: false });
  }

  /** Runs work after all that was queued before it, unless the socket has closed by then. */
  inTurn(work: () => unknown, topic: Topic = {}): void {
    this.turn = this.turn.then(() => this.isOpen && work()).catch((error) => this.fail(error, topic));
  }

  /** Reads the session anew, and closes the socket in place of the task once it has ended. */
  async asViewer(task: Task): Promise<void> {
    const viewer = await findViewer(this.context, this.token);
    if (viewer) await task(viewer, this);
    else this.socket.close(signedOutCode, 'not signed in');
  }

  /** Queues a task that needs the session. */
  run(task: Task, topic?: Topic): void {
    if (this.waiting.length >= mostWaitingTasks) return this.socket.close(1008, 'too many frames');
    this.waiting.push(task);
    this.inTurn(() => {
      this.waiting.shift();
      return this.asViewer(task);
    }, topic);
  }

  /** Like `run`, unless the same task still waits for its turn. */
  runOnce(task: Task): void {
    if (!this.waiting.includes(task)) this.run(task);
  }

  fail(error: unknown, topic: Topic): void {
    if (error instanceof ApiError) {
      this.send({ type: 'error', code: error.code, message: error.wording[this.language], ...topic });
    } else if (this.isOpen) {
      this.context.log.error({ err: withoutQuery(error) }, 'a socket failed');
      // The client reconnects, catches up and sends again.
      this.socket.close(1011);
    }
  }
}

/** Open sockets by a key, such as their user or chat. */
export class PeerGroups {
  private readonly groups = new Map<string, Set<Peer>>();

  add(key: string, peer: Peer): void {
    if (peer.isOpen) this.groups.set(key, (this.groups.get(key) ?? new Set()).add(peer));
  }

  remove(key: string, peer: Peer): void {
    const group = this.groups.get(key);
    group?.delete(peer);
    if (group?.size === 0) this.groups.delete(key);
  }

  of(key: string): Peer[] {
    return [...(this.groups.get(key) ?? [])];
  }

  all(): Peer[] {
    return [...this.groups.values()].flatMap((group) => [...group]);
  }
}
