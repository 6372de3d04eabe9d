import { act, renderHook } from '@testing-library/react-native';
import { usePreferences } from '@/store/preferences';
import { useFormat } from './format';

test('days and times are those of Germany, in the chosen language', async () => {
  // Ten past midnight in Berlin, while it is still the day before in UTC.
  jest.useFakeTimers({ now: new Date('2026-06-30T22:10:00Z') });
  const { result } = renderHook(useFormat);
  expect(result.current.time(Date.now())).toBe('00:10');
  expect(result.current.day('2026-06-30T22:01:00Z')).toBe('Today');
  expect(result.current.day('2026-06-30T21:59:00Z')).toBe('Yesterday');
  expect(result.current.number(-0.2)).toBe('0');

  await act(async () => usePreferences.setState({ language: 'de' }));
  expect(result.current.number(1234.56, 1)).toBe('1.234,6');
  expect(result.current.ago('2026-06-30T22:05:00Z')).toBe('vor 5 Min.');
  jest.useRealTimers();
});
