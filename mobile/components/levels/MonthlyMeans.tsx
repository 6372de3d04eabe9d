import { berlinClock } from '@petri/contract/berlinTime';
import type { GaugeAverage } from '@petri/contract/levels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useLevelText } from '@/locales/levels';

/** A bar for each month, with the present one lit. */
export function MonthlyMeans({ means, now }: { means: readonly GaugeAverage[]; now: number }): ReactElement {
  const t = useLevelText();
  const format = useFormat();
  const thisMonth = berlinClock(new Date(now)).month;
  const levels = means.map(({ meanLevelCm }) => meanLevelCm);
  // A gauge's zero is arbitrary, and the water can stand below it.
  const [floor, top] = [Math.min(0, ...levels), Math.max(1, ...levels)];
  return (
    <Panel label={t('means')}>
      {means.length === 0 && <Text color="muted">{t('noMeans')}</Text>}
      {means.map(({ month, meanLevelCm, firstYear, lastYear }) => {
        const backgroundColor = colors[month === thisMonth ? 'amber' : 'muted'];
        return (
          <Row key={month} accessible>
            <Text variant="smallStrong" color={month === thisMonth ? 'amber' : 'text'} style={styles.month}>
              {format.month(month)}
            </Text>
            <Text variant="caption" color="muted" style={styles.years}>
              {firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor, width: `${(100 * (meanLevelCm - floor)) / (top - floor)}%` },
                ]}
              />
            </View>
            <Text variant="badge" style={styles.level}>{`${format.number(meanLevelCm)} cm`}</Text>
          </Row>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  month: { minWidth: space.xl },
  years: { minWidth: 68 },
  track: { flex: 1 },
  bar: { height: space.sm, minWidth: 2, borderRadius: radius.tag },
  level: { minWidth: 56, textAlign: 'right' },
});
