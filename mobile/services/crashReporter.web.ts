import type { CrashReporter } from './crashReporter';

/** Crashlytics has no web version. */
export const crashReporter: CrashReporter | null = null;
