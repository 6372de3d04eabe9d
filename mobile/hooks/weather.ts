import { minuteMs } from '@petri/contract/berlinTime';
import { getCatchForecast, type CatchForecast } from '@petri/contract/catchForecast';
import { getWaterWeather, type WeatherAtWater } from '@petri/contract/weather';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '@/services/api';
import { isRefusal } from '@/services/apiError';
import { useIsOnline } from '@/services/connectivity';
import { queryClient } from '@/services/queryClient';
import { forecastAt, freshForMs, weatherAt } from '@/services/weatherShelfLife';
import { useProQuery } from './pro';

/** The time, renewed each minute and when the phone wakes. */
function useMinute(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, minuteMs);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return now;
}

const freshFor = ({ state }: { state: { dataUpdatedAt: number } }): number => freshForMs(state.dataUpdatedAt);
const keptFresh = {
  staleTime: freshFor,
  refetchInterval: (query: Parameters<typeof freshFor>[0]): number => Math.max(minuteMs, freshFor(query)),
};

export interface Outlook {
  now: number;
  /** Only what may still be shown, however old the cached answers are. */
  weather?: WeatherAtWater;
  forecast?: CatchForecast;
  weatherQuery: UseQueryResult<WeatherAtWater>;
  forecastQuery: UseQueryResult<CatchForecast>;
  /** The server cannot confirm what is shown. */
  fromCache: boolean;
}

export function useOutlook(waterId: string): Outlook {
  const input = { params: { id: waterId } };
  const weatherQuery = useProQuery<WeatherAtWater>({
    queryKey: ['pro', 'weather', waterId],
    queryFn: ({ signal }) => api(getWaterWeather, input, { signal }),
    ...keptFresh,
  });
  const forecastQuery = useProQuery<CatchForecast>({
    queryKey: ['pro', 'weather', waterId, 'forecast'],
    queryFn: ({ signal }) => api(getCatchForecast, input, { signal }),
    ...keptFresh,
  });
  const now = Math.max(useMinute(), weatherQuery.dataUpdatedAt);
  const refused = isRefusal(weatherQuery.error) || isRefusal(forecastQuery.error);
  const [heldWeather, heldForecast] = [weatherQuery.data, forecastQuery.data];
  const shown = useMemo(
    () =>
      refused
        ? {}
        : {
            weather: heldWeather && weatherAt(now, heldWeather),
            forecast: heldForecast && forecastAt(now, heldForecast),
          },
    [now, refused, heldWeather, heldForecast],
  );
  const fromCache = !useIsOnline() || weatherQuery.isError;
  return { now, ...shown, weatherQuery, forecastQuery, fromCache };
}

export function refreshWeather(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['pro', 'weather'] });
}
