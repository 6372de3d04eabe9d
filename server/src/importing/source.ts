import { createWriteStream } from 'node:fs';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FileRefused } from './errors';

export interface SourceLimits {
  maxBytes: number;
  /** For a whole download. */
  timeoutMs: number;
}

export interface SourceFailure {
  /** Without the query or password of a URL, so it can be logged. */
  name: string;
  error: unknown;
}

type ReadFile = (path: string) => Promise<void>;

const defaultLimits: SourceLimits = { maxBytes: 512 * 2 ** 20, timeoutMs: 300_000 };
const hiddenOrUnfinished = /^[.~]|\.(part|tmp|crdownload)$/i;

/** The folder, file or URL that an operator named in a setting such as LEVELS_SOURCE. */
export class OperatorSource {
  private readonly limits: SourceLimits;
  private versions = new Map<string, string>();
  private conditions: Record<string, string> = {};

  constructor(
    private readonly location: string,
    limits: Partial<SourceLimits> = {},
  ) {
    this.limits = { ...defaultLimits, ...limits };
  }

  /**
   * Hands each new or changed file to `read` as a local path, oldest first, and returns what failed.
   * A refused file waits until it changes; after any other failure the next call tries again.
   */
  async readChanged(read: ReadFile, signal?: AbortSignal): Promise<SourceFailure[]> {
    const url = /^https?:\/\//i.test(this.location) ? URL.parse(this.location) : null;
    try {
      if (!url) return await this.readFolder(read, signal);
      await this.readUrl(url, read, signal);
      return [];
    } catch (error) {
      return [{ name: url ? url.origin + url.pathname : this.location, error }];
    }
  }

  private async readFolder(read: ReadFile, signal?: AbortSignal): Promise<SourceFailure[]> {
    const paths = (await stat(this.location)).isDirectory()
      ? (await readdir(this.location))
          .filter((name) => !hiddenOrUnfinished.test(name))
          .map((name) => join(this.location, name))
      : [this.location];
    const failures: SourceFailure[] = [];
    const files: { path: string; size: number; mtimeMs: number }[] = [];
    for (const path of paths) {
      await stat(path).then(
        (entry) => entry.isFile() && files.push({ path, size: entry.size, mtimeMs: entry.mtimeMs }),
        (error: unknown) => failures.push({ name: path, error }),
      );
    }
    const settled = new Map<string, string>();
    for (const { path, size, mtimeMs } of files.sort((a, b) => a.mtimeMs - b.mtimeMs)) {
      if (signal?.aborted) break;
      const version = `${size} ${mtimeMs}`;
      settled.set(path, version);
      if (this.versions.get(path) === version) continue;
      try {
        this.checkSize(size);
        await read(path);
      } catch (error) {
        failures.push({ name: path, error });
        if (!(error instanceof FileRefused)) settled.delete(path);
      }
    }
    this.versions = settled;
    return failures;
  }

  private async readUrl(url: URL, read: ReadFile, stop?: AbortSignal): Promise<void> {
    const headers = { ...this.conditions };
    // fetch refuses credentials in a URL, and its message would print them.
    const address = new URL(url.origin + url.pathname + url.search);
    if (url.username) {
      const credentials = decodeURIComponent(`${url.username}:${url.password}`);
      headers.authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
    }
    const signal = AbortSignal.any([AbortSignal.timeout(this.limits.timeoutMs), ...(stop ? [stop] : [])]);
    const response = await fetch(address, { headers, signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      if (response.status === 304) return;
      throw new Error(`The source answered with status ${response.status}.`);
    }
    const folder = await mkdtemp(join(tmpdir(), 'petri-source-'));
    try {
      const path = join(folder, basename(url.pathname) || 'download');
      await pipeline(this.withinSize(response.body), createWriteStream(path));
      await read(path);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
    const tag = response.headers.get('etag');
    const modified = response.headers.get('last-modified');
    this.conditions = tag ? { 'if-none-match': tag } : modified ? { 'if-modified-since': modified } : {};
  }

  private async *withinSize(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    let size = 0;
    for await (const chunk of chunks) {
      this.checkSize((size += chunk.length));
      yield chunk;
    }
  }

  private checkSize(size: number): void {
    if (size > this.limits.maxBytes) {
      throw new FileRefused(`The file is larger than the limit of ${this.limits.maxBytes / 2 ** 20} MB.`);
    }
  }
}
