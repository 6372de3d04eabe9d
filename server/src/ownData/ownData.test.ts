import { hourMs } from '@petri/contract/berlinTime';
import { eq, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import yauzl from 'yauzl';
import { allRows, createBusyUser, userReferences } from '../../testing/busyUser';
import { useTestApp, type TestUser } from '../../testing/testApp';
import { hashToken } from '../accounts/sessions';
import { media } from '../media/tables';
import { comments } from '../social/tables';
import { ownDataArchive } from './archive';
import { parts } from './parts';

const app = useTestApp();

const exceptions = {
  'blocks.blocked_id': 'Who blocks the user is known only to the blocker.',
  'follows.followee_id': 'Whom somebody follows is known only to the follower.',
  'notifications.actor_id': "These are other people's notifications.",
  'password_resets.user_id': 'It holds only a secret, for a short time.',
};

async function download(as: TestUser) {
  const zip = await promisify(yauzl.fromBuffer)(await app.ok('GET', '/account/data', { as }));
  const entries = [];
  zip.on('entry', (entry) => entries.push(entry));
  await once(zip, 'end');
  const files: Record<string, Buffer> = {};
  for (const entry of entries)
    files[entry.fileName] = await buffer(await promisify(zip.openReadStream.bind(zip))(entry));
  return { files, list: (name: string) => JSON.parse(String(files[`${name}.json`])) };
}

test('every column that refers to users is exported or listed as an exception', async () => {
  const exported = Object.values(parts).map(
    ({ owner }) => `${getTableName(owner.table)}.${toSnakeCase(owner.name)}`,
  );
  const left = (await userReferences(app)).filter((name) => !exported.includes(name));
  expect(left.sort()).toEqual(Object.keys(exceptions).sort());
});

test('a banned angler gets all that is stored about them, and nothing private of others', async () => {
  const { as, displayName, position, neighbour, stranger, own } = await createBusyUser(app);
  await app.runJobs();
  await app.updateUser(as, { bannedUntil: new Date('2100-01-01'), banReason: 'Insults' });
  const { files, list } = await download(as);

  // This also finds a table that names users without a foreign key.
  const known = [
    ...Object.values(parts).map(({ owner }) => getTableName(owner.table)),
    ...Object.keys(exceptions).map((name) => name.split('.')[0]),
    // Only sums of the catches, which are in the download.
    'angler_counts',
  ];
  const naming = Object.entries(await allRows(app)).filter(
    ([, rows]) => rows.includes(as.id) || rows.includes(as.email),
  );
  expect(known).toEqual(expect.arrayContaining(naming.map(([table]) => table)));
  expect(Object.keys(parts).filter((name) => list(name).length === 0)).toEqual([]);

  expect(list('profile')).toMatchObject([
    {
      email: as.email,
      displayName,
      homeLat: position[2],
      banReason: 'Insults',
      clubName: expect.stringContaining('ASV'),
    },
  ]);
  expect(list('catches')).toMatchObject([
    { id: own.catchId, lat: position[0], waterName: expect.stringContaining('Testsee') },
    { species: 'zander', visibility: 'private' },
    { species: 'pike' },
  ]);
  expect(list('following')).toMatchObject([{ followeeName: `Sample ${neighbour.id.slice(0, 8)}` }]);

  const photos = await app.db.select().from(media).where(eq(media.ownerId, as.id));
  expect(Object.keys(files)).toHaveLength(Object.keys(parts).length + photos.length);
  for (const { key } of photos)
    expect(files[`photos/${key}.jpg`]).toEqual(await app.ok('GET', `/media/${key}`, { as }));

  const text = Object.keys(parts)
    .map((name) => files[`${name}.json`])
    .join();
  const ofOthers = [
    neighbour.email,
    '47.123456',
    '52.598765',
    `push-${neighbour.id}`,
    `Reported by ${neighbour.id.slice(0, 8)}`,
    stranger.id,
  ];
  expect([...ofOthers, '$argon2', hashToken(as.token)].filter((secret) => text.includes(secret))).toEqual([]);
});

test.each([1000, 2001])('%i rows of the same instant all arrive, once', async (count) => {
  const as = await app.createUser();
  const row = { catchId: (await app.publishCatch(as)).id, authorId: as.id, createdAt: app.clock.now() };
  const ids = Array.from({ length: count }, () => randomUUID());
  await app.db
    .insert(comments)
    .values(ids.map((id) => ({ ...row, id, text: 'Größe "XL"\n🎣', status: 'hidden' as const })));
  const found = (await download(as)).list('comments');
  expect(found.map(({ id }) => id)).toEqual(ids.sort());
  expect(found[0].text).toBe('Größe "XL"\n🎣');
});

test('photos are read only as the download goes on, and not after it is cancelled', async () => {
  const as = await app.createUser();
  await app.db
    .insert(media)
    .values(
      Array.from({ length: 50 }, () => ({ key: randomUUID(), ownerId: as.id, createdAt: app.clock.now() })),
    );
  const read = vi.spyOn(app.context.storage, 'read').mockResolvedValue(Buffer.alloc(100_000));
  onTestFinished(() => read.mockRestore());
  let bytes = 0;
  for await (const chunk of ownDataArchive(app.context, as.id)) if ((bytes += chunk.length) > 100_000) break;
  await app.ok('GET', '/health');
  expect(read.mock.calls.length).toBeLessThan(10);
});

test('a photo that cannot be read breaks the download off instead of leaving a gap', async () => {
  const as = await app.createUser();
  await app.uploadPhoto(as);
  vi.spyOn(app.context.storage, 'read').mockRejectedValueOnce(new Error('The disk is gone.'));
  await expect(buffer(ownDataArchive(app.context, as.id))).rejects.toThrow('The disk is gone.');
});

test('guests are refused, and so is the sixth download of an hour', async () => {
  const as = await app.createUser();
  expect((await app.request('GET', '/account/data')).status).toBe(401);
  for (let count = 0; count < 5; count++) await app.ok('GET', '/account/data', { as });
  expect((await app.request('GET', '/account/data', { as })).body.error.code).toBe('rate_limited');
  app.clock.advance(hourMs);
  await app.ok('GET', '/account/data', { as });
});
