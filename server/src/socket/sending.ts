import type { ServerFrame } from '@petri/contract/socket';
import type { Database } from '../platform/database/database';
import { publish, type Event } from '../platform/events';

export const frameForUsers: Event<{ userIds: string[]; frame: ServerFrame }> = { name: 'socket.frame' };

// Leaves about 2,000 of an event's 8,000 bytes to the frame.
const usersPerEvent = 150;

/** Sends a small frame to every open socket of these users, on every node, once `tx` commits. */
export async function sendToUsers(tx: Database, userIds: string[], frame: ServerFrame): Promise<void> {
  for (let start = 0; start < userIds.length; start += usersPerEvent) {
    await publish(tx, frameForUsers, { userIds: userIds.slice(start, start + usersPerEvent), frame });
  }
}
