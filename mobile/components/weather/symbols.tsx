import {
  mdiNavigation,
  mdiWeatherCloudy,
  mdiWeatherNight,
  mdiWeatherNightPartlyCloudy,
  mdiWeatherPartlyCloudy,
  mdiWeatherPouring,
  mdiWeatherRainy,
  mdiWeatherSnowyRainy,
  mdiWeatherSunny,
} from '@mdi/js';
import { hourMs } from '@petri/contract/berlinTime';
import type { SunTimes, WeatherHour } from '@petri/contract/weather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import { lightAt } from './daylight';

function skyOf({ precipMm, cloudPct, tempC }: WeatherHour, isDay: boolean): [string, ColorName] | null {
  if (precipMm !== null && precipMm >= 0.1) {
    // The data does not tell snow from rain, so near freezing the symbol shows both.
    if (tempC !== null && tempC <= 1) return [mdiWeatherSnowyRainy, 'blue'];
    return [precipMm >= 2.5 ? mdiWeatherPouring : mdiWeatherRainy, 'blue'];
  }
  if (cloudPct === null) return null;
  if (cloudPct >= 80) return [mdiWeatherCloudy, 'muted'];
  if (isDay) return [cloudPct >= 25 ? mdiWeatherPartlyCloudy : mdiWeatherSunny, 'amber'];
  return [cloudPct >= 25 ? mdiWeatherNightPartlyCloudy : mdiWeatherNight, 'muted'];
}

export function SkyIcon({
  hour,
  sun,
  size,
}: {
  hour: WeatherHour;
  sun: readonly SunTimes[];
  size: number;
}): ReactElement | null {
  const sky = skyOf(hour, lightAt(Date.parse(hour.time) + hourMs / 2, sun) === 'day');
  return sky && <Icon path={sky[0]} color={sky[1]} size={size} />;
}

/** Points where the wind blows to. */
export function WindArrow({ hour }: { hour: WeatherHour }): ReactElement | null {
  if (hour.windDeg === null || !hour.windMs) return null;
  return (
    <View style={{ transform: [{ rotate: `${hour.windDeg + 180}deg` }] }}>
      <Icon path={mdiNavigation} size={12} color="primary" />
    </View>
  );
}
