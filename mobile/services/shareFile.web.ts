/** Saves a file to the browser's downloads. */
export async function shareFile(name: string, content: Blob, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once its user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
