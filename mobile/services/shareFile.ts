import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function base64Of(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split('base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

/** Hands a file to the share sheet, byte for byte. */
export async function shareFile(name: string, content: Blob, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(await base64Of(content), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType });
}
