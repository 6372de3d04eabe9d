import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';

export interface CrashReporter {
  record: (error: Error) => void;
  setEnabled: (enabled: boolean) => void;
}

function crashlyticsReporter(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It throws on load without its native half.
  const firebase = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = firebase.getCrashlytics();
  return {
    record: (error) => firebase.recordError(crashlytics, error, error.name),
    setEnabled(enabled) {
      // Crashes from before the user agreed wait on the phone, and must not follow later.
      if (!enabled) firebase.deleteUnsentReports(crashlytics).catch(console.warn);
      firebase.setCrashlyticsCollectionEnabled(crashlytics, enabled).catch(console.warn);
    },
  };
}

/** Null in Expo Go and in builds made without Firebase files. */
export const crashReporter: CrashReporter | null =
  Constants.expoConfig?.extra?.firebase && TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
    ? crashlyticsReporter()
    : null;
