/** Installs the service worker that holds the app's files. Browsers offer it on HTTPS and localhost only. */
export async function prepareOfflineStart(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator) await navigator.serviceWorker.register('/sw.js');
}
