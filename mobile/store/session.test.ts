import { getMe } from '@petri/contract/accounts';
import { deleteCatch } from '@petri/contract/catches';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { api } from '@/services/api';
import { answer, refusal, signInAs } from '@/testing/render';
import { useOverlays } from './overlays';
import { endSession, restoreSession, useSession } from './session';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
beforeEach(() => jest.clearAllMocks());

const killApp = () => useSession.setState(useSession.getInitialState());

test('a stored session comes back without the network', async () => {
  const profile = await signInAs();
  killApp();
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ profile, token: `token-${profile.id}` });
});

test('a token that cannot be read on a locked phone is read again later, and nobody is signed out', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const profile = await signInAs();
  const me = answer(getMe, () => profile);
  killApp();
  const locked = new Error('User interaction is not allowed');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(locked).mockRejectedValueOnce(locked);

  await restoreSession();
  await expect(api(getMe)).rejects.toMatchObject({ retryable: true });
  expect(me).not.toHaveBeenCalled();
  expect(useSession.getState().profile).toEqual(profile);
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();

  await api(getMe);
  expect(me.mock.calls[0][0].headers.Authorization).toBe(`Bearer token-${profile.id}`);
});

test('a token left in the keychain by an earlier install is no session', async () => {
  await SecureStore.setItemAsync('petri.token', 'left over');
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ profile: null, token: null });
});

test('a 401 clears the token and opens Sign-in once', async () => {
  await signInAs();
  answer(getMe, () => refusal(401, 'unauthenticated'));
  await Promise.allSettled([api(getMe), api(getMe)]);
  expect(useSession.getState().profile).toBeNull();
  expect(await SecureStore.getItemAsync('petri.token')).toBeNull();
  expect(router.push).toHaveBeenCalledTimes(1);
  expect(router.push).toHaveBeenCalledWith(expect.objectContaining({ pathname: '/sign-in' }));
});

test("a late 401 for the last account's token leaves the next one signed in", async () => {
  await signInAs();
  answer(getMe, async () => {
    await endSession();
    await signInAs({ id: 'ben' });
    return refusal(401, 'unauthenticated');
  });
  await expect(api(getMe)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().profile?.id).toBe('ben');
  expect(router.push).not.toHaveBeenCalled();
});

test('a ban shows its message and keeps the session', async () => {
  await signInAs();
  answer(deleteCatch, () => refusal(403, 'banned', 'You are banned until Friday.'));
  await expect(api(deleteCatch, { params: { id: 'pike' } })).rejects.toMatchObject({ retryable: false });
  expect(useOverlays.getState().toast?.message).toBe('You are banned until Friday.');
  expect(useSession.getState().profile).not.toBeNull();
});
