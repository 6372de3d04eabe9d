import { readFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { scratchFile, scratchFolder } from '../../testing/scratchFiles';
import { FileRefused } from './errors';
import { OperatorSource } from './source';

async function poll(source: OperatorSource) {
  const contents: string[] = [];
  const failures = await source.readChanged(async (path) => {
    const content = await readFile(path, 'utf8');
    if (content === 'broken') throw new FileRefused('broken');
    if (content === 'busy') throw new Error('busy');
    contents.push(content);
  });
  return { contents, failures: failures.map(({ error }) => (error as Error).message).sort() };
}

async function serve(listener: RequestListener) {
  const server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close().closeAllConnections());
  return `127.0.0.1:${(server.address() as AddressInfo).port}/data.csv`;
}

describe('OperatorSource', () => {
  it('reads a file again only when it changed or the failure may pass', async () => {
    const folder = scratchFolder();
    for (const content of ['good', 'broken', 'busy']) scratchFile(`${content}.csv`, content, folder);
    scratchFile('next.csv.part', 'half', folder);
    const source = new OperatorSource(folder);
    expect(await poll(source)).toEqual({ contents: ['good'], failures: ['broken', 'busy'] });
    scratchFile('good.csv', 'better', folder);
    expect(await poll(source)).toEqual({ contents: ['better'], failures: ['busy'] });
  });

  it('signs in to a URL and downloads it only when it changed', async () => {
    const address = await serve(({ headers }, response) => {
      if (headers['if-none-match'] === '"1"') response.writeHead(304).end();
      else response.writeHead(200, { etag: '"1"' }).end(atob(headers.authorization!.slice(6)));
    });
    const source = new OperatorSource(`http://me:p%40ss@${address}`);
    expect((await poll(source)).contents).toEqual(['me:p@ss']);
    expect(await poll(source)).toEqual({ contents: [], failures: [] });
  });

  it('gives up on a download that is too large or never ends', async () => {
    const address = await serve((_, response) => response.write('x'.repeat(2000)));
    expect((await poll(new OperatorSource(`http://${address}`, { maxBytes: 1000 }))).failures).toEqual([
      expect.stringContaining('larger than the limit'),
    ]);
    expect((await poll(new OperatorSource(`http://${address}`, { timeoutMs: 50 }))).failures).toEqual([
      expect.stringContaining('timeout'),
    ]);
  });
});
