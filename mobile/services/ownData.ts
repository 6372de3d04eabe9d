import type { ErrorBody } from '@petri/contract/fields';
import { downloadOwnData, ownDataFile } from '@petri/contract/ownData';
import { apiBase } from '@petri/contract/route';
import { fetch } from 'expo/fetch';
import { serverUrl } from '@/constants/config';
import { useCommonText } from '@/locales/common';
import { usePreferences } from '@/store/preferences';
import { sessionToken } from '@/store/session';
import { handleRefusedToken } from './api';
import { ApiError } from './apiError';
import { saveDownload } from './saveDownload';

const noConnection = (): ApiError => new ApiError(0, 'offline', useCommonText.now('noConnection'));

/** Not through `api`, which holds a whole answer in memory: this one has every photo in it. */
export async function saveOwnData(): Promise<void> {
  const token = await sessionToken();
  const headers = { Authorization: `Bearer ${token}`, 'Accept-Language': usePreferences.getState().language };
  const response = await fetch(serverUrl + apiBase + downloadOwnData.path, { headers }).catch(() => {
    throw noConnection();
  });
  if (response.status === 401 && token) handleRefusedToken(token);
  if (!response.ok) {
    const { error } = (await response.json()) as ErrorBody;
    throw new ApiError(response.status, error.code, error.message);
  }
  // A hotspot's sign-in page answers 200 to everything.
  if (response.headers.get('content-type') !== ownDataFile.type) throw noConnection();
  await saveDownload(ownDataFile.name, response, ownDataFile.type);
}
