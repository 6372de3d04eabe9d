import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from plain HTTP, but not random bytes. */
export function randomId(): string {
  const digits = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
