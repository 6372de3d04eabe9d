import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { endSession, useSession } from '@/store/session';
import { sampleProfile, signInAs } from '@/testing/render';
import { ApiError } from './apiError';
import { keepOfflineCache, restoreOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';

const weatherKey = ['pro', 'weather'];
const weather = { asOf: '2026-05-01T06:00:00.000Z' };
let stop: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await signInAs();
  stop = keepOfflineCache();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function restart(whileClosed = () => undefined) {
  await jest.runOnlyPendingTimersAsync();
  stop();
  queryClient.clear();
  await whileClosed();
  await restoreOfflineCache();
  stop = keepOfflineCache();
}

const failRefetch = (queryKey: string[], error: Error) =>
  queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error), staleTime: 0 });

test('data whose refetch failed is there after a restart, with the time it was loaded', async () => {
  queryClient.setQueryData(weatherKey, weather, { updatedAt: 1000 });
  await failRefetch(weatherKey, new ApiError(0, 'offline', 'No connection'));
  expect(queryClient.getQueryState(weatherKey)?.status).toBe('error');
  await restart();
  expect(queryClient.getQueryState(weatherKey)).toMatchObject({
    status: 'success',
    data: weather,
    dataUpdatedAt: 1000,
  });
});

test('what the server withdrew is not kept, but the end of Pro deletes nothing', async () => {
  queryClient.setQueryData(['catches', 'pike'], { species: 'pike' });
  queryClient.setQueryData(weatherKey, weather);
  await failRefetch(['catches', 'pike'], new ApiError(404, 'not_found', ''));
  await failRefetch(weatherKey, new ApiError(403, 'pro_required', ''));
  await restart();
  expect(queryClient.getQueryData(['catches', 'pike'])).toBeUndefined();
  expect(queryClient.getQueryData(weatherKey)).toEqual(weather);
});

test('the cache stays within its size, and weather outlasts newer browsing', async () => {
  queryClient.setQueryData(weatherKey, weather, { updatedAt: 1 });
  for (let page = 2; page < 40; page++)
    queryClient.setQueryData(['forum', page], 'x'.repeat(50_000), { updatedAt: page });
  await restart();
  expect((await AsyncStorage.getItem('queries'))!.length).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData(weatherKey)).toEqual(weather);
  expect(queryClient.getQueryData(['forum', 39])).toBeDefined();
  expect(queryClient.getQueryData(['forum', 2])).toBeUndefined();
});

test("an open screen loses a restored account's data at sign-out, and a late answer does not bring it back", async () => {
  queryClient.setQueryData(weatherKey, weather);
  await restart();
  const answers: ((value: unknown) => void)[] = [];
  const screen = new QueryObserver(queryClient, {
    queryKey: weatherKey,
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
  });
  const close = screen.subscribe(() => undefined);
  expect(screen.getCurrentResult().data).toEqual(weather);

  await endSession();
  expect(screen.getCurrentResult().data).toBeUndefined();
  answers[0]!(weather);
  await jest.runOnlyPendingTimersAsync();
  expect(screen.getCurrentResult().data).toBeUndefined();
  expect((await AsyncStorage.getItem('queries')) ?? '').not.toContain(weather.asOf);
  close();
});

test("one account's cache is never restored for another", async () => {
  queryClient.setQueryData(weatherKey, weather);
  await restart(() => useSession.setState({ profile: sampleProfile({ id: 'ben' }) }));
  expect(queryClient.getQueryData(weatherKey)).toBeUndefined();
});
