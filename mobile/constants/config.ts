import { Platform } from 'react-native';

/** The server's origin. The web app is served by its server, so it needs no setting. */
export const serverUrl: string =
  Platform.OS === 'web' && !__DEV__
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080').replace(/\/+$/, '');
