import { chatLimits } from '@petri/contract/chat';
import type { ClientFrame } from '@petri/contract/socket';
import type { Viewer } from '../accounts/sessions';
import { notAMember } from '../clubs/notAMember';
import { hiddenMessageIds } from '../moderation/outdatedChats';
import { perApp, type AppContext } from '../platform/context';
import { orNotFound } from '../platform/errors';
import { eventsMissed } from '../platform/events';
import { assertNotBanned } from '../platform/http/guard';
import { encodeFrame, PeerGroups, type Peer } from '../socket/peer';
import { messageById, messageForClub, messagesAfter, pageBefore, sequenceOf } from './reading';
import { messagePosted, postMessage } from './writing';

type ChatFrame = Extract<ClientFrame, { type: 'join' | 'history' | 'message' }>;

interface Seat {
  userId: string;
  groupId: string;
  /** The sequence of the last message delivered. */
  delivered: number;
}

/** Who listens to which chat on this node. Messages are always read from the database, so none is skipped. */
class ChatRooms {
  private readonly byGroup = new PeerGroups();
  private readonly seats = new WeakMap<Peer, Seat>();
  private readonly deliverNew = (viewer: Viewer, peer: Peer): Promise<void> => this.deliver(peer, viewer);

  constructor(private readonly context: AppContext) {
    context.events.on(messagePosted, ({ clubId, sequence }) => this.spread(clubId, sequence));
    // The lost events may have taken back a message that is on a screen.
    context.events.on(eventsMissed, () => {
      for (const peer of this.byGroup.all()) peer.send({ type: 'outdated' });
    });
  }

  /**
   * Reads a new message once for all sockets, without asking for their sessions. That is safe because events
   * come in the order of their commits: whoever lost access before the message has a `refresh` ahead of it.
   */
  private spread(clubId: string, sequence: number): void {
    const read = async (): Promise<(userId: string) => Buffer | undefined> => {
      const found = await messageForClub(this.context.db, clubId, sequence);
      const frame = found && encodeFrame({ type: 'message', message: found.message });
      return (userId) => (found?.isVisibleTo(userId) ? frame : undefined);
    };
    let reading: ReturnType<typeof read> | undefined;
    for (const peer of this.byGroup.of(clubId)) {
      peer.inTurn(async () => {
        const seat = this.seats.get(peer);
        if (seat?.groupId !== clubId || sequence <= seat.delivered) return;
        if (sequence !== seat.delivered + 1) return peer.asViewer(this.deliverNew);
        const frame = (await (reading ??= read()))(seat.userId);
        if (frame) peer.sendEncoded(frame);
        seat.delivered = sequence;
      });
    }
  }

  /** Checks the socket's session and membership again, and delivers what is new. */
  refresh(peer: Peer): void {
    peer.runOnce(this.deliverNew);
  }

  async receive(peer: Peer, viewer: Viewer, frame: ChatFrame): Promise<void> {
    const { db } = this.context;
    const { groupId } = frame.type === 'message' ? frame.message : frame;
    if (viewer.clubId !== groupId) throw notAMember();
    if (frame.type === 'join') return this.join(peer, viewer, frame);
    if (frame.type === 'history') {
      const { beforeId } = frame;
      const before = beforeId ? orNotFound(await sequenceOf(db, groupId, beforeId)) : undefined;
      return peer.send({ type: 'history', groupId, beforeId, ...(await pageBefore(db, viewer, before)) });
    }
    assertNotBanned(viewer, this.context.now());
    const isNew = await postMessage(this.context, viewer.id, frame.message);
    const seat = this.seats.get(peer);
    if (isNew && seat) return;
    // A message that this socket will not be delivered any more is confirmed by itself.
    const message = orNotFound(await messageById(db, viewer, frame.message.id));
    if (!seat || message.sequence <= seat.delivered) peer.send({ type: 'message', message });
  }

  private async join(
    peer: Peer,
    viewer: Viewer,
    { groupId, afterId }: Extract<ChatFrame, { type: 'join' }>,
  ): Promise<void> {
    const { db } = this.context;
    let delivered = afterId ? await sequenceOf(db, groupId, afterId) : undefined;
    if (delivered === undefined) {
      const page = await pageBefore(db, viewer);
      peer.send({ type: 'history', groupId, ...page });
      delivered = page.messages.at(-1)?.sequence ?? 0;
    }
    this.unseat(peer);
    this.seats.set(peer, { userId: viewer.id, groupId, delivered });
    this.byGroup.add(groupId, peer);
    await this.deliver(peer, viewer);
    const hiddenIds = afterId ? await hiddenMessageIds(db, groupId, delivered) : undefined;
    peer.send({ type: 'join', groupId, hiddenIds });
  }

  private async deliver(peer: Peer, viewer: Viewer): Promise<void> {
    const seat = this.seats.get(peer);
    if (!seat) return;
    if (viewer.clubId !== seat.groupId) {
      this.unseat(peer);
      return peer.fail(notAMember(), { groupId: seat.groupId });
    }
    let hasMore = true;
    while (hasMore && peer.isOpen) {
      const messages = await messagesAfter(this.context.db, viewer, seat.delivered);
      for (const message of messages) peer.send({ type: 'message', message });
      seat.delivered = messages.at(-1)?.sequence ?? seat.delivered;
      hasMore = messages.length > chatLimits.page;
    }
  }

  unseat(peer: Peer): void {
    const seat = this.seats.get(peer);
    if (seat) this.byGroup.remove(seat.groupId, peer);
    this.seats.delete(peer);
  }
}

export const chatRooms = perApp((context) => new ChatRooms(context));
