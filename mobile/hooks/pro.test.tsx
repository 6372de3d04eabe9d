import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { updateProfile } from '@/store/session';
import { Providers, signInAs } from '@/testing/render';
import { useProQuery } from './pro';

const queryKey = ['pro', 'weather'] as const;
const proUntil = '2026-06-15T11:00:00.000Z';

function renderQuery() {
  const queryFn = jest.fn(async () => 'sunny');
  return { queryFn, ...renderHook(() => useProQuery({ queryKey, queryFn }), { wrapper: Providers }) };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-15T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('requests nothing without Pro, and loads once Pro arrives', async () => {
  const profile = await signInAs();
  const { result, queryFn } = renderQuery();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(queryFn).not.toHaveBeenCalled();

  act(() => updateProfile({ ...profile, isPro: true, proUntil }));
  await waitFor(() => expect(result.current.data).toBe('sunny'));
});

test('hides cached data at the moment of expiry while offline, and deletes nothing', async () => {
  await signInAs({ isPro: true, proUntil });
  onlineManager.setOnline(false);
  queryClient.setQueryData(queryKey, 'cloudy');
  const { result } = renderQuery();

  await act(() => jest.advanceTimersByTimeAsync(Date.parse(proUntil) - Date.now() - 1));
  expect(result.current.data).toBe('cloudy');
  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(result.current.data).toBeUndefined();
  expect(queryClient.getQueryData(queryKey)).toBe('cloudy');
});

test("believes the server's no on a phone whose clock is behind", async () => {
  await signInAs({ isPro: false, proUntil });
  queryClient.setQueryData(queryKey, 'cloudy');
  expect(renderQuery().result.current.data).toBeUndefined();
});
