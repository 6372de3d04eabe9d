import { usePreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session';
import { watchConnectivity } from './connectivity';
import { reportError } from './crashReports';
import { loadFonts } from './fonts';
import { restoreOfflineCache } from './offlineCache';

/** What the first screen waits for. All of it is on the device. */
export async function startUp(): Promise<void> {
  watchConnectivity();
  await Promise.all([
    loadFonts().catch(reportError),
    usePreferences.persist.rehydrate(),
    restoreSession().then(restoreOfflineCache).catch(reportError),
  ]);
}
