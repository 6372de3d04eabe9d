import { requestPasswordReset, resetPassword } from '@petri/contract/accounts';
import { hourMs } from '@petri/contract/berlinTime';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { languageOf, type Router } from '../../platform/http/router';
import { enqueue } from '../../platform/jobs';
import { spend, type RateLimit } from '../../platform/rateLimit';
import { hashPassword } from '../passwords';
import { hashToken } from '../sessions';
import { signInSettings } from '../settings';
import { signIn } from '../signingIn';
import { passwordResets, sessions, users } from '../tables';
import { resetMail } from './mail';

const callsPerAddress: RateLimit = { name: 'reset', max: 100, windowMs: hourMs };
const mailsPerMailbox: RateLimit = { name: 'reset mail', max: 5, windowMs: hourMs };

export function resetRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  router.handle(requestPasswordReset, async ({ body: { email }, request }) => {
    if (!signInSettings(context).mail) {
      throw new ApiError(409, 'no_mail_server', {
        en: 'This server sends no mail. Ask its operator for a reset link.',
        de: 'Dieser Server verschickt keine E-Mails. Bitte den Betreiber um einen Link.',
      });
    }
    await spend(context, callsPerAddress, request.ip);
    await spend(context, mailsPerMailbox, email);
    const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
    const askedAt = context.now().getTime();
    await enqueue(db, resetMail, { userId: user?.id ?? null, language: languageOf(request), askedAt });
  });

  router.handle(resetPassword, async ({ body: { token, newPassword }, request }) => {
    await spend(context, callsPerAddress, request.ip);
    const passwordHash = await hashPassword(newPassword);
    return signIn(context, async (tx) => {
      const [link] = await tx
        .delete(passwordResets)
        .where(
          and(eq(passwordResets.tokenHash, hashToken(token)), gt(passwordResets.expiresAt, context.now())),
        )
        .returning();
      if (!link) {
        throw new ApiError(410, 'link_expired', {
          en: 'This link has expired or was already used.',
          de: 'Dieser Link ist abgelaufen oder wurde schon benutzt.',
        });
      }
      // Triggers void the account's other links, and close the sockets of the ended sessions.
      await tx.update(users).set({ passwordHash }).where(eq(users.id, link.userId));
      await tx.delete(sessions).where(eq(sessions.userId, link.userId));
      return link.userId;
    });
  });
}
