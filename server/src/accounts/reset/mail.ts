import { hourMs } from '@petri/contract/berlinTime';
import type { Language } from '@petri/contract/language';
import { eq } from 'drizzle-orm';
import { onJob, type Job } from '../../platform/jobs';
import { signInSettings } from '../settings';
import { federatedIdentities, users } from '../tables';
import { noPasswordLetter, resetLetter } from './letters';
import { issueResetLink } from './links';
import { sendLetter } from './smtp';

/** `userId` is null for an address without an account, which is queued all the same to take as long. */
export const resetMail: Job<{ userId: string | null; language: Language; askedAt: number }> = {
  name: 'accounts.reset_mail',
};

export const resetMailJob = onJob(resetMail, async (context, { userId, language, askedAt }) => {
  const { mail, providers, publicUrl } = signInSettings(context);
  // After an hour of failures, nobody waits for this mail any more.
  if (!mail || !userId || context.now().getTime() > askedAt + hourMs) return;
  const [user] = await context.db
    .select({ email: users.email, passwordHash: users.passwordHash, issuer: federatedIdentities.issuer })
    .from(users)
    .leftJoin(federatedIdentities, eq(federatedIdentities.userId, users.id))
    .where(eq(users.id, userId));
  if (!user?.email) return;
  // A link would let whoever holds the mailbox into a federated account, which is linking by e-mail.
  const letter = user.passwordHash
    ? resetLetter(await issueResetLink(context, userId, hourMs))
    : noPasswordLetter(`${publicUrl}/sign-in`, providers.find(({ issuer }) => issuer === user.issuer)?.label);
  await sendLetter(mail, user.email, letter[language]);
});
