import { getMe, getSignInOptions, login, logout, register } from '@petri/contract/accounts';
import { hourMs, minuteMs } from '@petri/contract/berlinTime';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { ApiError } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { forgive, spend, type RateLimit } from '../platform/rateLimit';
import { hashPassword, passwordMatches } from './passwords';
import { loadProfile } from './profiles';
import { signInSettings } from './settings';
import { createUser, signIn } from './signingIn';
import { sessions, users } from './tables';

const registrationsPerAddress: RateLimit = { name: 'register', max: 300, windowMs: hourMs };
const loginsPerAddress: RateLimit = { name: 'login', max: 600, windowMs: 15 * minuteMs };
// The tight limit is per address too, so that a stranger cannot lock the owner out with ten tries.
const guessesPerAccountAndAddress: RateLimit = { name: 'guess', max: 10, windowMs: 15 * minuteMs };
const guessesPerAccount: RateLimit = { name: 'guess anywhere', max: 100, windowMs: hourMs };

function wrongCredentials(): ApiError {
  return new ApiError(401, 'wrong_credentials', {
    en: 'The e-mail address or password is wrong.',
    de: 'E-Mail-Adresse oder Passwort ist falsch.',
  });
}

export function signInRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  router.handle(register, async ({ body: { email, password, displayName }, request }) => {
    await spend(context, registrationsPerAddress, request.ip);
    const passwordHash = await hashPassword(password);
    return signIn(context, async (tx) => {
      const userId = await createUser(tx, { email, passwordHash, displayName, createdAt: context.now() });
      if (userId) return userId;
      const taken = {
        en: 'An account with this e-mail address already exists.',
        de: 'Mit dieser E-Mail-Adresse gibt es schon ein Konto.',
      };
      throw new ApiError(409, 'email_taken', taken, { fields: { email: taken } });
    });
  });

  router.handle(login, async ({ body: { email, password }, request }) => {
    const guesser = `${email} ${request.ip}`;
    await spend(context, loginsPerAddress, request.ip);
    await spend(context, guessesPerAccountAndAddress, guesser);
    await spend(context, guessesPerAccount, email);
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw wrongCredentials();
    await forgive(context, guessesPerAccountAndAddress, guesser);
    await forgive(context, guessesPerAccount, email);
    return signIn(context, async (tx) => {
      // A reset during the slow check above ends all sessions, and this one must not slip in behind it.
      const [current] = await tx
        .select({ passwordHash: users.passwordHash })
        .from(users)
        .where(eq(users.id, user.id))
        .for('share');
      if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
      return user.id;
    });
  });

  router.handle(getSignInOptions, () => {
    const { providers, mail, supportContact } = signInSettings(context);
    const offered = providers.map(({ id, label }) => ({ id, label }));
    return { providers: offered, resetByMail: mail !== undefined, supportContact };
  });

  router.handle(logout, ({ viewer }) => db.delete(sessions).where(eq(sessions.id, viewer.sessionId)));
  router.handle(getMe, ({ viewer }) => loadProfile(context, viewer.id));
}
