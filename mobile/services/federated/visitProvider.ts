import { returnLinks, startFederated } from '@petri/contract/federated';
import { AuthRequest } from 'expo-auth-session';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '../api';
import { attempt } from './attempt';

/** Opens a provider's page. Every way back ends on the screen `/federated`, which then leads to `next`. */
export async function visitProvider(provider: string, next: string | undefined): Promise<void> {
  const platform = Platform.OS === 'web' ? 'web' : 'phone';
  // The server knows the real client id, and writes the address of the page.
  const request = new AuthRequest({ clientId: provider, redirectUri: returnLinks[platform] });
  const { codeChallenge = '' } = await request.getAuthRequestConfigAsync();
  const { url, state } = await api(startFederated, { body: { provider, platform, codeChallenge } });
  request.state = state;
  await attempt.write({ state, codeVerifier: request.codeVerifier ?? '', next });

  // Browsers block a pop-up that opens this long after the tap.
  if (platform === 'web') return window.location.assign(url);
  const result = await request.promptAsync({}, { url });
  // Android hands the link back to the router by itself.
  if (Platform.OS === 'ios' && 'params' in result)
    router.push({ pathname: '/federated', params: result.params });
}
