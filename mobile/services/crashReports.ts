import { usePreferences } from '@/store/preferences';
import { crashReporter } from './crashReporter';

/** Whether this build can send reports at all. */
export const crashReportsAvailable = crashReporter !== null;

function record(error: Error): void {
  if (usePreferences.getState().crashReports) crashReporter?.record(error);
}

/** A non-fatal event. `cause` is a code such as "offline" or "503", never something that a user wrote. */
export function reportEvent(event: 'upload_failed' | 'ws_dropped', cause = 'unknown'): void {
  record(Object.assign(new Error(cause), { name: event }));
}

/** A fault that the app survived. Messages can quote users' data, so only the kind and the stack leave. */
export function reportError(error: unknown): void {
  console.warn(error);
  if (!(error instanceof Error)) return;
  const stack = error.stack?.replace(error.message, '');
  record(Object.assign(new Error(error.name), { name: error.name, stack }));
}

/** Collection is off in the native configuration, and follows the user's choice from here on. */
export function followCrashConsent(): () => void {
  const apply = (): void => crashReporter?.setEnabled(usePreferences.getState().crashReports);
  apply();
  return usePreferences.subscribe(apply);
}
