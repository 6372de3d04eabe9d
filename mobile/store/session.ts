import type { SignedIn } from '@petri/contract/accounts';
import type { Profile } from '@petri/contract/profile';
import { create } from 'zustand';
import { reportError } from '@/services/crashReports';
import { storedValue } from '@/services/storedValue';
import { tokenStorage } from '@/services/tokenStorage';

interface Session {
  /** Null for a guest. Kept on the device, so a session works offline. */
  profile: Profile | null;
  /** Null beside a profile while the stored token could not be read yet. */
  token: string | null;
  /** How often an account has left since the start. Screens are keyed by it, and so forget what they showed. */
  departures: number;
}

export const useSession = create<Session>(() => ({ profile: null, token: null, departures: 0 }));

const storedProfile = storedValue<Profile>('session:profile', 1);

export function useProfile(): Profile | null {
  return useSession((session) => session.profile);
}

export function useAccountId(): string | null {
  return useSession((session) => session.profile?.id ?? null);
}

export function currentAccountId(): string | null {
  return useSession.getState().profile?.id ?? null;
}

/** Calls back when someone signs in or out. Returns the way to stop. */
export function onAccountChange(
  listener: (accountId: string | null, previous: string | null) => void,
): () => void {
  return useSession.subscribe(({ profile }, before) => {
    if (profile?.id !== before.profile?.id) listener(profile?.id ?? null, before.profile?.id ?? null);
  });
}

/** The token to send. A locked keychain makes this reject and signs nobody out: the next call reads again. */
export async function sessionToken(): Promise<string | null> {
  const { profile, token } = useSession.getState();
  if (token || !profile) return token;
  const stored = await tokenStorage.read();
  if (currentAccountId() !== profile.id) return null;
  if (stored) useSession.setState({ token: stored });
  else await endSession();
  return stored;
}

export async function restoreSession(): Promise<void> {
  // The iOS keychain outlives an uninstall, so a token without a profile is not a session.
  useSession.setState({ profile: await storedProfile.read() });
  await sessionToken().catch(reportError);
}

export async function startSession({ token, profile }: SignedIn): Promise<void> {
  // In this order, a kill halfway never pairs one account's profile with another's token.
  await storedProfile.remove();
  await tokenStorage.write(token);
  await storedProfile.write(profile);
  useSession.setState({ token, profile });
}

/** Takes a newer copy of the signed-in profile. */
export function updateProfile(profile: Profile): void {
  const known = useSession.getState().profile;
  if (known?.id !== profile.id || JSON.stringify(known) === JSON.stringify(profile)) return;
  useSession.setState({ profile });
  void storedProfile.write(profile);
}

/** Forgets the session on this device. Drafts stay, for the account's next sign-in. */
export async function endSession(): Promise<void> {
  useSession.setState(({ departures }) => ({ profile: null, token: null, departures: departures + 1 }));
  await Promise.all([storedProfile.remove(), tokenStorage.remove().catch(reportError)]);
}
