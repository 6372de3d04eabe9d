import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Events } from './events';
import type { Environment, Settings } from './settings';
import type { Storage } from './storage/storage';

/** What every subject works with. */
export interface AppContext {
  db: Database;
  embedded: boolean;
  storage: Storage;
  events: Events;
  log: Logger;
  settings: Settings;
  /** For a subject's own settings, through `readSettings`. */
  env: Environment;
  /** The only clock, so that tests can set it. */
  now(): Date;
}

/** Makes a value once for each running app: a prepared statement, a cache, parsed settings. */
export function perApp<Value>(create: (context: AppContext) => Value): (context: AppContext) => Value {
  const values = new WeakMap<AppContext, Value>();
  return (context) => {
    if (!values.has(context)) values.set(context, create(context));
    return values.get(context) as Value;
  };
}
