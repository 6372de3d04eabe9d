import { getMe, login, logout } from '@petri/contract/accounts';
import { createApiClient } from './apiClient';

function clientAnswering(
  status: number,
  data: unknown,
  type = 'application/json',
  token: string | null = 'secret',
) {
  const adapter = jest.fn(async (config) => ({
    config,
    status,
    statusText: '',
    data,
    headers: { 'content-type': type },
  }));
  const onTokenRefused = jest.fn();
  const api = createApiClient({
    serverUrl: '',
    token: async () => token,
    language: () => 'de',
    adapter,
    onTokenRefused,
  });
  return { api, adapter, onTokenRefused };
}

test("a hotspot's sign-in page counts as no connection, not as success", async () => {
  const { api } = clientAnswering(200, '<html>Welcome</html>', 'text/html; charset=utf-8');
  await expect(api(logout)).rejects.toMatchObject({ offline: true, message: 'Keine Verbindung' });
});

test("a proxy's 401 or 502 ends no session", async () => {
  for (const status of [401, 502]) {
    const { api, onTokenRefused } = clientAnswering(status, 'Refused', 'text/plain');
    await expect(api(getMe)).rejects.toMatchObject({ status, code: 'unexpected' });
    expect(onTokenRefused).not.toHaveBeenCalled();
  }
});

test("a refusal carries the server's code, message and fields, asked for in the user's language", async () => {
  const error = { code: 'invalid', message: 'Ungültig', fields: { email: 'Fehlt' } };
  const { api, adapter } = clientAnswering(400, { error });
  await expect(api(login, { body: { email: '', password: '' } })).rejects.toMatchObject({
    ...error,
    retryable: false,
  });
  expect(adapter.mock.calls[0][0].headers['Accept-Language']).toBe('de');
});

test('a guest sends no request to a route that needs an account', async () => {
  const { api, adapter } = clientAnswering(200, {}, undefined, null);
  await expect(api(getMe)).rejects.toMatchObject({ status: 401 });
  expect(adapter).not.toHaveBeenCalled();
});
