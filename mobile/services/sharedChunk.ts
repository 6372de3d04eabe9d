// Web only. Metro puts whatever two screens share into one chunk and loads it before anything shows.
// The build turns its script tag into a `meta`, so that it loads with the first screen that needs it.
import 'expo';

declare global {
  /** Metro's hook for fetching a split chunk. Expo's version fetches each one once. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

const sharedChunk = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]')?.content;

function preload(href: string): void {
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}

if (sharedChunk) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async (path) => {
    // Both download together, but a screen must not be defined before what it imports.
    preload(path);
    await load(sharedChunk);
    await load(path);
  };
  if (window.location.pathname !== '/sign-in') preload(sharedChunk);
}
