import { signedOutCode } from '@petri/contract/socket';
import { eq, sql } from 'drizzle-orm';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { allRows, busyPassword, createBusyUser, userReferences } from '../../testing/busyUser';
import { useTestApp } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { media } from '../media/tables';

const app = useTestApp();

/** Each gives the rows whose kept figure differs from a recount. */
const recounts = {
  catchCount: sql`select id from users where catch_count <>
    (select count(*) from catches where owner_id = users.id and status = 'published')`,
  likeCount: sql`select id from catches where like_count <> (select count(*) from likes where catch_id = catches.id)`,
  commentCount: sql`select id from catches where comment_count <>
    (select count(*) from comments where catch_id = catches.id and status = 'visible')`,
  memberCount: sql`select id from clubs where member_count <> (select count(*) from users where club_id = clubs.id)`,
  rating: sql`select id from waters where (rating_count, rating_sum) <>
    (select count(*), coalesce(sum(stars), 0) from reviews where water_id = waters.id and status = 'visible')`,
  statistics: sql`select * from catch_counts kept full join (
      select counted.*, count(*) from catches, counted_as(catches) counted group by 1, 2, 3, 4
    ) recounted using (water, species, facet, value) where kept.count is distinct from recounted.count`,
  waterSpecies: sql`select * from water_species kept full join (
      select water_id, species, count(*) from catches
      where water_id is not null and status = 'published' and visibility = 'public' group by 1, 2
    ) recounted using (water_id, species) where kept.count is distinct from recounted.count`,
  personalStatistics: sql`select * from (select * from angler_counts where month is not null) kept full join (
      select owner_id, local_month as month, count(*) from catches where status = 'published' group by 1, 2
    ) recounted using (owner_id, month) where kept.count is distinct from recounted.count`,
};

async function placesOf(traces: string[]) {
  const stored = {
    ...(await allRows(app)),
    files: (await readdir(app.folder, { recursive: true })).join('\n'),
  };
  return Object.fromEntries(
    traces.map((trace) => [trace, Object.keys(stored).filter((place) => stored[place].includes(trace))]),
  );
}

test('deleting an angler who has used every feature leaves no trace, and every figure equals a recount', async () => {
  const { as, displayName, subject, position, homeRegion, neighbour, waterId, clubId, theirs } =
    await createBusyUser(app);
  const unused = [];
  for (const name of await userReferences(app)) {
    const [table, column] = name.split('.').map(sql.identifier);
    const { rows } = await app.db.execute(sql`select from ${table} where ${column} in
      (select id from sessions where user_id = ${as.id} union select ${as.id})`);
    if (rows.length === 0) unused.push(name);
  }
  expect(unused, 'createBusyUser must fill every table that refers to users').toEqual([]);

  const photos = await app.db.select().from(media).where(eq(media.ownerId, as.id));
  expect(new Set(photos.map(({ purpose }) => purpose))).toEqual(new Set([...media.purpose.enumValues, null]));
  const keys = photos.map(({ key }) => key);
  const traces = [
    as.email,
    subject,
    displayName,
    displayName.toLowerCase(),
    homeRegion,
    ...position.map(String),
    ...keys,
  ];
  const before = await placesOf(traces);
  expect(traces.filter((trace) => before[trace].length === 0)).toEqual([]);
  for (const key of keys) expect(before[key]).toContain('files');

  for (const body of [undefined, { password: 'wrong' }])
    expect((await app.request('DELETE', '/account', { as, body })).status).toBe(400);
  expect(await placesOf(traces)).toEqual(before);

  await app.ok('DELETE', '/account', { as, body: { password: busyPassword } });
  await app.runJobs();
  expect(await placesOf([...traces, as.id])).toEqual({
    ...Object.fromEntries(traces.map((trace) => [trace, []])),
    // The neighbour's mentions keep an id that now leads nowhere.
    [as.id]: ['chat_messages'],
  });
  expect(app.logLines.filter((line) => /^{"level":[56]0/.test(line) || line.includes(as.email))).toEqual([]);
  for (const [figure, wrongRows] of Object.entries(recounts))
    expect((await app.db.execute(wrongRows)).rows, figure).toEqual([]);

  const read = (path: string) => app.ok('GET', path, { as: neighbour });
  expect((await app.request('GET', '/me', { as })).status).toBe(401);
  expect(await read(`/catches/${theirs.catchId}`)).toMatchObject({ likeCount: 0, commentCount: 1 });
  expect(await read(`/waters/${waterId}`)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  expect(await read(`/clubs/${clubId}`)).toMatchObject({ memberCount: 1 });
  expect((await read('/notifications')).items).toEqual([]);
  expect((await read(`/catches/${theirs.catchId}/comments`)).items).toMatchObject([
    { text: 'Petri Heil!', author: null },
  ]);
  expect((await read(`/forum/threads/${theirs.threadId}/posts`)).items[1]).toMatchObject({
    text: 'Mono.',
    author: null,
  });
  const { rows: kept } = await app.db.execute(sql`
    select user_id from purchases union all select reporter_id from reports`);
  expect(kept).toEqual([{ user_id: null }, { user_id: null }]);
});

test("deletion closes the angler's socket, and open chats read their messages anew without a sender", async () => {
  const { as, neighbour, clubId: groupId } = await createBusyUser(app);
  const origin = await app.listen();
  const [leaving, staying] = [await openSocket(origin, as.token), await openSocket(origin, neighbour.token)];
  await Promise.all([leaving.next('ready'), staying.next('ready')]);

  await app.ok('DELETE', '/account', { as, body: { password: busyPassword } });
  expect(await leaving.closed).toBe(signedOutCode);
  await staying.next('outdated');
  staying.send({ type: 'join', groupId });
  expect((await staying.next('history')).messages[0]).toMatchObject({
    text: 'Moin!',
    sender: null,
    senderId: null,
    photoKey: null,
  });
});

test('an account without a password is deleted without one', async () => {
  const as = await app.createUser();
  await app.ok('DELETE', '/account', { as });
  expect((await app.request('GET', '/me', { as })).status).toBe(401);
});
