import type { SunTimes } from '@petri/contract/weather';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, space, tint } from '@/constants/theme';
import { useWeatherText } from '@/locales/weather';
import { useWording } from './wording';

const events = ['civilDawn', 'sunrise', 'sunset', 'civilDusk'] as const;
const arc = { height: 60, inset: 12 };

/** The sun's way from rise to set. `progress` is outside 0 to 1 while it is down. */
function SunArc({ progress }: { progress: number }): ReactElement {
  const [width, setWidth] = useState(0);
  const { height, inset } = arc;
  const horizon = height - inset;
  const x = (share: number): number => inset + share * (width - 2 * inset);
  const y = (share: number): number => horizon - Math.sin(share * Math.PI) * (horizon - inset);
  const way = (until: number): string =>
    `M${Array.from({ length: 41 }, (_, step) => `${x((until * step) / 40)},${y((until * step) / 40)}`).join('L')}`;
  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Line x1={0} x2={width} y1={horizon} y2={horizon} stroke={colors.hairline} />
        <Path d={way(1)} fill="none" stroke={colors.muted} strokeDasharray="3 4" />
        {progress >= 0 && progress <= 1 && (
          <>
            <Path d={way(progress)} fill="none" stroke={colors.amber} strokeWidth={2} />
            <Circle cx={x(progress)} cy={y(progress)} r={11} fill={tint('amber')} />
            <Circle cx={x(progress)} cy={y(progress)} r={5} fill={colors.amber} />
          </>
        )}
      </Svg>
    </View>
  );
}

export function SunPanel({ sun, now }: { sun: readonly SunTimes[]; now: number }): ReactElement | null {
  const t = useWeatherText();
  const { day, clock } = useWording(now);
  const [today] = sun;
  if (!today) return null;
  const [rise, set] = [Date.parse(today.sunrise ?? ''), Date.parse(today.sunset ?? '')];
  return (
    <Panel label={t('sun')}>
      <SunArc progress={(now - rise) / (set - rise)} />
      <View role="table" aria-label={t('sun')} style={styles.table}>
        <Row role="row" style={styles.row}>
          <View role="cell" style={styles.day} />
          {events.map((event) => (
            <Text key={event} role="columnheader" variant="tiny" color="muted" centered style={styles[event]}>
              {t(event)}
            </Text>
          ))}
        </Row>
        {sun.map((times) => (
          <Row key={times.date} role="row" style={styles.row}>
            <Text role="rowheader" variant="smallStrong" style={styles.day}>
              {day(times.date)}
            </Text>
            {events.map((event) => (
              <Text
                key={event}
                role="cell"
                variant="badge"
                color={event.startsWith('sun') ? 'amber' : 'muted'}
                centered
                style={styles[event]}
              >
                {clock(times[event])}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm, marginHorizontal: -space.xs },
  row: { gap: 0 },
  day: { flex: 66 },
  civilDawn: { flex: 46 },
  sunrise: { flex: 52 },
  sunset: { flex: 64 },
  civilDusk: { flex: 48 },
});
