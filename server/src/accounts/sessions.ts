import { dayMs } from '@petri/contract/berlinTime';
import DataLoader from 'dataloader';
import { eq, lt, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import { perApp, type AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { listPlaceholder, prepared } from '../platform/database/prepared';
import type { Event } from '../platform/events';
import { sessions, users } from './tables';

const idleLimitMs = 365 * dayMs;

/** The signed-in caller, as the database knows them at this request. */
export type Viewer = Pick<
  typeof users.$inferSelect,
  'id' | 'role' | 'clubId' | 'proUntil' | 'bannedUntil' | 'banReason'
> & { sessionId: string };

/** Raised by the database when a session ends or a user's ban or club changes. */
export const accessChanged: Event<{ userId: string }> = { name: 'accounts.access_changed' };

/** An id that matches no user for a guest, so that one statement serves both. */
export function idOrGuest(viewer: Viewer | null): string {
  return viewer?.id ?? '00000000-0000-0000-0000-000000000000';
}

export function isPro(user: { proUntil: Date | null }, now: Date): boolean {
  return user.proUntil !== null && user.proUntil > now;
}

export function isBanned(user: { bannedUntil: Date | null }, now: Date): boolean {
  return user.bannedUntil !== null && user.bannedUntil > now;
}

export const newToken = (): string => randomBytes(32).toString('base64url');
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Gives the token, of which only a hash is stored. */
export async function openSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token), lastUsedAt: now });
  return token;
}

const sessionsByHash = prepared('sessions_by_hash', (db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      clubId: users.clubId,
      proUntil: users.proUntil,
      bannedUntil: users.bannedUntil,
      banReason: users.banReason,
      sessionId: sessions.id,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any (${listPlaceholder('hashes', 'text')})`),
);

/** Requests that arrive together share one query. Nothing is kept, so a ban or sign-out holds at once. */
const sessionLoader = perApp(
  ({ db }) =>
    new DataLoader(
      async (hashes: readonly string[]) => {
        const found = await sessionsByHash(db, { hashes });
        return hashes.map((hash) => found.find(({ tokenHash }) => tokenHash === hash));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    ),
);

export async function findViewer(context: AppContext, token: string): Promise<Viewer | undefined> {
  const found = await sessionLoader(context).load(hashToken(token));
  if (!found) return undefined;
  const now = context.now();
  if (now.getTime() - found.lastUsedAt.getTime() > dayMs) {
    await context.db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, found.sessionId));
  }
  return found;
}

export async function endIdleSessions({ db, now }: AppContext): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, new Date(now().getTime() - idleLimitMs)));
}
