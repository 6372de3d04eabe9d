// No React Native imports here: simulations run this client in Node.
import type { ErrorBody } from '@petri/contract/fields';
import type { Language, Wording } from '@petri/contract/language';
import { apiBase, routePath, type Route, type RouteInput, type RouteOutput } from '@petri/contract/route';
import axios, { type AxiosAdapter } from 'axios';
import { ApiError } from './apiError';

interface ClientSettings {
  serverUrl: string;
  /** Rejects while the stored token cannot be read. */
  token: () => Promise<string | null>;
  language: () => Language;
  onTokenRefused?: (token: string) => void;
  onBanned?: (message: string) => void;
  adapter?: AxiosAdapter;
}

interface CallOptions {
  signal?: AbortSignal;
  /** Sends as this session instead of the current one. */
  token?: string;
  /** A multipart body. */
  form?: FormData;
  timeoutMs?: number;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** A part whose fields are all optional may be left out. */
type Input<Parts> = { [P in keyof Parts as object extends Parts[P] ? never : P]: Parts[P] } & Partial<Parts>;
type CallArguments<R extends Route> =
  object extends Input<RouteInput<R>>
    ? [input?: Input<RouteInput<R>>, options?: CallOptions]
    : [input: Input<RouteInput<R>>, options?: CallOptions];

export interface ApiClient {
  <R extends Route>(route: R, ...call: CallArguments<R>): Promise<RouteOutput<R>>;
  /** For routes that answer with a file. */
  blob: <R extends Route>(route: R, ...call: CallArguments<R>) => Promise<Blob>;
}

interface Parts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

const timeouts = { usualMs: 20_000, fileMs: 120_000 };

const ownFailures = {
  offline: { en: 'No connection', de: 'Keine Verbindung' },
  unauthorized: { en: 'Please sign in.', de: 'Bitte melde dich an.' },
  unexpected: {
    en: 'The server could not answer. Please try again.',
    de: 'Der Server konnte nicht antworten. Bitte versuche es noch einmal.',
  },
} satisfies Record<string, Wording>;

export function createApiClient(settings: ClientSettings): ApiClient {
  const http = axios.create({
    baseURL: settings.serverUrl + apiBase,
    adapter: settings.adapter,
    validateStatus: null,
  });

  const failure = (status: number, code: keyof typeof ownFailures): ApiError =>
    new ApiError(status, code, ownFailures[code][settings.language()]);

  function unreachable(cause: unknown): never {
    throw axios.isCancel(cause) ? cause : Object.assign(failure(0, 'offline'), { cause });
  }

  async function send(
    responseType: 'json' | 'blob',
    route: Route,
    parts: Parts = {},
    options: CallOptions = {},
  ): Promise<unknown> {
    const token = options.token ?? (await settings.token().catch(unreachable));
    if (!token && route.access !== 'public') throw failure(401, 'unauthorized');

    const { form, onProgress } = options;
    const data = form ?? parts.body;
    const response = await http
      .request<unknown>({
        method: route.method,
        url: routePath(route, parts.params),
        params: parts.query,
        data,
        responseType,
        signal: options.signal,
        timeout: options.timeoutMs ?? (form || responseType === 'blob' ? timeouts.fileMs : timeouts.usualMs),
        headers: {
          'Accept-Language': settings.language(),
          Authorization: token ? `Bearer ${token}` : undefined,
          // Left to itself, axios labels forms on a phone and empty bodies as URL-encoded.
          'Content-Type': form ? 'multipart/form-data' : data !== undefined && 'application/json',
        },
        onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
      })
      .catch(unreachable);

    if (response.status < 300) {
      // A hotspot's sign-in page answers 200 to everything, and must not count as success.
      if (String(response.headers['content-type']).startsWith('text/html')) throw failure(0, 'offline');
      return response.status === 204 ? undefined : response.data;
    }
    const refusal = (response.data as Partial<ErrorBody> | null)?.error;
    if (!refusal?.code) throw failure(response.status, 'unexpected');
    if (response.status === 401 && token) settings.onTokenRefused?.(token);
    if (refusal.code === 'banned') settings.onBanned?.(refusal.message);
    throw new ApiError(response.status, refusal.code, refusal.message, refusal.fields);
  }

  return Object.assign(send.bind(null, 'json'), { blob: send.bind(null, 'blob') }) as ApiClient;
}
