import { deleteCatch, getCatch, saveCatch } from '@petri/contract/catches';
import type { ApiClient } from '../apiClient';
import { isRefusal } from '../apiError';
import type { PhotoData } from '../photos/photoTypes';
import { sendPhoto } from '../photos/sendPhoto';
import { Refused, type CatchServer } from './ports';

export const lostFileCode = 'photo_file_lost';

interface Settings {
  api: ApiClient;
  token(): Promise<string | null>;
  /** Aborted when the account leaves. */
  signal: AbortSignal;
  readPhoto(file: string): Promise<PhotoData | null>;
}

export function createCatchServer({ api, token, signal, readPhoto }: Settings): CatchServer {
  async function call<Result>(
    request: (options: { token: string; signal: AbortSignal }) => Promise<Result>,
  ): Promise<Result> {
    const current = await token();
    // Checked after reading the token, which by then may be the next account's.
    if (!current || signal.aborted) throw new Error('The session has ended');
    return request({ token: current, signal }).catch((error: unknown) => {
      // After a 401 the draft waits for the next sign-in.
      if (!isRefusal(error) || error.status === 401) throw error;
      throw new Refused({ code: error.code, message: Object.values(error.fields)[0] ?? error.message });
    });
  }
  return {
    async upload(file) {
      const photo = await readPhoto(file);
      if (!photo) throw new Refused({ code: lostFileCode, message: file });
      return call((options) => sendPhoto(api, photo, options));
    },
    save: (id, body) => call((options) => api(saveCatch, { params: { id }, body }, options)),
    read: (id) => call((options) => api(getCatch, { params: { id } }, options)),
    remove: (id) => call((options) => api(deleteCatch, { params: { id } }, options)),
  };
}
