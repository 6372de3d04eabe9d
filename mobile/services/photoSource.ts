import { getMedia, type PhotoSize } from '@petri/contract/media';
import { apiBase, routePath } from '@petri/contract/route';
import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { serverUrl } from '@/constants/config';
import { useAccountId, useSession } from '@/store/session';

/** Null while the photo loads. */
export type PhotoSource = ImageSource | 'unavailable' | null;

/** expo-image keeps the photo on disk, under a key that only this account asks for. */
export function usePhotoSource(key: string, size: PhotoSize): PhotoSource {
  const accountId = useAccountId();
  const token = useSession((session) => session.token);
  return useMemo(
    () => ({
      uri: `${serverUrl}${apiBase}${routePath(getMedia, { key })}?size=${size}`,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
      cacheKey: `${accountId}:${key}:${size}`,
    }),
    [accountId, token, key, size],
  );
}

export async function forgetPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
