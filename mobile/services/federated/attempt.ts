import { finishFederated } from '@petri/contract/federated';
import { useFederatedText } from '@/locales/federated';
import { startSession } from '@/store/session';
import { api } from '../api';
import { ApiError } from '../apiError';
import { storedValue } from '../storedValue';

/** Stored, because a browser leaves the app for the provider's page, and Android may end it meanwhile. */
export const attempt = storedValue<{ state: string; codeVerifier: string; next?: string }>(
  'session:federated',
  1,
);

/** What the link back from a provider carries. */
export type ProviderAnswer = { provider?: string; state?: string; code?: string };

/** Turns the answer to this device's own attempt into a session. A stranger's link signs nobody in. */
export async function finishAttempt({ provider = '', state, code }: ProviderAnswer): Promise<void> {
  const begun = await attempt.read();
  if (!begun || begun.state !== state) throw new ApiError(400, 'not_begun', useFederatedText.now('notBegun'));
  if (!code) throw new ApiError(400, 'cancelled', useFederatedText.now('cancelled'));
  const body = { provider, state, code, codeVerifier: begun.codeVerifier };
  await startSession(await api(finishFederated, { body }));
  await attempt.remove();
}
