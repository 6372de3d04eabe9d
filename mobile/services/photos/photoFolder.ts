import { Directory, File, Paths } from 'expo-file-system';
import type { CompressedPhoto, PhotoData } from './photoTypes';

/** Lasting storage for one account's photos that are not on the server yet. */
export interface PhotoFolder {
  keep(name: string, photo: CompressedPhoto): Promise<void>;
  /** Null if the file is gone. */
  read(name: string): Promise<PhotoData | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export function photoFolder(accountId: string): PhotoFolder {
  // Looked up at each use: iOS moves the document folder with an update.
  const folder = (): Directory => new Directory(Paths.document, 'draft-photos', accountId);
  return {
    async keep(name, photo) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(photo.uri).move(new File(folder(), name));
    },
    async read(name) {
      const file = new File(folder(), name);
      return file.exists ? { uri: file.uri, name, type: 'image/jpeg' } : null;
    },
    list: async () =>
      folder().exists
        ? folder()
            .list()
            .map((file) => file.name)
        : [],
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
  };
}
