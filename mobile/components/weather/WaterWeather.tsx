import { mdiCloudOffOutline, mdiFlaskOutline } from '@mdi/js';
import type { WeatherAtWater, WeatherHour } from '@petri/contract/weather';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { ProPrompt } from '@/components/pro/ProPrompt';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useIsPro } from '@/hooks/pro';
import { useOutlook } from '@/hooks/weather';
import { useWeatherText } from '@/locales/weather';
import { BestTimes } from './BestTimes';
import { HourChart } from './HourChart';
import { HourTable } from './HourTable';
import { ScorePanel } from './ScorePanel';
import { SunPanel } from './SunPanel';
import { hourFields, useWording } from './wording';

function Conditions({ hour, now }: { hour: WeatherHour; now: number }): ReactElement {
  const t = useWeatherText();
  const { amount, symbol, direction } = useWording(now);
  const cells = (['temperature', 'wind', 'precipitation', 'pressure'] as const).map((quantity) => ({
    label: quantity === 'wind' ? t('windFrom', { direction: direction(hour) }) : t(`${quantity}Short`),
    value: amount(quantity, hour[hourFields[quantity]]),
    unit: symbol(quantity),
  }));
  return <InstrumentStrip cells={cells} />;
}

function Origin({
  weather: { point, asOf },
  now,
}: {
  weather: WeatherAtWater;
  now: number;
}): ReactElement | null {
  const t = useWeatherText();
  const format = useFormat();
  const { withUnit, moment } = useWording(now);
  if (!point || !asOf) return null;
  const name = point.name ?? `${format.number(point.lat, 2)}° / ${format.number(point.lng, 2)}°`;
  const facts = [
    t('point', { name, distance: withUnit('distance', point.distanceKm) }),
    t('asOf', { time: moment(asOf) }),
    ...(point.credit ? [t('credit', { credit: point.credit })] : []),
  ];
  return (
    <Text variant="caption" color="muted">
      {facts.join(' · ')}
    </Text>
  );
}

function Report({ waterId }: { waterId: string }): ReactElement {
  const t = useWeatherText();
  const outlook = useOutlook(waterId);
  const { weather, forecast, weatherQuery, fromCache, now } = outlook;
  const { moment } = useWording(now);
  const scored = forecast?.enoughData && forecast.hours.length > 0 ? forecast.hours : undefined;
  const scores = useMemo(
    () =>
      scored && weather?.hours.map(({ time }) => scored.find((hour) => hour.time === time)?.score ?? null),
    [scored, weather],
  );
  if (!weather) return <QueryPlaceholder query={weatherQuery} />;
  const [current] = weather.hours;
  return (
    <View style={styles.report}>
      {!current && <Notice icon={mdiCloudOffOutline} message={t(weather.asOf ? 'expired' : 'noWeather')} />}
      {current && weather.sample && <Notice accent="amber" icon={mdiFlaskOutline} message={t('sample')} />}
      {current && fromCache && weather.asOf && (
        <Notice
          accent="amber"
          icon={mdiCloudOffOutline}
          message={t('cached', { time: moment(weather.asOf) })}
        />
      )}
      <ScorePanel outlook={outlook} />
      {current && <Conditions hour={current} now={now} />}
      {current && <Origin weather={weather} now={now} />}
      {scored && <BestTimes scores={scored} hours={weather.hours} now={now} />}
      <BelowTheFold>
        <HourChart weather={weather} scores={scores} now={now} />
        <SunPanel sun={weather.sun} now={now} />
        {current && <HourTable weather={weather} scores={scores} now={now} />}
        <Text variant="caption" color="muted" centered>
          {t('germanTime')}
        </Text>
      </BelowTheFold>
    </View>
  );
}

/** All weather of one water, or the Pro prompt. It needs a scrolling parent. */
export function WaterWeather({ waterId }: { waterId: string }): ReactElement {
  return useIsPro() ? <Report waterId={waterId} /> : <ProPrompt feature="weather" />;
}

const styles = StyleSheet.create({ report: { gap: space.between } });
