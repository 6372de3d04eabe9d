import { crc32 } from 'node:zlib';
import { openPromise } from 'yauzl';
import { FileRefused } from '../importing/errors';

/** MOSMIX_L with all stations, the largest that is published, unpacks to about 2 GB. */
const unpackedLimit = { bytes: 4 * 2 ** 30, timesPackedSize: 200, entries: 100 } as const;

/** The bytes of the KML file in a KMZ archive, unpacked as they are read. */
export async function* unpackKml(path: string, onProgress: (share: number) => void): AsyncGenerator<Buffer> {
  const archive = await openPromise(path).catch((cause: Error) => {
    throw new FileRefused('The KMZ archive is cut off or damaged.', { cause });
  });
  try {
    if (archive.entryCount > unpackedLimit.entries)
      throw new FileRefused('The archive holds too many files for a KMZ.');
    for await (const entry of archive.eachEntry()) {
      if (!/\.kml$/i.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
      // yauzl stops an entry that unpacks to more than it declares.
      const allowed = Math.min(
        unpackedLimit.bytes,
        2 ** 24 + entry.compressedSize * unpackedLimit.timesPackedSize,
      );
      if (entry.uncompressedSize > allowed) {
        throw new FileRefused(
          `The archive unpacks to ${entry.uncompressedSize} bytes, more than a forecast can.`,
        );
      }
      let [checksum, done] = [0, 0];
      for await (const chunk of (await archive.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
        checksum = crc32(chunk, checksum);
        yield chunk;
        onProgress((done += chunk.length) / entry.uncompressedSize);
      }
      if (checksum !== entry.crc32)
        throw new FileRefused('The KMZ archive is damaged: its checksum is wrong.');
      return;
    }
    throw new FileRefused('The archive holds no KML file.');
  } catch (error) {
    if (error instanceof FileRefused || (error instanceof Error && 'syscall' in error)) throw error;
    throw new FileRefused('The KMZ archive is damaged.', { cause: error });
  } finally {
    archive.close();
  }
}
