import { ctx as routeFiles } from 'expo-router/_ctx';

/**
 * Installs the service worker that holds the app's files; browsers offer it on HTTPS and localhost only.
 * Then loads each screen from there, since React holds back one that it had to wait for by 300 ms.
 */
export async function prepareOfflineStart(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register('/sw.js');
  await navigator.serviceWorker.ready;
  for (const file of routeFiles.keys()) await routeFiles(file);
}
