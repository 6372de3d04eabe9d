import { id } from '@petri/contract/fields';
import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { OperatorError } from '../platform/errors';
import { users } from './tables';

/** The account that an operator's command names. One that has no e-mail address goes by its id. */
export async function userIdByEmail(db: Database, email = ''): Promise<string> {
  const accountId = id.safeParse(email).data;
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(accountId ? eq(users.id, accountId) : eq(users.email, email.trim().toLowerCase()));
  if (!user) throw new OperatorError(`No account has the ${accountId ? 'id' : 'e-mail address'} ${email}.`);
  return user.id;
}
