/** A phone app starts offline by nature; the web twin installs a service worker. */
export function prepareOfflineStart(): Promise<void> {
  return Promise.resolve();
}
