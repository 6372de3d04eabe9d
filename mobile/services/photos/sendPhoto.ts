import type { uploadScreenshot } from '@petri/contract/feedback';
import { uploadMedia } from '@petri/contract/media';
import type { ApiClient } from '../apiClient';
import type { PhotoData } from './photoTypes';

/** Uploads a photo and gives its key. */
export async function sendPhoto(
  api: ApiClient,
  photo: PhotoData,
  options: { token?: string; signal?: AbortSignal } = {},
  route: typeof uploadMedia | typeof uploadScreenshot = uploadMedia,
): Promise<string> {
  const form = new FormData();
  // React Native's FormData takes a file by its place, which the DOM's types do not know.
  form.append('file', photo as Blob);
  return (await api(route, {}, { ...options, form })).key;
}
