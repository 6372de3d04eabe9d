import type { Database } from '../platform/database/database';
import { enqueue, type Job } from '../platform/jobs';

/** Something that others may have to be told. The job decides who, by the state at that time. */
export type Cause =
  | { type: 'catch'; catchId: string }
  | { type: 'like'; catchId: string; actorId: string }
  | { type: 'comment'; commentId: string }
  | { type: 'reply' | 'mention'; actorId: string; refId: string; sourceId: string; recipientIds: string[] };

export const notifyJob: Job<Cause> = { name: 'notifications.notify' };

/** Pass the transaction that stores the cause. */
export function queueNotification(tx: Database, cause: Cause): Promise<void> {
  return enqueue(tx, notifyJob, cause);
}
