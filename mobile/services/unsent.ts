import AsyncStorage from '@react-native-async-storage/async-storage';
import { storedValue, type StoredValue } from './storedValue';

const prefixOf = (accountId: string | null): string => `unsent:${accountId}:`;

/** What an account typed at one place and has not sent. It waits through a sign-out, as drafts do. */
export function unsentAt<Value>(accountId: string | null, place: string): StoredValue<Value> {
  return storedValue<Value>(prefixOf(accountId) + place, 1);
}

export async function forgetUnsent(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(accountId))));
}
