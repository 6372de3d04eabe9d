import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { eventChannel, type Connection, type Listener } from './connection';
import type { Engine } from './engine';
import { EngineSocket } from './engineSocket';

/** The embedded database has one backend, so a pool of one makes callers take turns. */
export function connectEmbedded(engine: Engine): Connection {
  const transaction = new AsyncLocalStorage<{ open: boolean }>();
  let listener: Listener | undefined;

  const pool = new pg.Pool({
    user: 'postgres',
    database: 'postgres',
    ssl: false,
    max: 1,
    idleTimeoutMillis: 0,
    stream: () => new EngineSocket(engine),
    onConnect: async (client) => {
      client.on('notification', ({ payload = '' }) => transaction.exit(() => listener?.onMessage(payload)));
      await client.query(`listen ${eventChannel}`);
    },
  });

  // Inside a transaction, a query on the pool would wait for ever for the only connection.
  pool.connect = new Proxy(pool.connect, {
    apply(connect, self, parameters) {
      if (transaction.getStore()?.open)
        throw new Error('Inside a transaction, query through its own handle.');
      return Reflect.apply(connect, self, parameters);
    },
  });

  return {
    pool,
    embedded: true,
    async inTransaction(work) {
      const state = { open: true };
      try {
        return await transaction.run(state, work);
      } finally {
        state.open = false;
      }
    },
    async listen(next) {
      listener = next;
    },
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
