import { useEffect } from 'react';
import { useIsOnline } from '@/services/connectivity';
import { keepConnected } from '@/services/socket/socket';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { refreshProfile } from './account';

/** Holds the app's one WebSocket open while someone is signed in and online. */
export function useSocket(): void {
  const token = useSession((session) => session.token);
  // The server words its refusals in the language of the first frame.
  const language = usePreferences((preferences) => preferences.language);
  const online = useIsOnline();
  useEffect(() => {
    // Reading the profile with a refused token ends the session in the usual way.
    return token && online ? keepConnected(token, () => void refreshProfile()) : undefined;
  }, [token, online, language]);
}
