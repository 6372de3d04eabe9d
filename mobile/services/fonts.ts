/* eslint-disable @typescript-eslint/no-require-imports -- Metro finds assets by `require`. */
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({
    'Inter-400': require('@/assets/fonts/Inter-400.ttf'),
    'Inter-600': require('@/assets/fonts/Inter-600.ttf'),
    'Inter-700': require('@/assets/fonts/Inter-700.ttf'),
  });
}
