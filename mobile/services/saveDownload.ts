import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type Download = Pick<Response, 'body' | 'blob'>;

/** Writes an answer to disk as it arrives, since it may not fit into memory, and opens the share sheet. */
export async function saveDownload(name: string, download: Download, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    await download.body?.pipeTo(file.writableStream());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}
