import { hourMs } from '@petri/contract/berlinTime';
import { getCatchForecast } from '@petri/contract/catchForecast';
import { getWaterWeather, type WeatherAtWater } from '@petri/contract/weather';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { refreshWeather } from '@/hooks/weather';
import { usePreferences } from '@/store/preferences';
import { answer, refusal, renderPart, signInAs } from '@/testing/render';
import { WaterWeather } from './WaterWeather';

const waterId = '00000000-0000-4000-8000-0000000000b1';
const start = Date.parse('2026-06-15T10:00:00Z');
const weather: WeatherAtWater = {
  asOf: '2026-06-15T09:00:00.000Z',
  sample: false,
  point: { name: 'Potsdam', lat: 52.4, lng: 13.1, distanceKm: 8, credit: 'Testwetterdienst' },
  sun: [],
  hours: [0, 1, 48].map((hour) => ({
    waterId,
    time: new Date(start + hour * hourMs).toISOString(),
    tempC: 10 + hour,
    precipMm: hour === 0 ? null : 0.02,
    windMs: 5,
    windDeg: 225,
    cloudPct: 75,
    pressureHpa: 1012,
  })),
};

async function showWeather(proUntil = '2027-01-01T00:00:00.000Z') {
  answer(getWaterWeather, () => weather);
  answer(getCatchForecast, () => ({ enoughData: false as const }));
  await signInAs({ isPro: true, proUntil });
  renderPart(<WaterWeather waterId={waterId} />);
  await screen.findByText(/Forecast point Potsdam/);
}

async function passHours(hours: number) {
  jest.setSystemTime(Date.now() + hours * hourMs);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

beforeEach(() => jest.useFakeTimers({ now: start }));
afterEach(() => jest.useRealTimers());

test('a missing value is a dash, drizzle is not dry, and units follow the settings', async () => {
  await showWeather();
  expect(screen.getByText('Not enough data')).toBeTruthy();
  expect(screen.getByLabelText('Precipitation –')).toBeTruthy();
  expect(screen.getAllByRole('cell', { name: /Precipitation <0.1\smm/ })).toHaveLength(2);
  fireEvent.press(screen.getByLabelText('One hour later'));
  expect(screen.getByText('Today 13:00')).toBeTruthy();
  await act(async () => usePreferences.setState({ units: 'imperial' }));
  expect(screen.getByLabelText(/Temperature 50\s°F/)).toBeTruthy();
  expect(screen.getAllByLabelText(/Wind 11\smph SW/)).toHaveLength(3);
});

test('after a failed refetch the forecast stays with its time, until it is 48 hours old', async () => {
  await showWeather();
  answer(getWaterWeather, () => refusal(503, 'unavailable'));
  await act(refreshWeather);
  expect(await screen.findByText('Saved forecast, as of Today 11:00.')).toBeTruthy();
  act(() => onlineManager.setOnline(false));
  await passHours(46);
  expect(screen.queryByText('Hourly forecast')).toBeTruthy();
  await passHours(1);
  expect(screen.queryByText('Hourly forecast')).toBeNull();
});

test('when Pro ends, an open screen gives way to the prompt, offline too', async () => {
  await showWeather('2026-06-15T10:30:00.000Z');
  act(() => onlineManager.setOnline(false));
  await passHours(1);
  expect(screen.getByText('Fishing weather with Pro')).toBeTruthy();
  expect(screen.queryByText('Hourly forecast')).toBeNull();
});
