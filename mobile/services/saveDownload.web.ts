import type { Download } from './saveDownload';
import { shareFile } from './shareFile';

/** The browser keeps a large blob on disk by itself. */
export async function saveDownload(name: string, download: Download, mimeType: string): Promise<void> {
  await shareFile(name, await download.blob(), mimeType);
}
