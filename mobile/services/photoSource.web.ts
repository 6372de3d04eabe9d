import { getMedia, type PhotoSize } from '@petri/contract/media';
import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { useEffect, useState } from 'react';
import { currentAccountId, useAccountId } from '@/store/session';
import { api } from './api';
import { useIsOnline } from './connectivity';
import { reportError } from './crashReports';
import type { PhotoSource } from './photoSource';

interface Seen {
  blob: Blob;
  storedAt: number;
}

const limits = { bytes: 60 * 1024 * 1024, writesBetweenTrims: 50 };
const seen = createStore('petri-seen-photos-1', 'photos');
let writes = 0;

async function keep(name: string, blob: Blob): Promise<void> {
  await set(name, { blob, storedAt: Date.now() } satisfies Seen, seen);
  if (writes++ % limits.writesBetweenTrims !== 0) return;
  let bytes = 0;
  const newestFirst = (await entries<string, Seen>(seen)).sort(([, a], [, b]) => b.storedAt - a.storedAt);
  const surplus = newestFirst.filter(([, photo]) => (bytes += photo.blob.size) > limits.bytes);
  await delMany(
    surplus.map(([key]) => key),
    seen,
  );
}

async function load(name: string, key: string, size: PhotoSize): Promise<Blob> {
  const accountId = currentAccountId();
  const known = await get<Seen>(name, seen).catch(reportError);
  if (known) return known.blob;
  const blob = await api.blob(getMedia, { params: { key }, query: { size } });
  if (accountId === currentAccountId()) keep(name, blob).catch(reportError);
  return blob;
}

/** An `img` cannot send the token, so the photo is fetched, and kept in IndexedDB under this account. */
export function usePhotoSource(key: string, size: PhotoSize): PhotoSource {
  const name = `${useAccountId()}:${key}:${size}`;
  const online = useIsOnline();
  const [result, setResult] = useState<{ name: string; source: { uri: string } | 'unavailable' }>();
  const source = result?.name === name ? result.source : null;
  const loaded = source !== null && source !== 'unavailable';

  useEffect(() => {
    if (loaded) return;
    let wanted = true;
    load(name, key, size).then(
      (blob) => wanted && setResult({ name, source: { uri: URL.createObjectURL(blob) } }),
      () => wanted && setResult({ name, source: 'unavailable' }),
    );
    return () => {
      wanted = false;
    };
  }, [name, key, size, loaded, online]);

  useEffect(
    () => () => {
      if (typeof result?.source === 'object') URL.revokeObjectURL(result.source.uri);
    },
    [result],
  );

  return source;
}

export function forgetPhotos(): Promise<void> {
  return clear(seen);
}
