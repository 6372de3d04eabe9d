import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Connection } from './database/connection';
import type { Database } from './database/database';

/** A message to every node. It holds at most 8,000 bytes, so send ids. */
export interface Event<Payload> {
  name: string;
  /** Never set; it carries the type. */
  payload?: Payload;
}

/** Raised on this node after it was cut off from events: read again whatever they would have told. */
export const eventsMissed: Event<null> = { name: 'events.missed' };

/** Sent when, and only if, the surrounding transaction commits. */
export async function publish<Payload>(db: Database, event: Event<Payload>, payload: Payload): Promise<void> {
  await db.execute(sql`select publish_event(${event.name}, ${JSON.stringify(payload)}::json)`);
}

export interface Events {
  on<Payload>(event: Event<Payload>, handler: (payload: Payload) => unknown): void;
}

export async function listenForEvents(connection: Connection, log: Logger): Promise<Events> {
  const handlers = new Map<string, ((payload: never) => unknown)[]>();

  async function dispatch({ name, payload }: Event<unknown>): Promise<void> {
    await Promise.all((handlers.get(name) ?? []).map(async (handler) => handler(payload as never)));
  }
  const report = (err: unknown): void => log.error({ err }, 'an event handler failed');

  await connection.listen({
    onMessage: (text) => void dispatch(JSON.parse(text) as Event<unknown>).catch(report),
    onGap: () => void dispatch(eventsMissed).catch(report),
  });
  return { on: ({ name }, handler) => void handlers.set(name, [...(handlers.get(name) ?? []), handler]) };
}
