import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { federatedIdentities } from '../src/accounts/tables';
import { postMessage } from '../src/chat/writing';
import { photoForm, testPhoto, type TestApp, type TestUser } from './testApp';

export const busyPassword = 'tight lines 1';

/** Every row of every table as JSON, by table. */
export async function allRows(app: TestApp): Promise<Record<string, string>> {
  const tables = await app.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const stored: Record<string, string> = {};
  for (const name of tables.rows.map((row) => String(row.tablename))) {
    stored[name] = JSON.stringify((await app.db.execute(sql`select * from ${sql.identifier(name)}`)).rows);
  }
  return stored;
}

/** Every column that is a foreign key to a user or to a session, as "table.column". */
export async function userReferences(app: TestApp): Promise<string[]> {
  const { rows } = await app.db.execute(sql`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid in ('users'::regclass, 'sessions'::regclass) order by 1`);
  return rows.map((row) => String(row.name));
}

export async function sendMessage(app: TestApp, from: TestUser, groupId: string, fields: object = {}) {
  const id = randomUUID();
  await postMessage(app.context, from.id, { id, groupId, text: 'Moin!', mentionIds: [], ...fields });
  return id;
}

/** Both do to each other all that anglers can, at one water and in one club. */
async function mingle(
  app: TestApp,
  as: TestUser,
  other: TestUser,
  place: { waterId: string; clubId: string },
  their: { catchId: string; threadId: string },
) {
  const { waterId, clubId } = place;
  await app.ok('PUT', `/anglers/${other.id}/follow`, { as });
  await app.ok('PUT', `/catches/${their.catchId}/like`, { as });
  await app.ok('POST', `/catches/${their.catchId}/comments`, { as, body: { text: 'Petri Heil!' } });
  await app.ok('POST', `/forum/threads/${their.threadId}/posts`, { as, body: { text: 'Mono.' } });
  await sendMessage(app, as, clubId, { mentionIds: [other.id], photoKey: await app.uploadPhoto(as) });
  await app.ok('PUT', `/me/waters/${waterId}`, { as });
  await app.ok('POST', `/waters/${waterId}/photos`, { as, body: { key: await app.uploadPhoto(as) } });
  await app.ok('POST', '/reports', {
    as,
    body: { targetType: 'profile', targetId: other.id, reason: `Reported by ${as.id.slice(0, 8)}` },
  });
  await app.ok('PUT', '/push/registration', { as, body: { token: `push-${as.id}` } });
}

/** An angler who has used every feature, and a neighbour who has met them everywhere. Some jobs still wait. */
export async function createBusyUser(app: TestApp) {
  const email = `${randomUUID()}@example.org`;
  const displayName = `Zacharias ${randomUUID().slice(0, 8)}`;
  const { token, profile } = await app.ok('POST', '/auth/register', {
    body: { email, password: busyPassword, displayName },
  });
  const as: TestUser = { id: profile.id, email, token };
  const neighbour = await app.createUser({ homeLat: 47.123456, homeLng: 9.654321 });
  const stranger = await app.createUser();
  const { id: waterId } = await app.createWater();
  const { id: clubId } = await app.ok('POST', '/clubs', {
    as,
    body: { name: `ASV ${randomUUID().slice(0, 8)}`, region: 'Berlin' },
  });

  async function arrive(user: TestUser, stars: number, spot: object) {
    await app.ok('PUT', `/clubs/${clubId}/membership`, { as: user });
    await app.ok('PUT', `/waters/${waterId}/review`, { as: user, body: { stars, text: 'A quiet bank.' } });
    const thread = { category: 'general', title: 'Which line?', text: 'Braid?' };
    return {
      catchId: (await app.publishCatch(user, { waterId, bait: 'spoon', ...spot })).id,
      threadId: (await app.ok('POST', '/forum/threads', { as: user, body: thread })).id,
    };
  }
  const spot = { lat: 52.512345, lng: 13.456789 };
  const own = await arrive(as, 5, { ...spot, spotPublic: true });
  const theirs = await arrive(neighbour, 2, { lat: 52.598765, lng: 13.487654 });
  await mingle(app, as, neighbour, { waterId, clubId }, theirs);
  await mingle(app, neighbour, as, { waterId, clubId }, own);

  const [town] = (await app.ok('GET', '/towns?q=Eckernförde', { as })).items;
  const home = await app.ok('PATCH', '/me', {
    as,
    body: { avatarKey: await app.uploadPhoto(as), homeTownId: town.id },
  });
  await app.publishCatch(as, { waterId, species: 'zander', visibility: 'private', ...spot });
  const { key } = await app.ok('POST', '/feedback/screenshot', { as, body: photoForm(await testPhoto()) });
  await app.ok('POST', '/feedback', { as, body: { text: 'The map is slow.', screenshotKey: key } });
  const { receipt } = await app.ok('POST', '/billing/sandbox/orders', { as, body: { product: 'pro_year' } });
  await app.ok('POST', '/billing/receipts', { as, body: { provider: 'sandbox', receipt } });
  await app.ok('PUT', `/anglers/${(await app.createUser()).id}/block`, { as });
  await app.ok('PUT', `/anglers/${as.id}/block`, { as: stranger });
  await app.runJobs();
  await app.ok('PUT', '/notifications/settings/like', { as, body: { enabled: false } });

  const subject = randomUUID();
  await app.db
    .insert(federatedIdentities)
    .values({ issuer: 'https://id.example', subject, userId: as.id, createdAt: app.clock.now() });
  await app.petri('password', 'reset', email);
  await app.uploadPhoto(as);
  await app.publishCatch(as, { waterId });
  await sendMessage(app, as, clubId, { mentionIds: [neighbour.id] });
  await sendMessage(app, neighbour, clubId, { mentionIds: [as.id] });

  const position = [spot.lat, spot.lng, home.homeLat, home.homeLng];
  return {
    as,
    displayName,
    subject,
    position,
    homeRegion: home.homeRegion,
    neighbour,
    stranger,
    waterId,
    clubId,
    own,
    theirs,
  };
}
