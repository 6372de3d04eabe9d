import type { SignedIn } from '@petri/contract/accounts';
import { foldText } from '@petri/contract/folding';
import type { AppContext } from '../platform/context';
import type { Database } from '../platform/database/database';
import { loadProfile } from './profiles';
import { openSession } from './sessions';
import { users } from './tables';

/** Gives the new account's id, or nothing if its e-mail address is taken. */
export async function createUser(
  db: Database,
  person: Pick<typeof users.$inferInsert, 'email' | 'passwordHash' | 'displayName' | 'createdAt'>,
): Promise<string | undefined> {
  const [user] = await db
    .insert(users)
    .values({ ...person, foldedName: foldText(person.displayName) })
    .onConflictDoNothing()
    .returning({ id: users.id });
  return user?.id;
}

/** Opens a session for the account that `prove` names, in one transaction with that proof. */
export async function signIn(
  context: AppContext,
  prove: (tx: Database) => Promise<string>,
): Promise<SignedIn> {
  const { userId, token } = await context.db.transaction(async (tx) => {
    const userId = await prove(tx);
    return { userId, token: await openSession(tx, userId, context.now()) };
  });
  return { token, profile: await loadProfile(context, userId) };
}
