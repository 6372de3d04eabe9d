import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorage } from './tokenStorage';

const key = 'petri.token';

// Tabs share one storage, so one that stayed open must not go on as the account that left in another.
window.addEventListener('storage', (event) => {
  if (event.key === key) window.location.reload();
});

export const tokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(key),
  write: (token) => AsyncStorage.setItem(key, token),
  remove: () => AsyncStorage.removeItem(key),
};
