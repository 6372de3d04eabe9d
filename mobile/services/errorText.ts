import { useCommonText } from '@/locales/common';
import { ApiError } from './apiError';

/** What to tell the user about a failure. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  // In a browser, a part of the app that could not be fetched.
  const partMissing = error instanceof Error && error.name === 'AsyncRequireError';
  return useCommonText.now(partMissing ? 'noConnection' : 'unexpected');
}
