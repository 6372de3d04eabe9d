import { eq } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { OperatorError } from '../platform/errors';
import { users } from './tables';

/** The account that an operator's command names. */
export async function userIdByEmail(db: Database, email = ''): Promise<string> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email.trim().toLowerCase()));
  if (!user) throw new OperatorError(`No account has the e-mail address ${email}.`);
  return user.id;
}
