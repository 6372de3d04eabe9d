import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoFolder } from './photoFolder';

const store = createStore('petri-draft-photos', 'photos');

export function photoFolder(accountId: string): PhotoFolder {
  const prefix = `${accountId}/`;
  return {
    async keep(name, { uri, data }) {
      // Bytes, because Safari's private windows refuse to store a Blob.
      await set(prefix + name, await (data as Blob).arrayBuffer(), store);
      URL.revokeObjectURL(uri);
      if (isSecureContext) void navigator.storage.persist();
    },
    async read(name) {
      const bytes = await get<ArrayBuffer>(prefix + name, store);
      return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
    },
    async list() {
      const names = await keys<string>(store);
      return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
    },
    remove: (name) => del(prefix + name, store),
  };
}
