import { getMe, logout } from '@petri/contract/accounts';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { reportError } from '@/services/crashReports';
import { openSignIn } from '@/services/navigation';
import { queryClient } from '@/services/queryClient';
import { currentAccountId, endSession, updateProfile, useAccountId, useSession } from '@/store/session';

const profileKey = ['me'];

/** Reads `/me` again: call it after anything that changes the profile, its counts or Pro. */
export function refreshProfile(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: profileKey, exact: true });
}

/** Keeps the session's profile current at start, on return, on reconnect and every five minutes. */
export function useFreshProfile(): void {
  useQuery({
    queryKey: profileKey,
    async queryFn({ signal }) {
      updateProfile(await api(getMe, {}, { signal }));
      return null;
    },
    enabled: useAccountId() !== null,
    staleTime: 0,
    refetchInterval: 5 * 60_000,
    meta: { persist: false },
  });
}

function requireAccount(action: () => void): void {
  if (currentAccountId()) action();
  else openSignIn();
}

/** `requireAccount(action)` runs the action, or takes a guest to Sign-in and back to this screen. */
export function useRequireAccount(): (action: () => void) => void {
  return requireAccount;
}

/** Works offline too: the device forgets the session without waiting for the server. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (token) api(logout, {}, { token }).catch(reportError);
  await endSession();
}
