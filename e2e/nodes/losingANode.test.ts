import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  catchWith,
  connect,
  connectFollower,
  foundClub,
  messagesOf,
  publishCatch,
  pushesOf,
  textsOf,
  uploadPhoto,
} from './anglers';
import { useCluster } from './cluster';

const cluster = useCluster();
const notifyJobs = () => cluster.query(`select attempts from jobs where name = 'notifications.notify'`);

test('a node is killed during chat, and no message is lost or doubled', async () => {
  const { a, b } = cluster;
  const [anna, ben] = [await a.register(), await a.register()];
  const club = await foundClub(a, [anna, ben]);
  const [annas, bens] = [await club.enter(a, anna), await club.enter(b, ben)];
  const drafts = Array.from({ length: 50 }, (_, at) => ({ id: randomUUID(), text: `anna ${at}` }));
  const bensTexts = drafts.map((_, at) => `ben ${at}`);
  for (const { id, text } of drafts.slice(0, 25)) club.say(annas, text, id);
  for (const text of bensTexts) club.say(bens, text);
  await expect.poll(() => textsOf(annas), { interval: 1 }).toContain('anna 10');
  const killed = a.stop('SIGKILL');
  for (const { id, text } of drafts.slice(25)) club.say(annas, text, id);
  await Promise.all([killed, annas.closed]);

  // As the app does: go on from the last message, and send again what was not confirmed.
  const again = await club.enter(b, anna, messagesOf(annas).at(-1)!.id);
  const unconfirmed = drafts.filter(({ text }) => ![...textsOf(annas), ...textsOf(again)].includes(text));
  expect(unconfirmed).not.toEqual([]);
  for (const { id, text } of unconfirmed) club.say(again, text, id);

  const annasView = () => [...textsOf(annas), ...textsOf(again)];
  await expect.poll(() => textsOf(bens)).toHaveLength(100);
  await expect.poll(annasView).toEqual(textsOf(bens));
  expect(textsOf(bens).sort()).toEqual([...drafts.map(({ text }) => text), ...bensTexts].sort());
  expect(await cluster.query('select id from chat_messages')).toHaveLength(100);
});

test('a node dies while it stores a message, which then goes through the other', async () => {
  const { a, b } = cluster;
  const anna = await a.register();
  const club = await foundClub(a, [anna]);
  const [onA, onB] = [await club.enter(a, anna), await club.enter(b, anna)];
  const id = randomUUID();
  const hold = await cluster.holdWrites('chat_messages');
  club.say(onA, 'cut off', id);
  expect(await hold.waitingNode()).toBe('a');
  await a.stop('SIGKILL');
  await hold.release();
  club.say(onB, 'cut off', id);
  expect((await onB.next('message')).message).toMatchObject({ id, sequence: 1 });
});

test('each job runs once, whichever node takes it', async () => {
  const { a, b } = cluster;
  await cluster.query(`
    create table claims (id text);
    create function note_claim() returns trigger language plpgsql
      as $$ begin insert into claims values (new.id); return null; end $$;
    create trigger note_claim after update on jobs for each row
      when (new.attempts > old.attempts and new.name = 'notifications.notify') execute function note_claim()`);
  const as = await a.register();
  const follower = await connectFollower(b, as);
  await Promise.all(Array.from({ length: 20 }, (_, at) => publishCatch(at % 2 ? a : b, as)));
  await expect.poll(notifyJobs).toEqual([]);
  expect(await cluster.query('select count(*)::int as runs from claims group by id')).toEqual(
    Array(20).fill({ runs: 1 }),
  );
  await expect.poll(() => pushesOf(follower)).toHaveLength(20);
});

test('a job whose node dies is finished by the other', async () => {
  const as = await cluster.a.register();
  const onA = await connectFollower(cluster.a, as);
  const onB = await connect(cluster.b, onA.as);
  const hold = await cluster.holdWrites('notifications');
  const { id } = await publishCatch(cluster.a, as);
  const dying = await hold.waitingNode();
  await cluster[dying].stop('SIGKILL');
  await hold.release();
  expect(await notifyJobs()).toEqual([{ attempts: 1 }]);

  // Takes as long as the dead node's claim lasts.
  const [survivor, client] = dying === 'a' ? [cluster.b, onB] : [cluster.a, onA];
  await client.next('push');
  await expect.poll(notifyJobs).toEqual([]);
  expect((await survivor.ok('GET', '/notifications', onA)).items).toMatchObject([{ refId: id }]);
});

test('a node that is told to stop finishes the request in flight and ends cleanly', async () => {
  const { a, b } = cluster;
  const as = await a.register();
  const client = await connect(a, as);
  const body = catchWith([await uploadPhoto(a, as)]);
  const id = randomUUID();
  const hold = await cluster.holdWrites('catches');
  const saving = a.request('PUT', `/catches/${id}`, { as, body });
  await hold.waitingNode();
  const stopped = a.stop('SIGTERM');
  await client.closed;
  await hold.release();

  expect((await saving).status).toBe(200);
  await stopped;
  expect(a.child.exitCode).toBe(0);
  expect((await b.ok('GET', `/catches/${id}`, { as })).status).toBe('published');
});
