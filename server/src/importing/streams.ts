import { open } from 'node:fs/promises';
import { FileRefused } from './errors';

/** A file in small chunks. Each is a read of its own, so a server keeps answering in between. */
export async function* fileChunks(
  path: string,
  onProgress?: (share: number) => void,
): AsyncGenerator<Buffer> {
  const file = await open(path);
  try {
    const entry = await file.stat();
    if (entry.isDirectory()) throw new FileRefused('This is a folder. Name the files in it.');
    let done = 0;
    for await (const chunk of file.createReadStream({ autoClose: false }) as AsyncIterable<Buffer>) {
      yield chunk;
      done += chunk.length;
      onProgress?.(done / entry.size);
    }
  } finally {
    await file.close();
  }
}

export async function* fileText(
  path: string,
  encoding: 'utf-8' | 'latin1',
  onProgress: (share: number) => void,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding);
  for await (const chunk of fileChunks(path, onProgress)) yield decoder.decode(chunk, { stream: true });
}

/** A parser holds a whole record, so this refuses a file in which `megabytes` pass without a call of `endRecord`. */
export function withRecordLimit<Chunk extends string | Buffer>(
  source: AsyncIterable<Chunk>,
  what: 'Record' | 'Line',
  megabytes: number,
): { chunks: AsyncGenerator<Chunk>; endRecord(number: number): void } {
  let [last, size] = [0, 0];
  async function* limited(): AsyncGenerator<Chunk> {
    for await (const chunk of source) {
      size += chunk.length;
      if (size > megabytes * 2 ** 20)
        throw new FileRefused(`${what} ${last + 1} is larger than ${megabytes} MB.`);
      yield chunk;
    }
  }
  return { chunks: limited(), endRecord: (number) => void ([last, size] = [number, 0]) };
}

/** The start of a file, to tell its format by. */
export async function fileHead(path: string): Promise<Buffer> {
  for await (const chunk of fileChunks(path)) return chunk;
  throw new FileRefused('The file is empty.');
}

/** Groups rows so that each group can be stored by one short statement. */
export async function* inBatches<Row>(
  rows: AsyncIterable<Row> | Iterable<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
