import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { useTestApp } from '../../testing/testApp';
import { ensureClub } from './directory';

const app = useTestApp();

test('spellings of a club make one club, in an import and by hand', async () => {
  const file = join(app.folder, 'clubs.csv');
  const rows = [
    'Name;Region',
    'AV Müritz e. V.;MV',
    'AV Mueritz e.V.;Mecklenburg-Vorpommern',
    'AV Müritz;BY',
    '???;BY',
  ];
  await writeFile(file, rows.join('\n'));
  expect(await app.petri('import', 'clubs', file)).toContain('2 added, 0 updated, 1 unchanged, 1 skipped');
  expect(await app.petri('import', 'clubs', file)).toContain('0 added');

  const body = { name: 'av  müritz eV', region: 'bayern' };
  const club = await app.ok('POST', '/clubs', { as: await app.createUser(), body });
  expect(club).toMatchObject({ name: 'AV Müritz', region: 'Bayern' });
  expect((await app.ok('GET', '/clubs?q=muritz%20Bayern')).items).toEqual([club]);
  expect((await app.ok('GET', '/clubs?q=AV%20Muritz%20e.V.')).items).toHaveLength(2);
});

test('the member count follows joining, changing and leaving', async () => {
  const [as, ben] = [await app.createUser(), await app.createUser()];
  const first = await app.ok('POST', '/clubs', { as, body: { name: 'Erster AV', region: 'BE' } });
  const second = await app.ok('POST', '/clubs', { as, body: { name: 'Zweiter AV', region: 'BE' } });
  const counts = () =>
    Promise.all([first, second].map(async ({ id }) => (await app.ok('GET', `/clubs/${id}`)).memberCount));

  for (const user of [as, as, ben]) await app.ok('PUT', `/clubs/${first.id}/membership`, { as: user });
  expect(await counts()).toEqual([2, 0]);
  await app.ok('PUT', `/clubs/${second.id}/membership`, { as });
  await app.ok('DELETE', `/clubs/${first.id}/membership`, { as });
  expect(await counts()).toEqual([1, 1]);
  expect((await app.ok('DELETE', `/clubs/${second.id}/membership`, { as })).clubId).toBeNull();
  expect(await counts()).toEqual([1, 0]);
});

test('a search comes in pages', async () => {
  const names = ['Seitenfischer A', 'Seitenfischer B', 'Seitenfischer C'];
  for (const name of names) await ensureClub(app.db, { name, region: 'HH' });
  const path = '/clubs?q=seitenfischer&limit=2';
  const first = await app.ok('GET', path);
  const second = await app.ok('GET', `${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(names);
  expect(second.nextCursor).toBeNull();
  expect((await app.request('GET', `${path}&cursor=next`)).status).toBe(400);
});
