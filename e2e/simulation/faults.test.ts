import { dayMs } from '@petri/contract/berlinTime';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { abandonedForms, type FormValues } from '../../mobile/services/drafts/keptForms';
import type { Basis } from '../../mobile/services/drafts/outbox';
import { readChoices } from '../../mobile/services/drafts/recentChoices';
import { sweepUnattached } from '../../server/src/media/photoStore';
import { jobs } from '../../server/src/platform/tables';
import { testPhoto, useTestApp } from '../../server/testing/testApp';
import { Phone, type Fate } from './phone';

const server = useTestApp();

async function onTheBank(tabCount = 1) {
  const user = await server.createUser();
  const phone = new Phone(server, await testPhoto());
  phone.restart(user, tabCount);
  const tab = () => phone.tabs[0]!;

  /** Fills in and saves a form, and lets no request out meanwhile. */
  async function save(values: Partial<FormValues> = {}, basis?: Basis) {
    const form = tab().open(basis);
    await phone.steps.finish(
      form.change(basis ? values : { species: 'pike', photos: [phone.takePhoto()], ...values }),
    );
    await phone.steps.finish(form.save(tab().contentOf(form), basis ?? null));
    await phone.steps.finish(form.close());
    return form.form.id;
  }
  return {
    user,
    phone,
    tab,
    save,
    catches: async () => (await server.ok('GET', `/anglers/${user.id}/catches`, { as: user })).items,
    sent: (verb: string) => phone.arrived.filter((request) => request.startsWith(verb)).length,
    /** The next requests of a verb meet these fates, and later ones arrive. */
    doom(verb: string, ...fates: Fate[]) {
      phone.fateOf = (request) => (request.startsWith(verb) && fates.shift()) || 'arrives';
    },
    until: (start: string) => phone.steps.run((label) => label.startsWith(start)),
  };
}

test('a lost answer and the retry give one catch, one count and one notification', async () => {
  const { user, phone, save, catches, sent, doom } = await onTheBank();
  doom('PUT', 'answerLost');
  const id = await save();
  await phone.rest();
  expect(sent('PUT')).toBe(2);
  expect(await catches()).toHaveLength(1);
  expect((await server.ok('GET', '/me', { as: user })).catchCount).toBe(1);
  const queued = await server.db.select().from(jobs);
  expect(queued.filter((job) => JSON.stringify(job).includes(id))).toHaveLength(1);
  expect(phone.files.size).toBe(0);
});

test('killed after photo 1 of 3, the app sends the other two and publishes all in order', async () => {
  const { user, phone, tab, save, catches, sent } = await onTheBank();
  const photos = [phone.takePhoto(), phone.takePhoto(), phone.takePhoto()];
  await save({ photos });
  await phone.steps.run(() => Boolean(tab().state.drafts[0]?.content.photos[0]?.key));
  expect(sent('POST')).toBe(1);
  phone.restart(user);
  await phone.rest();
  expect(sent('POST')).toBe(3);
  expect((await catches())[0].photoKeys.map((key) => phone.fileOfKey.get(key))).toEqual(
    photos.map(({ file }) => file),
  );
});

test.each(['request POST', 'answer POST', 'request PUT', 'answer PUT'])(
  'an edit made just before "%s" is what gets published',
  async (moment) => {
    const { phone, tab, save, catches, sent, until } = await onTheBank();
    const id = await save({ notes: 'first' });
    await until(moment);
    await save({ notes: 'last' }, tab().shown(id));
    await phone.rest();
    expect(await catches()).toMatchObject([{ notes: 'last' }]);
    expect(sent('POST')).toBe(1);
  },
);

test('an edit begun before its draft was published does not upload the photo again', async () => {
  const { phone, tab, save, catches, sent } = await onTheBank();
  const id = await save();
  const form = tab().open(tab().shown(id));
  await phone.rest();
  await phone.steps.finish(form.change({ notes: 'added' }));
  await phone.steps.finish(form.save(tab().contentOf(form), tab().shown(id)!));
  await phone.rest();
  expect(await catches()).toMatchObject([{ notes: 'added' }]);
  expect([sent('POST'), phone.files.size]).toEqual([1, 0]);
});

test('of several edits made offline only the last is sent', async () => {
  const { phone, tab, save, catches, sent } = await onTheBank();
  phone.setOnline(false);
  const id = await save({ weight: '1' });
  await save({ weight: '2' }, tab().shown(id));
  await save({ weight: '3,5' }, tab().shown(id));
  phone.setOnline(true);
  await phone.rest();
  expect(await catches()).toMatchObject([{ weightKg: 3.5 }]);
  expect(sent('PUT')).toBe(1);
});

test('a catch saved while another uploads completes too', async () => {
  const { phone, save, catches, until } = await onTheBank();
  await save();
  await until('answer POST');
  await save({ species: 'perch' });
  await phone.rest();
  expect((await catches()).map((item) => item.species)).toEqual(['perch', 'pike']);
});

test('a round is one attempt and three retries with growing waits, and Retry begins another', async () => {
  const { phone, tab, save, catches, doom } = await onTheBank();
  doom('POST', 'serverError', 'lost', 'serverError', 'lost');
  const id = await save();
  const waits = [];
  for (let attempt = 0; attempt < 4; attempt++) {
    await phone.steps.run();
    const waited = phone.wait();
    waits.push(waited && Math.round(waited / 100) / 10);
  }
  expect(waits).toEqual([2.5, 7.5, 22.5, null]);
  expect(tab().state.drafts).toMatchObject([{ status: 'failed' }]);
  expect(phone.failures).toHaveLength(1);
  await phone.steps.finish(tab().queue.retry(id));
  await phone.rest();
  expect(await catches()).toHaveLength(1);
});

test('time offline spends no retry, and a reconnect sends a failed draft', async () => {
  const { phone, tab, save, catches, doom, until } = await onTheBank();
  await save();
  await until('request');
  phone.setOnline(false);
  await phone.rest();
  expect(tab().state.drafts).toMatchObject([{ status: 'draft' }]);
  doom('PUT', 'lost', 'lost', 'lost', 'lost');
  phone.setOnline(true);
  await phone.rest();
  expect(tab().state.drafts).toMatchObject([{ status: 'failed' }]);
  phone.setOnline(true);
  await phone.rest();
  expect(await catches()).toHaveLength(1);
});

test('a refusal fails at once with its reason and waits for the angler, also after a restart', async () => {
  const { user, phone, tab, save, catches, sent } = await onTheBank();
  const id = await save({ water: { id: user.id, name: 'Gone' } });
  await phone.rest();
  phone.restart(user);
  await phone.rest();
  expect(sent('PUT')).toBe(1);
  expect(tab().state.drafts).toMatchObject([
    { status: 'failed', refusal: { message: 'This water is not known.' } },
  ]);
  await save({ water: null }, tab().shown(id));
  await phone.rest();
  expect(await catches()).toHaveLength(1);
});

test('after a 401 the next account sees and sends nothing, and the first gets its draft back', async () => {
  const { user, phone, save, catches, doom } = await onTheBank();
  doom('POST', 'unauthorized');
  await save();
  await phone.rest();
  const other = phone.restart(await server.createUser());
  await phone.rest();
  expect(other.state.drafts).toEqual([]);
  expect(phone.arrived).toHaveLength(1);
  phone.restart(user);
  await phone.rest();
  expect(await catches()).toHaveLength(1);
});

test('a draft older than the sweep sends its photos again', async () => {
  const { phone, save, catches, sent, until } = await onTheBank();
  await save();
  await until('request PUT');
  server.clock.advance(3 * dayMs);
  await sweepUnattached(server.context);
  await phone.rest();
  expect(sent('POST')).toBe(2);
  expect(await catches()).toHaveLength(1);
});

test('discarding a draft that may have arrived deletes it, and a late copy stays out', async () => {
  const { phone, tab, save, catches, doom } = await onTheBank();
  doom('PUT', 'answerLost', 'late');
  const id = await save();
  await phone.steps.run();
  phone.wait();
  await phone.steps.run((label) => label.includes('late'));
  const late = phone.steps.pending.shift()!;
  await phone.steps.finish(tab().queue.discard(tab().shown(id)!));
  await phone.rest();
  await late.perform();
  expect(await catches()).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test('discarding an edit that may have arrived restores the catch', async () => {
  const { phone, tab, save, catches, doom } = await onTheBank();
  const id = await save({ visibility: 'private' });
  await phone.rest();
  doom('PUT', 'answerLost');
  await save({ visibility: 'public' }, tab().shown(id));
  await phone.steps.run();
  await phone.steps.finish(tab().queue.discard(tab().shown(id)!));
  await phone.rest();
  expect(await catches()).toMatchObject([{ visibility: 'private' }]);
});

test('an unreadable draft keeps its text and photo, and the others go up', async () => {
  const { user, phone, tab, save, catches } = await onTheBank();
  phone.setOnline(false);
  const shared = phone.takePhoto();
  const key = `drafts:${user.id}:catch:${await save({ photos: [shared] })}`;
  await save({ species: 'perch', photos: [shared] });
  await phone.rest();
  const damaged = phone.disk.get(key)!.slice(0, -5);
  phone.disk.set(key, damaged);
  phone.online = true;
  phone.restart(user);
  await phone.rest();
  expect(await catches()).toMatchObject([{ species: 'perch' }]);
  expect(tab().state).toEqual({ drafts: [], unreadable: 1 });
  expect(phone.disk.get(key)).toBe(damaged);
  expect(phone.files).toContain(shared.file);
});

test('a full disk fails the save and leaves the form to be saved later', async () => {
  const { phone, tab, catches } = await onTheBank();
  const form = tab().open();
  await phone.steps.finish(form.change({ species: 'pike', photos: [phone.takePhoto()] }));
  phone.diskFull = true;
  await expect(phone.steps.finish(form.save(tab().contentOf(form), null))).rejects.toThrow('No space');
  phone.diskFull = false;
  await phone.steps.finish(form.save(tab().contentOf(form), null));
  await phone.rest();
  expect(await catches()).toHaveLength(1);
});

test('two tabs send a draft once, and neither takes up the form that the other has open', async () => {
  const { phone, tab, save, catches, sent } = await onTheBank(2);
  await phone.steps.finish(tab().open().change({ notes: 'still typing' }));
  await save();
  await phone.rest();
  expect([sent('POST'), sent('PUT'), (await catches()).length]).toEqual([1, 1, 1]);
  expect(phone.tabs[1]!.state.drafts).toEqual([]);
  expect(await phone.steps.finish(abandonedForms(phone.tabs[1]!.shelf, phone.locks))).toEqual([]);
});

// The file is what the first release wrote. Never change it: add a file for each new format.
test('drafts and forms of format 1 open and are published', async () => {
  const { user, phone, tab, catches } = await onTheBank();
  server.clock.set('2026-06-15T10:20:00Z');
  const stored = JSON.parse(readFileSync(new URL('draftFormat1.json', import.meta.url), 'utf8'));
  await server.createWater({ id: stored.recent.waters[0].id });
  for (const [name, record] of Object.entries(stored))
    phone.disk.set(`drafts:${user.id}:${name}`, JSON.stringify(record));
  for (const file of JSON.stringify(stored).match(/[\w-]+\.jpg/g)!) phone.files.add(file);
  phone.restart(user);
  await phone.rest();

  expect(tab().state).toEqual({ drafts: [], unreadable: 0 });
  expect(phone.arrived.filter((request) => request.startsWith('DELETE'))).toHaveLength(1);
  const facts = {
    species: 'pike',
    lengthCm: 82,
    weightKg: 3.47,
    bait: 'spinner',
    method: 'spinning',
    lat: 52.44,
  };
  const sharing = { notes: 'Am Schilf', spotPublic: true, visibility: 'followers' };
  expect(await catches()).toMatchObject([{ ...facts, ...sharing, photoKeys: { length: 2 } }]);
  expect(await phone.steps.finish(abandonedForms(tab().shelf, phone.locks))).toMatchObject([
    { values: { species: 'perch', weight: '0,' } },
  ]);
  expect(await phone.steps.finish(readChoices(tab().shelf))).toMatchObject({ species: ['pike'] });
});
