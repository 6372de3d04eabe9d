import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { postMessage } from '../chat/writing';
import { clubs } from '../clubs/tables';
import { waters } from '../waters/tables';

const app = useTestApp();
const password = 'tight lines 1';

async function register(email: string, displayName: string) {
  const { token, profile } = await app.ok('POST', '/auth/register', {
    body: { email, password, displayName },
  });
  return { id: profile.id, email, token };
}

async function everythingStored() {
  const tables = await app.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const stored = await readdir(app.folder, { recursive: true });
  for (const { tablename } of tables.rows) {
    const { rows } = await app.db.execute(sql`select * from ${sql.identifier(String(tablename))}`);
    stored.push(JSON.stringify(rows));
  }
  return stored.join('\n');
}

test('deletion leaves no trace of the user in any table or file, and corrects the counts', async () => {
  const as = await register('leaving@example.org', 'Zacharias');
  const other = await app.createUser();
  const water = await app.createWater();
  const own = await app.publishCatch(as, { waterId: water.id, lat: 52.512345, lng: 13.4, spotPublic: true });
  const theirs = await app.publishCatch(other);
  const screenshotKey = await app.uploadPhoto(as);
  await app.ok('POST', '/feedback', { as, body: { text: 'The map is slow.', screenshotKey } });
  await app.ok('POST', '/reports', {
    as,
    body: { targetType: 'catch', targetId: theirs.id, reason: 'Blurred' },
  });
  await app.ok('PUT', `/me/waters/${water.id}`, { as });
  await app.ok('PUT', `/waters/${water.id}/review`, { as, body: { stars: 4, text: 'A quiet bank.' } });
  const [pictureKey, avatarKey, chatKey] = [
    await app.uploadPhoto(as),
    await app.uploadPhoto(as),
    await app.uploadPhoto(as),
  ];
  await app.ok('POST', `/waters/${water.id}/photos`, { as, body: { key: pictureKey } });
  await app.ok('PATCH', '/me', { as, body: { avatarKey } });
  await app.ok('PUT', `/anglers/${other.id}/follow`, { as });
  await app.ok('PUT', `/catches/${theirs.id}/like`, { as });
  await app.ok('POST', `/catches/${theirs.id}/comments`, { as, body: { text: 'Petri Heil!' } });
  await app.ok('POST', '/forum/threads', {
    as,
    body: { category: 'general', title: 'Which line?', text: 'Braid?' },
  });
  const club = await app.ok('POST', '/clubs', { as, body: { name: 'ASV Test', region: 'Berlin' } });
  await app.ok('PUT', `/clubs/${club.id}/membership`, { as });
  await postMessage(app.context, as.id, {
    id: randomUUID(),
    groupId: club.id,
    text: 'Look!',
    photoKey: chatKey,
    mentionIds: [],
  });
  await app.ok('PUT', `/anglers/${(await app.createUser()).id}/block`, { as });
  await app.runJobs();
  const traces = [
    as.id,
    as.email,
    'Zacharias',
    '52.512345',
    own.photoKeys[0],
    screenshotKey,
    pictureKey,
    avatarKey,
    chatKey,
  ];
  const found = async () => {
    const stored = await everythingStored();
    return traces.filter((trace) => stored.includes(trace));
  };

  expect((await app.request('DELETE', '/account', { as })).status).toBe(400);
  expect((await app.request('DELETE', '/account', { as, body: { password: 'wrong' } })).status).toBe(400);
  expect(await found()).toEqual(traces);

  await app.ok('DELETE', '/account', { as, body: { password } });
  await app.runJobs();
  expect(await found()).toEqual([]);
  expect((await app.request('GET', '/me', { as })).status).toBe(401);
  expect(await app.ok('GET', `/catches/${theirs.id}`)).toMatchObject({ likeCount: 0, commentCount: 1 });
  expect((await app.ok('GET', `/catches/${theirs.id}/comments`, { as: other })).items).toMatchObject([
    { text: 'Petri Heil!', author: null },
  ]);
  expect(await app.db.select().from(waters).where(eq(waters.id, water.id))).toMatchObject([
    { ratingSum: 0, ratingCount: 0 },
  ]);
  expect(await app.db.select().from(clubs).where(eq(clubs.id, club.id))).toMatchObject([{ memberCount: 0 }]);
});

test('changing the password ends the other sessions only', async () => {
  const as = await register(`${randomUUID()}@example.org`, 'Carla');
  const signIn = (password: string) =>
    app.request('POST', '/auth/login', { body: { email: as.email, password } });
  const elsewhere = (await signIn(password)).body;
  await app.ok('PUT', '/account/password', { as, body: { password, newPassword: 'tight lines 2' } });
  await app.ok('GET', '/me', { as });
  expect((await app.request('GET', '/me', { as: elsewhere })).status).toBe(401);
  expect([(await signIn(password)).status, (await signIn('tight lines 2')).status]).toEqual([401, 200]);
});
