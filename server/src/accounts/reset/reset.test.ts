import { dayMs, hourMs, minuteMs } from '@petri/contract/berlinTime';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startMailServer } from '../../../testing/mailServer';
import { useTestApp } from '../../../testing/testApp';
import { openSocket } from '../../../testing/testSocket';
import { jobs } from '../../platform/tables';
import * as passwords from '../passwords';
import { passwordResets } from '../tables';
import { resetMail } from './mail';

const mail = await startMailServer();
afterAll(mail.close);

const oldPassword = 'the old password';
const newPassword = 'the new password';
const passwordHash = await passwords.hashPassword(oldPassword);
const ask = (app, email, headers?) =>
  app.request('POST', '/auth/password-reset', { body: { email }, headers });
const login = (app, { email }, password) => app.request('POST', '/auth/login', { body: { email, password } });
const reset = (app, link, password = newPassword) =>
  app.request('POST', '/auth/password-reset/complete', {
    body: { token: new URL(link).hash.slice(1), newPassword: password },
  });

describe('with a mail server', () => {
  const app = useTestApp({ PUBLIC_URL: 'https://petri.example.org/', ...mail.settings });
  const waitingJobs = () => app.db.select().from(jobs).where(eq(jobs.name, resetMail.name));
  let anna;

  beforeEach(async () => {
    mail.inbox.length = 0;
    anna = await app.createUser({ passwordHash });
  });

  async function mailedLink(headers?) {
    expect((await ask(app, anna.email, headers)).status).toBe(204);
    await app.runJobs();
    return mail.link();
  }

  it('sets the password, signs in, and ends the other sessions with their sockets', async () => {
    const socket = await openSocket(await app.listen(), anna.token);
    await socket.next('ready');
    const { body: session } = await reset(app, await mailedLink());

    expect(mail.inbox.map(({ to }) => to)).toEqual([[anna.email]]);
    expect((await app.ok('GET', '/me', { as: session })).id).toBe(anna.id);
    expect((await app.request('GET', '/me', { as: anna })).status).toBe(401);
    expect(await socket.closed).toBe(4401);
    expect((await login(app, anna, oldPassword)).status).toBe(401);
    expect((await login(app, anna, newPassword)).status).toBe(200);
  });

  it('refuses a sign-in whose old password was being checked during the reset', async () => {
    const link = await mailedLink();
    const check = vi.spyOn(passwords, 'passwordMatches');
    check.mockImplementationOnce(async () => (await reset(app, link)).status === 200);
    expect((await login(app, anna, oldPassword)).status).toBe(401);
    expect(check).toHaveResolvedWith(true);
    check.mockRestore();
  });

  it('writes in the language of the request, and takes the address from its setting', async () => {
    const forged = { host: 'evil.example', 'x-forwarded-host': 'evil.example' };
    expect(await mailedLink(forged)).toMatch(/^https:\/\/petri\.example\.org\/reset-password#[\w-]{43}$/);
    await mailedLink({ 'accept-language': 'de' });
    expect(mail.inbox[0].text).toContain('choose a new password');
    expect(mail.inbox[1].text).toContain('wählst du ein neues Passwort');
  });

  it('takes a link once, also from two requests at a time, and voids the others with it', async () => {
    const [first, second] = [await mailedLink(), await mailedLink()];
    expect((await reset(app, first, 'short')).status).toBe(400);
    const answers = await Promise.all([reset(app, first), reset(app, first)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect((await reset(app, second)).body.error.code).toBe('link_expired');
  });

  it('voids a link when the password is changed', async () => {
    const link = await mailedLink();
    await app.ok('PUT', '/account/password', { as: anna, body: { password: oldPassword, newPassword } });
    expect((await reset(app, link)).status).toBe(410);
  });

  it('lets a link expire after an hour', async () => {
    const link = await mailedLink();
    app.clock.advance(hourMs);
    expect((await reset(app, link)).status).toBe(410);
    expect((await login(app, anna, oldPassword)).status).toBe(200);
  });

  it('answers and limits an unknown address like a known one, and mails only after answering', async () => {
    const statuses = async (email) => {
      const seen = [];
      for (let time = 0; time < 6; time++) seen.push((await ask(app, email)).status);
      return seen;
    };
    expect(await statuses(anna.email)).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await statuses('nobody@example.org')).toEqual([204, 204, 204, 204, 204, 429]);
    expect([mail.inbox.length, (await waitingJobs()).length]).toEqual([0, 10]);
    await app.runJobs();
    expect(mail.inbox.flatMap(({ to }) => to)).toEqual(Array(5).fill(anna.email));
  });

  it('tries a refused mail again, and keeps token and address out of tables and log', async () => {
    mail.refused.add(anna.email);
    await mailedLink();
    const queued = await waitingJobs();
    mail.refused.clear();
    app.clock.advance(minuteMs);
    await app.runJobs();

    const kept = JSON.stringify([queued, await app.db.select().from(passwordResets), app.logLines]);
    expect(kept).toContain('refused at RCPT TO (550)');
    expect(kept).not.toContain(new URL(mail.link()).hash.slice(1));
    expect(kept).not.toContain(anna.email);
  });

  it('gives up on a mail after an hour', async () => {
    mail.refused.add(anna.email);
    await mailedLink();
    app.clock.advance(hourMs);
    await app.runJobs();
    expect(await waitingJobs()).toEqual([]);
  });

  it('sends an account without a password a hint, and no link that would open it', async () => {
    anna = await app.createUser();
    expect(await mailedLink()).toBe('https://petri.example.org/sign-in');
    expect(mail.inbox[0].text).toContain('has no password');
    expect(await app.db.$count(passwordResets, eq(passwordResets.userId, anna.id))).toBe(0);
  });

  it('never reads an address as a list of recipients', async () => {
    anna = await app.createUser({ passwordHash, email: 'anna,bert@example.org' });
    await mailedLink();
    expect(mail.inbox).toEqual([]);
  });
});

describe('without a mail server', () => {
  const app = useTestApp({ SUPPORT_CONTACT: 'hilfe@example.org' });

  it('says whom to ask, and offers no provider', async () => {
    expect(await app.ok('GET', '/auth/options')).toEqual({
      providers: [],
      resetByMail: false,
      supportContact: 'hilfe@example.org',
    });
    expect((await ask(app, 'anna@example.org')).body.error.code).toBe('no_mail_server');
  });

  it('prints a link for the operator to pass on, which lasts a day', async () => {
    const anna = await app.createUser({ passwordHash });
    const stale = await app.petri('password', 'reset', anna.email);
    app.clock.advance(2 * hourMs);
    const fresh = await app.petri('password', 'reset', anna.email);
    app.clock.advance(dayMs - hourMs);
    expect((await reset(app, stale)).status).toBe(410);
    expect((await reset(app, fresh)).body.profile.id).toBe(anna.id);
    await expect(app.petri('password', 'reset', 'nobody@example.org')).rejects.toThrow('No account');
  });
});
