import { changePassword, deleteAccount } from '@petri/contract/accounts';
import { minuteMs } from '@petri/contract/berlinTime';
import { and, eq, ne } from 'drizzle-orm';
import { chatMessages } from '../chat/tables';
import { reloadChatsWith } from '../moderation/outdatedChats';
import { reportsOn } from '../moderation/reporting';
import { reports } from '../moderation/tables';
import type { AppContext } from '../platform/context';
import { ApiError, invalidField } from '../platform/errors';
import type { Router } from '../platform/http/router';
import { spend, type RateLimit } from '../platform/rateLimit';
import { hashPassword, passwordMatches } from './passwords';
import { sessions, users } from './tables';

const confirmationsPerUser: RateLimit = { name: 'confirm password', max: 10, windowMs: 15 * minuteMs };

export function accountRoutes(router: Router, context: AppContext): void {
  const { db } = context;

  // Refuses with 400, because the app takes a 401 as the end of its session.
  async function confirmPassword(userId: string, password = ''): Promise<{ hasPassword: boolean }> {
    await spend(context, confirmationsPerUser, userId);
    const [user] = await db.select({ hash: users.passwordHash }).from(users).where(eq(users.id, userId));
    if (user?.hash && !(await passwordMatches(user.hash, password))) {
      throw invalidField(
        'password',
        { en: 'The password is wrong.', de: 'Das Passwort ist falsch.' },
        'wrong_password',
      );
    }
    return { hasPassword: Boolean(user?.hash) };
  }

  router.handle(deleteAccount, async ({ body, viewer }) => {
    await confirmPassword(viewer.id, body.password);
    await db.transaction(async (tx) => {
      await reloadChatsWith(tx, eq(chatMessages.senderId, viewer.id));
      // Foreign keys remove or unlink the rest; triggers correct the counters and remove the photo files.
      await tx.delete(users).where(eq(users.id, viewer.id));
      await tx.delete(reports).where(reportsOn({ targetType: 'profile', targetId: viewer.id }));
    });
  });

  router.handle(changePassword, async ({ body, viewer }) => {
    if (!(await confirmPassword(viewer.id, body.password)).hasPassword) {
      throw new ApiError(409, 'no_password', {
        en: 'This account has no password: you sign in through another service.',
        de: 'Dieses Konto hat kein Passwort: Du meldest dich über einen anderen Dienst an.',
      });
    }
    const passwordHash = await hashPassword(body.newPassword);
    await db.transaction(async (tx) => {
      await tx.update(users).set({ passwordHash }).where(eq(users.id, viewer.id));
      await tx.delete(sessions).where(and(eq(sessions.userId, viewer.id), ne(sessions.id, viewer.sessionId)));
    });
  });
}
