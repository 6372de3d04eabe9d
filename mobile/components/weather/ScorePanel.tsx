import { mdiCalendarMonthOutline, mdiClockOutline, mdiGauge } from '@mdi/js';
import { leastCatches, pressureRule, scoreWeights, type ScoredHour } from '@petri/contract/catchForecast';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import type { Outlook } from '@/hooks/weather';
import { useWeatherText } from '@/locales/weather';
import { scoreAccent, ScoreMeter } from './ScoreMeter';
import { useWording } from './wording';

function trendOf(changeHpa: number): 'falling' | 'steady' | 'rising' {
  if (Math.abs(changeHpa) <= pressureRule.steady) return 'steady';
  return changeHpa < 0 ? 'falling' : 'rising';
}

function Drivers({ hour, now }: { hour: ScoredHour; now: number }): ReactElement[] {
  const t = useWeatherText();
  const format = useFormat();
  const { withUnit } = useWording(now);
  const change = hour.pressureChangeHpa;
  const trend =
    change === null
      ? t('unknownPressure')
      : t(trendOf(change), { change: withUnit('pressureChange', change) });
  const drivers = [
    ['hour', mdiClockOutline, t('byHour'), t('byHourHint', { time: format.time(hour.time) })],
    ['pressure', mdiGauge, t('pressure'), trend],
    ['month', mdiCalendarMonthOutline, t('byMonth'), t('byMonthHint')],
  ] as const;
  return drivers.map(([part, icon, name, hint]) => (
    <Row key={part} gap="between" accessible>
      <Icon path={icon} size={20} />
      <View style={styles.fill}>
        <Text variant="smallStrong">{name}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </View>
      <Text variant="figure">
        {hour.points[part]}
        <Text variant="tiny" color="muted">{` / ${scoreWeights[part]}`}</Text>
      </Text>
    </Row>
  ));
}

/** The score of the current hour, and the three parts that add up to it. */
export function ScorePanel({ outlook }: { outlook: Outlook }): ReactElement | null {
  const t = useWeatherText();
  const format = useFormat();
  const { forecast, forecastQuery, now } = outlook;
  if (!forecast) {
    return (
      <Panel label={t('forecast')}>
        {forecastQuery.isFetching ? <Spinner /> : <Text color="muted">{t('noScore')}</Text>}
      </Panel>
    );
  }
  if (!forecast.enoughData) {
    return (
      <Panel label={t('forecast')}>
        <Text variant="heading">{t('notEnough')}</Text>
        <Text variant="small" color="muted">
          {t('notEnoughHint', { count: leastCatches })}
        </Text>
      </Panel>
    );
  }
  const [hour] = forecast.hours;
  if (!hour) return null;
  const accent = scoreAccent(hour.score);
  return (
    <Panel label={t('forecast')} right={<Tag label={t('now')} />}>
      <Row
        accessible
        role="img"
        aria-label={`${t('outOf', { score: hour.score })}, ${t(accent)}`}
        style={styles.score}
      >
        <Text variant="hero" color={accent}>
          {hour.score}
        </Text>
        <Text variant="strong" color="muted" style={styles.fill}>
          / 100
        </Text>
        <Text variant="masthead" color={accent} style={styles.verdict}>
          {t(accent)}
        </Text>
      </Row>
      <ScoreMeter score={hour.score} />
      <View style={styles.drivers}>
        <Drivers hour={hour} now={now} />
      </View>
      <Divider />
      <Text variant="caption" color="muted">
        {t('basis', { total: format.number(forecast.total) })}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  score: { alignItems: 'baseline', marginVertical: -space.xs },
  verdict: { letterSpacing: 1 },
  drivers: { gap: space.between, marginTop: space.xs },
});
