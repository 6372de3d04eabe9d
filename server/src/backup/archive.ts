import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../platform/errors';

/** Well above 2,000 rows of the longest text. */
const entryBytes = 128 * 2 ** 20;
/** The last entry holds the SHA-256 of the names and contents before it. The first archives hold its own name. */
const endEntry = 'end';

export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;
export type Entries = AsyncGenerator<{ name: string; content: Buffer }, void>;

export const damaged = (): OperatorError => new OperatorError('The file is not a whole Petri backup.');

async function assertReplaceable(file: string): Promise<void> {
  const existing = await stat(file).catch(() => undefined);
  if (existing && !existing.isFile()) throw new OperatorError(`${file} is a folder or device. Name a file.`);
}

/** Writes a tar file, which gets its name only once it is whole and on the disk. */
export async function writeArchive<Result>(
  file: string,
  fill: (add: AddEntry) => Promise<Result>,
): Promise<Result> {
  await assertReplaceable(file);
  const partial = `${file}.${process.hrtime.bigint()}.part`;
  const archive = pack();
  const hash = createHash('sha256');
  const add: AddEntry = (name, content) =>
    new Promise((done, fail) => {
      hash.update(name).update(content);
      archive.entry({ name }, content, (error) => (error ? fail(error) : done())).on('error', fail);
    });
  const written = pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
  const filled = fill(add).then(async (result) => {
    await add(endEntry, hash.copy().digest('hex'));
    archive.finalize();
    return result;
  });
  try {
    const [, result] = await Promise.all([written, filled]);
    await rename(partial, file);
    return result;
  } finally {
    archive.destroy();
    await Promise.allSettled([written, filled]);
    await rm(partial, { force: true });
  }
}

/** The entries of an archive, one at a time. Throws at the end if the file was cut off or changed. */
export async function* readArchive(file: string): Entries {
  const archive = extract();
  const hash = createHash('sha256');
  let isWhole = false;
  pipeline(createReadStream(file), archive).catch((error: Error) => archive.destroy(error));
  try {
    for await (const entry of archive) {
      const { name, size = 0 } = entry.header;
      if (size > entryBytes) throw damaged();
      const content = await buffer(entry);
      isWhole = name === endEntry && [endEntry, hash.copy().digest('hex')].includes(content.toString());
      hash.update(name).update(content);
      if (name !== endEntry) yield { name, content };
    }
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? error : damaged();
  }
  if (!isWhole) throw damaged();
}
