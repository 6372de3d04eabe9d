import { getSignInOptions } from '@petri/contract/accounts';
import { finishFederated, startFederated } from '@petri/contract/federated';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import FederatedScreen from '@/app/(auth)/federated';
import SignInScreen from '@/app/(auth)/sign-in';
import { currentAccountId, useSession } from '@/store/session';
import { answer, Providers, refusal, sampleProfile } from '@/testing/render';

const page = 'https://id.example.org/authorize?nonce=once';
const back = 'federated?provider=verband&state=phone.1&code=granted';
const session = { token: 'federated-token', profile: sampleProfile({ hasPassword: false }) };
const browser = jest.mocked(openAuthSessionAsync);
let start: jest.Mock;

function open(initialUrl: string) {
  const routes = {
    _layout: () => <Stack />,
    'sign-in': SignInScreen,
    federated: FederatedScreen,
    feed: () => null,
    pro: () => null,
  };
  return renderRouter(routes, { initialUrl, wrapper: Providers });
}

/** iOS gives the link to the caller. Android opens it in the app, and may call that a dismissal. */
function browserReturns(link: string) {
  browser.mockImplementationOnce(async () => {
    if (Platform.OS === 'ios') return { type: 'success', url: `petri://${link}` };
    router.navigate(`/${link}`);
    return { type: 'dismiss' };
  });
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  browser.mockClear();
  const providers = [{ id: 'verband', label: 'Verband' }];
  answer(getSignInOptions, () => ({ providers, resetByMail: false, supportContact: null }));
  start = answer(startFederated, () => ({ url: page, state: 'phone.1' }));
});
afterEach(() => jest.useRealTimers());

test('signs in through the system browser with PKCE, and returns to where the guest was', async () => {
  const finish = answer(finishFederated, () => session);
  browserReturns(back);
  open('/sign-in?next=/pro');
  await press('Continue with Verband');
  await waitFor(() => expect(screen).toHavePathname('/pro'));

  expect(browser).toHaveBeenCalledWith(page, 'petri://federated', {});
  expect(finish).toHaveBeenCalledTimes(1);
  const { codeVerifier, ...sent } = finish.mock.calls[0][0].body;
  expect(sent).toEqual({ provider: 'verband', state: 'phone.1', code: 'granted' });
  expect(start.mock.calls[0][0].body).toEqual({
    provider: 'verband',
    platform: 'phone',
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  expect(await getItemAsync('petri.token')).toBe(session.token);
});

test('finishes when the system ended the app while the browser was open', async () => {
  answer(finishFederated, () => session);
  const first = open('/sign-in?next=/pro');
  await press('Continue with Verband');
  await waitFor(() => expect(browser).toHaveBeenCalled());
  first.unmount();

  open(`/${back}`);
  await waitFor(() => expect(screen).toHavePathname('/pro'));
  expect(useSession.getState().token).toBe(session.token);
});

test('tries again after a lost connection, without another visit to the provider', async () => {
  browserReturns(back);
  open('/sign-in');
  await press('Continue with Verband');
  await screen.findByText('No connection');
  answer(finishFederated, () => session);
  await press('Try again');
  await waitFor(() => expect(screen).toHavePathname('/feed'));
  expect(browser).toHaveBeenCalledTimes(1);
});

test("shows the server's refusal, and leads back to Sign-in", async () => {
  answer(finishFederated, () => refusal(401, 'sign_in_refused', 'Please start again.'));
  browserReturns(back);
  open('/sign-in?next=/pro');
  await press('Continue with Verband');
  await screen.findByText('Please start again.');
  await press('Back to sign-in');
  await waitFor(() => expect(screen).toHavePathnameWithParams('/sign-in?next=%2Fpro'));
});

test("a link from someone else's attempt signs nobody in", async () => {
  const finish = answer(finishFederated, () => session);
  browserReturns(back.replace('phone.1', 'phone.2'));
  open('/sign-in');
  await press('Continue with Verband');
  await screen.findByText(/was not started here/);
  expect(finish).not.toHaveBeenCalled();
  expect(currentAccountId()).toBeNull();
});
