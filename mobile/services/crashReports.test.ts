import * as crashlytics from '@react-native-firebase/crashlytics';
import { usePreferences } from '@/store/preferences';
import { followCrashConsent, reportError, reportEvent } from './crashReports';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { firebase: true } } }));
jest.mock('react-native', () => ({
  TurboModuleRegistry: { get: () => ({}) },
  Platform: jest.requireActual('react-native').Platform,
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  deleteUnsentReports: jest.fn(async () => undefined),
  setCrashlyticsCollectionEnabled: jest.fn(async () => null),
}));

beforeEach(() => {
  jest.clearAllMocks();
  usePreferences.setState(usePreferences.getInitialState());
});

test('nothing is collected until the user agrees', () => {
  const stop = followCrashConsent();
  reportEvent('upload_failed', '503');
  expect(crashlytics.recordError).not.toHaveBeenCalled();
  expect(crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith('crashlytics', false);

  usePreferences.setState({ crashReports: true });
  reportEvent('ws_dropped', '1006');
  expect(crashlytics.setCrashlyticsCollectionEnabled).toHaveBeenLastCalledWith('crashlytics', true);
  expect(crashlytics.recordError).toHaveBeenCalledWith('crashlytics', expect.any(Error), 'ws_dropped');
  stop();
});

test("an error's message, which can quote users' data, stays on the phone", () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  usePreferences.setState({ crashReports: true });
  reportError(new SyntaxError('Unexpected token in anna@example.org'));
  const [, sent] = jest.mocked(crashlytics.recordError).mock.calls[0]!;
  expect(sent.name).toBe('SyntaxError');
  expect(`${sent.message} ${sent.stack}`).not.toContain('anna');
});
