import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportError } from './crashReports';

export interface StoredValue<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** A versioned value that the app can do without: a failure is reported, and reads as nothing stored. */
export function storedValue<Value>(key: string, version: number): StoredValue<Value> {
  return {
    async read() {
      try {
        const stored = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as {
          version: number;
          value: Value;
        } | null;
        return stored?.version === version ? stored.value : null;
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })).catch(reportError),
    remove: () => AsyncStorage.removeItem(key).catch(reportError),
  };
}
