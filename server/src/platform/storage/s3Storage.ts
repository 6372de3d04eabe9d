import { AwsClient } from 'aws4fetch';
import type { Logger } from 'pino';
import * as z from 'zod';
import { ApiError, badSetting, errorCode } from '../errors';
import { readSettings, type Environment } from '../settings';
import type { Storage } from './storage';

const timeoutMs = 30_000;

const s3Settings = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** Anglers read the wording, and the operator the message. */
class StoreFailure extends ApiError {
  readonly isRefusal: boolean;

  constructor(detail: string, storeStatus = 503) {
    const wording = {
      en: 'The server cannot reach its photos right now. Try again shortly.',
      de: 'Der Server erreicht seine Fotos gerade nicht. Versuche es gleich wieder.',
    };
    super(503, 'media_unavailable', wording, { retryAfterSeconds: 5 });
    this.message = `The media store ${detail}.`;
    this.isRefusal = storeStatus < 500 && storeStatus !== 429;
  }
}

/** Files in a private bucket, whose address is `S3_URL`. */
export async function s3Storage(env: Environment, log: Logger): Promise<Storage> {
  const { S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION } = readSettings(s3Settings, env);
  const client = new AwsClient({
    accessKeyId: S3_ACCESS_KEY,
    secretAccessKey: S3_SECRET_KEY,
    region: S3_REGION,
    service: 's3',
    retries: 4,
  });

  async function send(
    method: 'PUT' | 'GET' | 'DELETE',
    name: string,
    body?: Buffer,
  ): Promise<Buffer | undefined> {
    const url = `${S3_URL.replace(/\/$/, '')}/${name}`;
    const { ok, status, bytes } = await client
      .fetch(url, { method, body, signal: AbortSignal.timeout(timeoutMs) })
      .then(async (answer) => ({
        ok: answer.ok,
        status: answer.status,
        bytes: Buffer.from(await answer.arrayBuffer()),
      }))
      .catch((error: Error) => {
        throw new StoreFailure(`did not answer ${method}: ${errorCode(error.cause) ?? error.message}`);
      });
    if (ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1];
    // A missing bucket is a 404 too, and must not pass for photos that are gone.
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw new StoreFailure(`answered ${method} with ${status} ${code ?? ''}`.trim(), status);
  }

  // An outage passes, so the rest of Petri starts without photos. Wrong settings do not.
  await send('DELETE', 'start-check').catch((err: StoreFailure) => {
    if (!err.isRefusal) return log.warn({ err }, 'could not reach the media store');
    throw badSetting('S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY or S3_REGION', err);
  });

  return {
    write: async (name, bytes) => void (await send('PUT', name, bytes)),
    read: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}
