import * as SecureStore from 'expo-secure-store';

const key = 'petri.token';
// An upload may go on in a pocket, and the token must not travel to another phone in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenStorage {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  remove: () => Promise<void>;
}

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(key, options),
  write: (token) => SecureStore.setItemAsync(key, token, options),
  remove: () => SecureStore.deleteItemAsync(key, options),
};
