import pg from 'pg';
import type { Logger } from 'pino';
import { eventChannel, type Connection, type Listener } from './connection';

const reconnectMs = 500;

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
    onConnect: (client) => client.query(`set jit = off; set time zone 'UTC'`),
  });
  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(listener: Listener): Promise<void> {
    const client = (listening = new pg.Client({ ...options, application_name: 'petri events' }));
    const report = (err: unknown): void => log.warn({ err }, 'lost the connection for events');
    client.on('error', report);
    client.on('notification', ({ payload = '' }) => listener.onMessage(payload));
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => void listen(listener).then(listener.onGap, report), reconnectMs);
    });
    await client.connect();
    await client.query(`listen ${eventChannel}`);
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
