import { showToast } from '@/store/overlays';
import { serverUrl } from '@/constants/config';
import { useCommonText } from '@/locales/common';
import { usePreferences } from '@/store/preferences';
import { endSession, sessionToken, useSession } from '@/store/session';
import { createApiClient } from './apiClient';
import { openSignIn } from './navigation';

export { errorText } from './errorText';

/** Ends the session that the server refused. A late answer to an earlier session changes nothing. */
export function handleRefusedToken(token: string): void {
  if (token !== useSession.getState().token) return;
  void endSession();
  openSignIn();
  showToast(useCommonText.now('sessionEnded'), 'info');
}

export const api = createApiClient({
  serverUrl,
  token: sessionToken,
  language: () => usePreferences.getState().language,
  onTokenRefused: handleRefusedToken,
  onBanned: (message) => showToast(message, 'error'),
});
