import type { AppContext } from './context';
import type { Database } from './database/database';
import { jobs } from './tables';

/** Work that must survive a crash. It runs at least once, so running it twice must do no harm. */
export interface Job<Payload> {
  name: string;
  /** Never set; it carries the type. Payloads are stored, so they hold ids and no personal data. */
  payload?: Payload;
}

export interface JobHandler {
  name: string;
  everyMs?: number;
  run(context: AppContext, payload: never): Promise<unknown>;
}

export function onJob<Payload>(
  job: Job<Payload>,
  run: (context: AppContext, payload: Payload) => Promise<unknown>,
): JobHandler {
  return { name: job.name, run };
}

/** Runs on one node at a time: at the very first start, and then at this interval. */
export function recurringJob(
  name: string,
  everyMs: number,
  run: (context: AppContext) => Promise<unknown>,
): JobHandler {
  return { name, everyMs, run };
}

/** Pass the transaction of the cause, so that both are stored or neither. */
export async function enqueue<Payload extends object>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  runAt?: Date,
): Promise<void> {
  await db.insert(jobs).values({ name: job.name, payload, runAt });
}
