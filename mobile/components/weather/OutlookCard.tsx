import { bestWindows, type ScoredHour } from '@petri/contract/catchForecast';
import type { Water } from '@petri/contract/water';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, space } from '@/constants/theme';
import { useOutlook, type Outlook } from '@/hooks/weather';
import { useWeatherText } from '@/locales/weather';
import { scoreAccent } from './ScoreMeter';
import { SkyIcon } from './symbols';
import { useWording } from './wording';

function ConditionsNow({
  outlook: { weather, weatherQuery, fromCache, now },
}: {
  outlook: Outlook;
}): ReactElement {
  const t = useWeatherText();
  const { reading, moment } = useWording(now);
  const hour = weather?.hours[0];
  if (!weather && weatherQuery.isFetching) return <Spinner />;
  if (!hour) {
    const missing = weather?.asOf ? 'expired' : 'noWeather';
    return (
      <Text variant="small" color="muted">
        {t(weather ? missing : 'notLoaded')}
      </Text>
    );
  }
  return (
    <>
      <Row>
        <SkyIcon hour={hour} sun={weather.sun} size={24} />
        <Text variant="figure">{reading('temperature', hour)}</Text>
        <Text variant="caption" color="muted" style={styles.fill}>
          {(['wind', 'precipitation', 'pressure'] as const)
            .map((quantity) => reading(quantity, hour))
            .join(' · ')}
        </Text>
      </Row>
      {fromCache && weather.asOf && (
        <Text variant="caption" color="amber">
          {t('asOf', { time: moment(weather.asOf) })}
        </Text>
      )}
    </>
  );
}

/** The coming scores with the best window lit. Every card has the same axis, so waters compare by eye. */
function ScoresAhead({ scores, now }: { scores: ScoredHour[]; now: number }): ReactElement {
  const t = useWeatherText();
  const { span } = useWording(now);
  const [best] = bestWindows(scores);
  const isBest = (time: string): boolean => best !== undefined && time >= best.from && time < best.until;
  // Two paths in place of 48 views, which made a list of cards stutter.
  const bars = (lit: boolean): string =>
    scores
      .map(({ time, score }, at) => (isBest(time) === lit ? `M${at} 100v${-score}h0.68v${score}z` : ''))
      .join('');
  return (
    <>
      <View aria-hidden>
        <Svg width="100%" height={space.xl} viewBox={`0 0 ${scores.length} 100`} preserveAspectRatio="none">
          <Path d={bars(false)} fill={colors.muted} opacity={0.3} />
          {best && <Path d={bars(true)} fill={colors[scoreAccent(best.peak)]} />}
        </Svg>
      </View>
      {best ? (
        <Row>
          <Text variant="small" color="muted" style={styles.fill}>
            {t('bestWindow')} <Text variant="smallStrong">{span(best)}</Text>
          </Text>
          <Tag accent={scoreAccent(best.peak)} label={String(best.peak)} />
        </Row>
      ) : (
        <Text variant="small" color="muted">
          {t('noWindow')}
        </Text>
      )}
    </>
  );
}

export function OutlookCard({ water }: { water: Water }): ReactElement {
  const t = useWeatherText();
  const outlook = useOutlook(water.id);
  const { forecast, weather, now } = outlook;
  const scores = forecast?.enoughData ? forecast.hours : [];
  const [current] = scores;
  return (
    <Touchable role="link" style={styles.card} onPress={() => router.push(`/weather/${water.id}`)}>
      <Row gap="between">
        <View style={styles.fill}>
          <Text variant="heading">{water.name}</Text>
          <Row wrap>
            <Text variant="caption" color="muted">
              {water.region}
            </Text>
            {weather?.sample && <Tag accent="amber" label={t('sampleTag')} />}
          </Row>
        </View>
        {current && (
          <View style={styles.score}>
            <Text variant="display" color={scoreAccent(current.score)}>
              {current.score}
            </Text>
            <Text variant="tiny" color="muted">{`${t('now')}: ${t(scoreAccent(current.score))}`}</Text>
          </View>
        )}
      </Row>
      <ConditionsNow outlook={outlook} />
      {current && <ScoresAhead scores={scores} now={now} />}
      {forecast?.enoughData === false && (
        <>
          <Divider />
          <Text variant="small" color="muted">{`${t('forecast')}: ${t('notEnough')}`}</Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...panelSurface, padding: space.md, gap: space.between },
  fill: { flex: 1 },
  score: { alignItems: 'flex-end' },
});
