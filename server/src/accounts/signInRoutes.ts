import { getMe, login, logout, register, type SignedIn } from '@petri/contract/accounts';
import { hourMs, minuteMs } from '@petri/contract/berlinTime';
import { foldText } from '@petri/contract/folding';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../platform/context';
import { ApiError } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { forgive, spend, type RateLimit } from '../platform/rateLimit';
import { hashPassword, passwordMatches } from './passwords';
import { loadProfile } from './profiles';
import { openSession } from './sessions';
import { sessions, users } from './tables';

const registrationsPerAddress: RateLimit = { name: 'register', max: 300, windowMs: hourMs };
const loginsPerAddress: RateLimit = { name: 'login', max: 600, windowMs: 15 * minuteMs };
// The tight limit is per address too, so that a stranger cannot lock the owner out with ten tries.
const guessesPerAccountAndAddress: RateLimit = { name: 'guess', max: 10, windowMs: 15 * minuteMs };
const guessesPerAccount: RateLimit = { name: 'guess anywhere', max: 100, windowMs: hourMs };

async function signIn(context: AppContext, userId: string): Promise<SignedIn> {
  const token = await openSession(context.db, userId, context.now());
  return { token, profile: await loadProfile(context, userId) };
}

export function signInRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  router.handle(register, async ({ body: { email, password, displayName }, request }) => {
    await spend(context, registrationsPerAddress, request.ip);
    const passwordHash = await hashPassword(password);
    const [user] = await db
      .insert(users)
      .values({
        email,
        passwordHash,
        displayName,
        foldedName: foldText(displayName),
        createdAt: context.now(),
      })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (user) return signIn(context, user.id);
    const taken = {
      en: 'An account with this e-mail address already exists.',
      de: 'Mit dieser E-Mail-Adresse gibt es schon ein Konto.',
    };
    throw new ApiError(409, 'email_taken', taken, { fields: { email: taken } });
  });

  router.handle(login, async ({ body: { email, password }, request }) => {
    const guesser = `${email} ${request.ip}`;
    await spend(context, loginsPerAddress, request.ip);
    await spend(context, guessesPerAccountAndAddress, guesser);
    await spend(context, guessesPerAccount, email);
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
      throw new ApiError(401, 'wrong_credentials', {
        en: 'The e-mail address or password is wrong.',
        de: 'E-Mail-Adresse oder Passwort ist falsch.',
      });
    }
    await forgive(context, guessesPerAccountAndAddress, guesser);
    await forgive(context, guessesPerAccount, email);
    return signIn(context, user.id);
  });

  router.handle(logout, ({ viewer }) => db.delete(sessions).where(eq(sessions.id, viewer.sessionId)));
  router.handle(getMe, ({ viewer }) => loadProfile(context, viewer.id));
}
