import { AwsClient } from 'aws4fetch';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { freePorts } from '../../scripts/freePorts.mjs';

const parts = ['master', 'volume', 'filer', 's3'];

/** A throw-away SeaweedFS S3 server on free loopback ports, which refuses unsigned requests. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'petri-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'petri', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports: number[] = await freePorts(2 * parts.length);
  const grpcPortOf = (part: string) => ports[parts.length + parts.indexOf(part)];
  const origin = `http://127.0.0.1:${ports[parts.indexOf('s3')]}`;
  const flags = [
    ...'-dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none'.split(' '),
    ...'-volume.max=100 -master.volumeSizeLimitMB=64 -filer.localSocket=filer.sock'.split(' '),
    ...'-s3 -s3.config=s3.json -s3.port.iceberg=0 -s3.localSocket=s3.sock'.split(' '),
    ...parts.flatMap((part, at) => [`-${part}.port=${ports[at]}`, `-${part}.port.grpc=${grpcPortOf(part)}`]),
  ];
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  let running: { child: ChildProcess; exited: Promise<unknown> } | undefined;

  async function send(method: string, path: string, body?: string) {
    const response = await client.fetch(`${origin}/${path}`, { method, body });
    const text = await response.text();
    if (!response.ok && response.status !== 409) throw new Error(`SeaweedFS: ${response.status} ${text}`);
    return text;
  }

  /** Resolves once the bucket takes writes. */
  async function openBucket(bucket: string) {
    await vi.waitFor(
      async () => {
        await send('PUT', bucket);
        await send('PUT', `${bucket}/probe`, 'probe'.repeat(1000));
        await send('DELETE', `${bucket}/probe`);
      },
      { timeout: 120_000, interval: 200 },
    );
    return { S3_URL: `${origin}/${bucket}`, S3_ACCESS_KEY: accessKey, S3_SECRET_KEY: secretKey };
  }

  async function start() {
    // A new master takes 15 seconds over the usual seven volumes for a bucket, and fails writes meanwhile.
    const env = { ...process.env, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
    const child = spawn('weed', ['server', ...flags], { cwd: folder, env, stdio: 'ignore' });
    await once(child, 'spawn').catch((cause) => {
      throw new Error('These tests need `weed` from SeaweedFS on the PATH. See docs/scaling.md.', { cause });
    });
    running = { child, exited: once(child, 'exit') };
  }

  async function kill() {
    running?.child.kill('SIGKILL');
    await running?.exited;
    // No flag moves these sockets into the folder.
    for (const part of parts)
      await rm(`/tmp/seaweedfs-${part}-grpc-${grpcPortOf(part)}.sock`, { force: true });
  }

  await start();
  return {
    start,
    kill,
    openBucket,
    async objectNames(bucket: string, prefix = '') {
      const listing = await send('GET', `${bucket}?list-type=2&prefix=${prefix}`);
      return [...listing.matchAll(/<Key>(.*?)<\/Key>/g)].map(([, name]) => name);
    },
    async remove() {
      await kill();
      await rm(folder, { recursive: true });
    },
  };
}
