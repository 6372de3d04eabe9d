import { dayMs, minuteMs } from '@petri/contract/berlinTime';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { follows } from '../anglers/tables';
import { fileNameOf } from '../media/photoStore';
import { setCatchHidden } from './writing';

const app = useTestApp();

async function draft(fields = {}) {
  const as = await app.createUser();
  const body = {
    species: 'pike',
    caughtAt: app.clock.now().toISOString(),
    photoKeys: [await app.uploadPhoto(as)],
    ...fields,
  };
  const id = randomUUID();
  const path = `/catches/${id}`;
  const put = (changes = {}, headers = {}) =>
    app.request('PUT', path, { as, body: { ...body, ...changes }, headers });
  const count = async () => (await app.ok('GET', '/me', { as })).catchCount;
  return { as, id, path, body, put, count };
}
const fromNow = (ms) => new Date(app.clock.now().getTime() + ms).toISOString();

describe('publishing', () => {
  it('stores one catch however often and however concurrently it is sent', async () => {
    const { put, count } = await draft({ species: ' Hecht ', weightKg: 3.47 });
    const answers = await Promise.all([put(), put(), put(), put()]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await put()).body).toEqual(answers[0].body);
    expect(answers[0].body).toMatchObject({
      species: 'pike',
      weightKg: 3.47,
      status: 'published',
      visibility: 'public',
      spotPublic: false,
    });
    expect(await count()).toBe(1);
  });

  it('lets a late copy of an older edit change nothing', async () => {
    const { put } = await draft();
    await put({ revision: 2, notes: 'second' });
    expect((await put({ revision: 1, notes: 'first' })).body.notes).toBe('second');
  });

  it('keeps a private catch private when an edit does not name the visibility', async () => {
    const { put } = await draft();
    await put({ visibility: 'private' });
    expect((await put({ notes: 'edited' })).body.visibility).toBe('private');
  });

  it('states the range, in the language asked for', async () => {
    const { put } = await draft({ lengthCm: 450 });
    expect((await put()).body.error.fields).toEqual({ lengthCm: 'Length must be 1–300 cm.' });
    const german = await put({}, { 'accept-language': 'de-DE,en;q=0.8' });
    expect(german).toMatchObject({
      status: 400,
      body: { error: { message: 'Die Länge muss 1–300 cm betragen.' } },
    });
  });

  it.each([
    ['species', { species: ' ' }],
    ['weightKg', { weightKg: 200.01 }],
    ['photoKeys', { photoKeys: [] }],
    ['notes', { notes: 'a\0b' }],
    ['waterId', { waterId: randomUUID() }],
    ['lng', { lat: 52 }],
    ['caughtAt', { caughtAt: 'yesterday' }],
    ['caughtAt', { caughtAt: '2020-01-01T00:00:00Z' }],
  ])('refuses a bad %s', async (field, changes) => {
    const { status, body } = await (await draft()).put(changes);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  it('allows five minutes of clock drift', async () => {
    const { put } = await draft();
    expect((await put({ caughtAt: fromNow(6 * minuteMs) })).status).toBe(400);
    expect((await put({ caughtAt: fromNow(4 * minuteMs) })).status).toBe(200);
  });

  it('edits a catch that has since become older than five years', async () => {
    const { put } = await draft({ caughtAt: fromNow(-1820 * dayMs) });
    await put();
    app.clock.advance(30 * dayMs);
    expect((await put({ notes: 'later' })).body.notes).toBe('later');
  });

  it('never un-hides by an edit, and counts only while published', async () => {
    const { id, put, count, path } = await draft();
    await put();
    await setCatchHidden(app.db, id, 'Off topic');
    expect((await put({ notes: 'again' })).body).toMatchObject({
      status: 'hidden',
      hiddenReason: 'Off topic',
    });
    expect([await count(), (await app.request('GET', path)).status]).toEqual([0, 404]);
    await setCatchHidden(app.db, id, null);
    expect(await count()).toBe(1);
  });

  it("refuses another angler's catch and photo", async () => {
    const [mine, theirs] = [await draft(), await draft()];
    await theirs.put();
    expect((await app.request('PUT', theirs.path, mine)).status).toBe(404);
    expect((await app.request('DELETE', theirs.path, { as: mine.as })).status).toBe(404);
    const photoKeys = [await app.uploadPhoto(theirs.as)];
    expect((await mine.put({ photoKeys })).body.error.code).toBe('photo_missing');
  });
});

describe('deleting', () => {
  it('removes the files and refuses a late resend', async () => {
    const { as, path, put, body, count } = await draft();
    await put();
    await app.ok('DELETE', path, { as });
    await app.runJobs();
    expect(await app.context.storage.read(fileNameOf(body.photoKeys[0], 'full'))).toBeUndefined();
    expect([(await put()).status, await count()]).toEqual([410, 0]);
  });

  it('wins over an upload that arrives after it', async () => {
    const { as, path, put } = await draft();
    await app.ok('DELETE', path, { as, headers: { 'content-type': 'application/json' } });
    expect((await put()).status).toBe(410);
  });

  it('removes a photo that an edit dropped', async () => {
    const { as, put, body } = await draft();
    await put();
    await put({ photoKeys: [await app.uploadPhoto(as)] });
    expect((await app.request('GET', `/media/${body.photoKeys[0]}`, { as })).status).toBe(404);
  });
});

describe('reading', () => {
  it('shows a spot to others only where it is shared, and never that of a private catch', async () => {
    const { as, path, put } = await draft({ lat: 52.1, lng: 13.2 });
    await put();
    expect(await app.ok('GET', path)).toMatchObject({ lat: null, lng: null });
    expect(await app.ok('GET', path, { as })).toMatchObject({ lat: 52.1, lng: 13.2 });
    await put({ spotPublic: true });
    expect(await app.ok('GET', path)).toMatchObject({ lat: 52.1, lng: 13.2 });
    expect((await put({ spotPublic: true, visibility: 'private' })).body.spotPublic).toBe(false);
  });

  it("serves a followers' catch and its photo to followers only", async () => {
    const { as, path, put, body } = await draft({ visibility: 'followers' });
    await put();
    const other = await app.createUser();
    const statuses = () =>
      Promise.all(
        [path, `/media/${body.photoKeys[0]}`].map(
          async (url) => (await app.request('GET', url, { as: other })).status,
        ),
      );
    expect(await statuses()).toEqual([404, 404]);
    await app.db
      .insert(follows)
      .values({ followerId: other.id, followeeId: as.id, createdAt: app.clock.now() });
    expect(await statuses()).toEqual([200, 200]);
  });

  it('pages through catches of one instant without a gap', async () => {
    const as = await app.createUser();
    const caughtAt = fromNow(-dayMs);
    for (let made = 0; made < 5; made++) await app.publishCatch(as, { caughtAt });
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await app.ok('GET', `/anglers/${as.id}/catches?limit=2&cursor=${cursor}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(new Set(seen).size).toBe(5);
    expect((await app.request('GET', `/anglers/${as.id}/catches?cursor=x`)).status).toBe(400);
  });
});
