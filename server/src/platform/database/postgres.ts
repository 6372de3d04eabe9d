import pg from 'pg';
import type { Logger } from 'pino';
import { eventChannel, type Connection, type Listener } from './connection';

const reconnectMs = 500;
/** By default PostgreSQL keeps the locks of a machine that lost its power or network for two hours. */
const noticeDeadNode =
  'set tcp_keepalives_idle = 10; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';

export function connectPostgres(url: string, poolSize: number, log: Logger): Connection {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...options,
    max: poolSize,
    idleTimeoutMillis: 300_000,
    // Compiling a plan takes longer than any of our queries runs.
    onConnect: (client) => client.query(`set jit = off; set time zone 'UTC'; ${noticeDeadNode}`),
  });
  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(listener: Listener): Promise<void> {
    const client = (listening = new pg.Client({ ...options, application_name: 'petri events' }));
    const report = (err: unknown): void => log.warn({ err }, 'lost the connection for events');
    client.on('error', report);
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => void listen(listener).then(listener.onGap, report), reconnectMs);
    });
    await client.connect();
    try {
      await client.query(`${noticeDeadNode}; listen ${eventChannel}`);
    } catch (error) {
      // A standby refuses LISTEN but keeps the connection, and only its end brings the next attempt.
      await client.end();
      throw error;
    }
    // Not sooner, so that no event overtakes the news of the gap.
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
  }

  return {
    pool,
    embedded: false,
    inTransaction: (work) => work(),
    listen,
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
