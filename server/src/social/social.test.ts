import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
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
