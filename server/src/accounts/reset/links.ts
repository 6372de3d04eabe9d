import { dayMs } from '@petri/contract/berlinTime';
import type { AppContext } from '../../platform/context';
import type { Command } from '../../platform/subject';
import { hashToken, newToken } from '../sessions';
import { signInSettings } from '../settings';
import { passwordResets } from '../tables';
import { userIdByEmail } from '../userByEmail';

/** The token is the link's fragment, which a browser sends to no server and so to no proxy's log. */
export async function issueResetLink(context: AppContext, userId: string, validMs: number): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(context.now().getTime() + validMs);
  await context.db.insert(passwordResets).values({ tokenHash: hashToken(token), userId, expiresAt });
  return `${signInSettings(context).publicUrl}/reset-password#${token}`;
}

export const resetCommand: Command = {
  name: 'password reset',
  description: 'Print a link that sets a new password, valid once and for 24 hours',
  arguments: '<email>',
  async run(context, { args: [email], print }) {
    print(await issueResetLink(context, await userIdByEmail(context.db, email), dayMs));
  },
};
