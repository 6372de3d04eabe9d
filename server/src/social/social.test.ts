import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { users } from '../accounts/tables';
import { follows } from '../anglers/tables';
import { manyFollows } from './feed';
import { likes } from './tables';

const app = useTestApp();

test('50 concurrent likes and unlikes leave the count equal to the rows', async () => {
  const fans = await Promise.all(Array.from({ length: 10 }, () => app.createUser()));
  const { id } = await app.publishCatch(await app.createUser());
  await Promise.all(
    Array.from({ length: 50 }, (_, turn) =>
      app.ok(turn % 3 ? 'PUT' : 'DELETE', `/catches/${id}/like`, { as: fans[turn % 10] }),
    ),
  );
  const rows = await app.db.$count(likes, eq(likes.catchId, id));
  expect(rows).toBeGreaterThan(0);
  expect((await app.ok('GET', `/catches/${id}`)).likeCount).toBe(rows);
});

test('a resent comment counts once, and only its author deletes it', async () => {
  const [owner, author] = [await app.createUser(), await app.createUser()];
  const path = `/catches/${(await app.publishCatch(owner)).id}`;
  const body = { id: randomUUID(), text: 'Petri!' };
  await app.ok('POST', `${path}/comments`, { as: author, body });
  await app.ok('POST', `${path}/comments`, { as: author, body });
  expect((await app.ok('GET', path)).commentCount).toBe(1);
  expect((await app.ok('GET', `${path}/comments`)).items).toMatchObject([
    { ...body, author: { id: author.id } },
  ]);
  const long = await app.request('POST', `${path}/comments`, { as: author, body: { text: 'x'.repeat(501) } });
  expect(long.body.error.fields.text).toContain('1–500');
  expect((await app.request('DELETE', `/comments/${body.id}`, { as: owner })).status).toBe(404);
  await app.ok('DELETE', `/comments/${body.id}`, { as: author });
  expect((await app.ok('GET', path)).commentCount).toBe(0);
});

test.each([1, manyFollows])('the feed pages newest first beside %i idle follows', async (idle) => {
  const [as, anna, ben] = [await app.createUser(), await app.createUser(), await app.createUser()];
  const createdAt = app.clock.now();
  const others = Array.from({ length: idle }, () => ({
    id: randomUUID(),
    displayName: 'Idle',
    foldedName: 'idle',
    createdAt,
  }));
  await app.db.insert(users).values(others);
  await app.db
    .insert(follows)
    .values([anna, ben, ...others].map(({ id }) => ({ followerId: as.id, followeeId: id, createdAt })));
  const ids = [];
  for (const owner of [anna, ben, anna]) ids.unshift((await app.publishCatch(owner)).id);
  await app.publishCatch(anna, { visibility: 'private' });
  await app.publishCatch(await app.createUser());
  const first = await app.ok('GET', '/feed?limit=2', { as });
  const second = await app.ok('GET', `/feed?limit=2&cursor=${first.nextCursor}`, { as });
  expect([...first.items, ...second.items].map((item) => item.id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});
