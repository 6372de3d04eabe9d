// Web only. Metro puts whatever two screens share into one chunk and loads it before anything shows.
// The build turns its script tag into a `meta`, so that it loads with the first screen that needs it.
import 'expo';
import { reportError } from './crashReports';
import { tokenStorage } from './tokenStorage';

declare global {
  /** Metro's hook for fetching a split chunk. Expo's version fetches each one once. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

const chunkNamed = (name: string): string =>
  document.querySelector<HTMLMetaElement>(`meta[name="chunk:${name}"]`)?.content ?? '';
const sharedChunk = chunkNamed('__common');
const startChunks: Record<string, string[]> = { '/feed': ['feed'], '/waters': ['waters', 'LeafletMap'] };

function preload(href: string): void {
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}

/** Fetches the first screen while the app starts. Left alone, each part would be asked for by the one before. */
async function preloadFirstScreen(): Promise<void> {
  const { pathname, search } = window.location;
  if (pathname !== '/sign-in') preload(sharedChunk);
  const link = pathname !== '/' ? pathname + search : (await tokenStorage.read()) ? '/feed' : '/waters';
  await Promise.all((startChunks[link] ?? []).map((name) => globalThis.__loadBundleAsync(chunkNamed(name))));
}

if (sharedChunk) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = async (path) => {
    // Both download together, but a screen must not be defined before what it imports.
    preload(path);
    await load(sharedChunk);
    await load(path);
  };
  preloadFirstScreen().catch(reportError);
}
