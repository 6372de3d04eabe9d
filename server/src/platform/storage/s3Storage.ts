import { AwsClient } from 'aws4fetch';
import * as z from 'zod';
import { readSettings, type Environment } from '../settings';
import type { Storage } from './storage';

const timeoutMs = 30_000;

const s3Settings = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** Files in a private bucket, whose address is `S3_URL`. */
export function s3Storage(env: Environment): Storage {
  const { S3_URL, S3_ACCESS_KEY, S3_SECRET_KEY, S3_REGION } = readSettings(s3Settings, env);
  const client = new AwsClient({
    accessKeyId: S3_ACCESS_KEY,
    secretAccessKey: S3_SECRET_KEY,
    region: S3_REGION,
    service: 's3',
    retries: 2,
  });

  async function send(
    method: 'PUT' | 'GET' | 'DELETE',
    name: string,
    body?: Buffer,
  ): Promise<Buffer | undefined> {
    const url = `${S3_URL.replace(/\/$/, '')}/${name}`;
    const response = await client.fetch(url, { method, body, signal: AbortSignal.timeout(timeoutMs) });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method !== 'PUT') return undefined;
    throw new Error(`The media store answered ${method} with ${response.status}.`);
  }

  return {
    write: async (name, bytes) => void (await send('PUT', name, bytes)),
    read: (name) => send('GET', name),
    remove: async (name) => void (await send('DELETE', name)),
  };
}
