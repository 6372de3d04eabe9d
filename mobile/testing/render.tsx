import type { Profile } from '@petri/contract/profile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Overlays } from '@/components/ui/Overlays';
import { queryClient } from '@/services/queryClient';
import { useOverlays } from '@/store/overlays';
import { usePreferences } from '@/store/preferences';
import { endSession, startSession } from '@/store/session';

export { answer, refusal } from './network';

// Without retries a failure shows at once, and without collection no timer outlives the test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await endSession();
  queryClient.clear();
  onlineManager.setOnline(true);
  useOverlays.setState(useOverlays.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
});

export function sampleProfile(changes: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-00000000000a',
    authUid: 'anna',
    displayName: 'Anna',
    email: 'anna@example.org',
    hasPassword: true,
    avatarKey: null,
    avatarUrl: null,
    homeRegion: null,
    homeLat: null,
    homeLng: null,
    clubId: null,
    clubName: null,
    catchCount: 0,
    isPro: false,
    proUntil: null,
    role: 'angler',
    bannedUntil: null,
    banReason: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...changes,
  };
}

/** Starts a session whose token is `token-` and the profile's id. */
export async function signInAs(changes: Partial<Profile> = {}): Promise<Profile> {
  const profile = sampleProfile(changes);
  await act(() => startSession({ token: `token-${profile.id}`, profile }));
  return profile;
}

/** The wrapper for `renderHook`. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      {children}
      <Overlays />
    </QueryClientProvider>
  );
}

export function renderPart(part: ReactElement) {
  return render(part, { wrapper: Providers });
}
