import { join } from 'node:path';
import type { Logger } from 'pino';
import type { AppContext } from './context';
import type { Connection } from './database/connection';
import { openDatabase } from './database/database';
import { connectEmbedded } from './database/embedded';
import { threadEngine, type Engine } from './database/engine';
import { connectPostgres } from './database/postgres';
import { databaseFolder, lockDataFolder } from './dataFolder';
import { listenForEvents } from './events';
import { createLog } from './log';
import { readCoreSettings, type Environment, type Settings } from './settings';
import { folderStorage } from './storage/folderStorage';
import { s3Storage } from './storage/s3Storage';

/** Departures from the usual start, for tests and restores. */
export interface Replacements {
  /** Stops at the schema of an earlier release. */
  migrationCount?: number;
  engine?: Engine;
  log?: Logger;
  now?: () => Date;
}

export interface OpenContext {
  context: AppContext;
  close(): Promise<void>;
}

async function connect(settings: Settings, log: Logger, engine?: Engine): Promise<Connection> {
  if (settings.DATABASE_URL) return connectPostgres(settings.DATABASE_URL, settings.DATABASE_POOL, log);
  const unlock = await lockDataFolder(settings.DATA_DIR);
  const connection = connectEmbedded(engine ?? threadEngine(databaseFolder(settings.DATA_DIR)));
  return { ...connection, close: () => connection.close().finally(unlock) };
}

/** Opens and migrates the database and the media store that the settings name. */
export async function openContext(env: Environment, replacements: Replacements = {}): Promise<OpenContext> {
  const settings = readCoreSettings(env);
  const { log = createLog(settings.LOG_LEVEL), now = () => new Date(), engine } = replacements;
  const wantsS3 = env.S3_URL || env.S3_ACCESS_KEY || env.S3_SECRET_KEY;
  const storage = wantsS3 ? await s3Storage(env, log) : folderStorage(join(settings.DATA_DIR, 'media'));
  const connection = await connect(settings, log, engine);
  try {
    const db = await openDatabase(connection, log, replacements.migrationCount);
    const events = await listenForEvents(connection, log);
    const context = { db, embedded: connection.embedded, storage, events, log, settings, env, now };
    return { context, close: connection.close };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
