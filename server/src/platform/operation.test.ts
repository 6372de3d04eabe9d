import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { scratchFile } from '../../testing/scratchFiles';
import { startTestApp, useTestApp } from '../../testing/testApp';
import { openSocket } from '../../testing/testSocket';
import { openApp } from '../app';
import { commands } from '../cli/commands';
import { createProgram } from '../cli/program';
import { createLog } from './log';
import { readCoreSettings } from './settings';

const app = useTestApp({ TRUSTED_PROXIES: '10.0.0.0/8, 192.168.1.1', RATE_LIMIT_FACTOR: '0.2' });

it('logs no token, password, e-mail address or position, not even when the database fails', async () => {
  const account = { email: 'secret.angler@example.org', password: 'secret password', displayName: 'Sample' };
  const spot = { lat: 51.23456, lng: 6.78912 };
  const as = await app.ok('POST', '/auth/register', { body: account });
  await app.ok('POST', '/auth/login', { body: account });
  await app.ok('GET', `/waters?lat=${spot.lat}&lng=${spot.lng}`, { as });
  const { id, photoKeys, caughtAt } = await app.publishCatch(as, spot);
  await app.request('POST', '/auth/login', {
    body: JSON.stringify(account).slice(0, -1),
    headers: { 'content-type': 'application/json' },
  });

  const quiet = vi.spyOn(console, 'error').mockReturnValue();
  onTestFinished(() => quiet.mockRestore());
  // The first kind of error quotes the row in its detail, and the second in its message.
  for (const check of ['false', 'row_to_json(%.*)::text::int = 0']) {
    const alter = (change) =>
      Promise.all(
        ['users', 'catches'].map((table) =>
          app.db.execute(sql.raw(`alter table ${table} ${change.replace('%', table)}`)),
        ),
      );
    await alter(`add constraint broken check (${check}) not valid`);
    const answers = [
      await app.request('POST', '/auth/register', { body: { ...account, email: `2.${account.email}` } }),
      await app.request('PUT', `/catches/${id}`, {
        as,
        body: { species: 'perch', caughtAt, photoKeys, ...spot },
      }),
    ];
    await alter('drop constraint broken');
    expect(answers.map(({ body }) => body.error.code)).toEqual(['internal', 'internal']);
  }
  const foreign = `550 <${account.email}> refused at /waters?lat=${spot.lat}, ${spot.lng} for Bearer ${as.token}`;
  app.context.log.warn({ err: new Error(foreign) }, 'a library failed');

  const log = app.logLines.join('').replace(/"(time|pid)":\d+/g, '');
  expect(log.match(/"route":"\/api\/v1\/catches\/:id"/g)).toHaveLength(2);
  expect(log).toMatch(/23514.*22P02/s);
  for (const secret of [as.token, 'secret.angler', account.password, 'argon2id', '51.23', '6.789'])
    expect(log).not.toContain(secret);
});

it('believes forwarded addresses and protocols from a trusted proxy alone', async () => {
  const attempt = (remoteAddress, client) =>
    app.fastify.inject({
      method: 'POST',
      url: '/api/v1/auth/login',
      remoteAddress,
      headers: { 'x-forwarded-for': client, 'x-forwarded-proto': 'https' },
      payload: { email: 'nobody@example.org', password: 'wrong password' },
    });
  async function statuses(remoteAddress, clients) {
    const answers = [];
    for (const client of clients) answers.push(await attempt(remoteAddress, client));
    return [answers.map(({ statusCode }) => statusCode), 'strict-transport-security' in answers[0].headers];
  }
  const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  expect(await statuses('10.1.2.3', clients)).toEqual([[401, 401, 401], true]);
  expect(await statuses('10.1.2.3', [clients[0], `192.0.2.9, ${clients[0]}`])).toEqual([[401, 429], true]);
  expect(await statuses('198.51.100.7', clients)).toEqual([[401, 401, 429], false]);
});

it('reports a database that does not answer as unhealthy', async () => {
  const quiet = vi.spyOn(console, 'error').mockReturnValue();
  const refused = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  const execute = vi.spyOn(app.db, 'execute').mockRejectedValueOnce(refused);
  onTestFinished(() => [quiet, execute].forEach((spy) => spy.mockRestore()));
  expect(await app.request('GET', '/health')).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect(await app.ok('GET', '/health')).toMatchObject({ status: 'ok' });
});

it('finishes an open request at shutdown, and waits for no kept connection or socket', async () => {
  const closing = await startTestApp();
  const origin = await closing.listen();
  const { token } = await closing.createUser();
  const { next, closed } = await openSocket(origin, token);
  await next('ready');
  const request = httpRequest(`${origin}/api/v1/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  request.write('{"displayName":');
  await once(closing.fastify.server, 'request');

  const stopped = closing.close();
  await closed;
  request.end('"Still here"}');
  const [response] = await once(request, 'response');
  expect([response.resume().statusCode, response.headers.connection]).toEqual([200, 'close']);
  await stopped;
});

it.each([
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_URL', 'mysql://db'],
  ['WEATHER_SOURCE', 'ftp://example.org/weather'],
  ['LEVELS_SOURCE', 'https://'],
  ['RATE_LIMIT_FACTOR', '0'],
  ['LOG_LEVEL', 'loud'],
])('names a malformed %s', (name, value) => {
  expect(() => readCoreSettings({ [name]: value })).toThrow(`Setting ${name}: `);
});

it('names a data folder and a database that cannot be opened', async () => {
  const file = scratchFile('file', '');
  const open = (env) => openApp(env, { log: createLog('silent') });
  await expect(open({ DATA_DIR: join(file, 'data') })).rejects.toThrow('Setting DATA_DIR: ');
  await expect(open({ DATABASE_URL: `postgres:///petri?host=${file}` })).rejects.toThrow(
    'Setting DATABASE_URL: ',
  );
});

it('explains every command in its help', () => {
  const help = createProgram(vi.fn()).helpInformation().replace(/\s+/g, ' ');
  for (const { name, description } of commands) {
    expect(help).toContain(` ${name} `);
    expect(help).toContain(description);
  }
});
