import { displayName, email } from '@petri/contract/accounts';
import { and, eq } from 'drizzle-orm';
import type { JWTPayload } from 'jose';
import { randomInt } from 'node:crypto';
import type { AppContext } from '../../platform/context';
import { orNotFound } from '../../platform/errors';
import { createUser } from '../signingIn';
import { federatedIdentities, users } from '../tables';
import type { Identity } from './exchange';

/** Everyone sees this name, so it is a first name where one is known, and never an e-mail address. */
export function displayNameFrom(claims: JWTPayload): string {
  const names = [claims.given_name, claims.name].map((name) => displayName.safeParse(name).data);
  return names.find((name) => name && !name.includes('@')) ?? `Angler ${randomInt(1000, 10_000)}`;
}

function verifiedEmail(claims: JWTPayload): string | null {
  // Some providers send the flag as text.
  return (String(claims.email_verified) === 'true' && email.safeParse(claims.email).data) || null;
}

async function ownerOf({ db }: AppContext, { issuer, subject }: Identity): Promise<string | undefined> {
  const [found] = await db
    .select({ userId: federatedIdentities.userId })
    .from(federatedIdentities)
    .where(and(eq(federatedIdentities.issuer, issuer), eq(federatedIdentities.subject, subject)));
  return found?.userId;
}

/** The account of an identity, made at its first sign-in. An e-mail address never leads to an account. */
export async function accountOf(context: AppContext, identity: Identity): Promise<string> {
  const known = await ownerOf(context, identity);
  if (known) return known;
  const claims = await identity.claims();
  const person = { displayName: displayNameFrom(claims), createdAt: context.now() };
  await context.db.transaction(async (tx) => {
    // Whoever holds the address already may be a stranger, so the new account then goes without it.
    const withAddress = await createUser(tx, { ...person, email: verifiedEmail(claims) });
    const userId = orNotFound(withAddress ?? (await createUser(tx, person)));
    const linked = await tx
      .insert(federatedIdentities)
      .values({ issuer: identity.issuer, subject: identity.subject, userId, createdAt: person.createdAt })
      .onConflictDoNothing()
      .returning();
    // Another device was first.
    if (linked.length === 0) await tx.delete(users).where(eq(users.id, userId));
  });
  return orNotFound(await ownerOf(context, identity));
}
