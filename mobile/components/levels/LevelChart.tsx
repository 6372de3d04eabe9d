import { dayMs } from '@petri/contract/berlinTime';
import { levelChartDays as days, type WaterLevels } from '@petri/contract/levels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { baseAxis, valueAxis } from '@/components/charts/axisStyles';
import { ChartCanvas } from '@/components/charts/victory';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useLevelText } from '@/locales/levels';
import { levelLine, meanLine } from './levelSeries';

const levelStyle = { data: { stroke: colors.primary, strokeWidth: 2 } };
const meanStyle = { data: { stroke: colors.amber, strokeWidth: 1.5, strokeDasharray: '5 4' } };

export function LevelChart({ levels, now }: { levels: WaterLevels; now: number }): ReactElement {
  const t = useLevelText();
  const format = useFormat();
  const from = now - days * dayMs;
  // An answer kept offline reaches farther back than the chart.
  const readings = levels.readings.filter(({ measuredAt }) => Date.parse(measuredAt) >= from);
  if (readings.length < 2) {
    return (
      <Panel label={t('chart', { days })}>
        <Text color="muted">{t('tooFew')}</Text>
      </Panel>
    );
  }

  const measured = readings.map(({ levelCm }) => levelCm);
  const means = meanLine(levels.monthlyMeans, from, now);
  const shown = [...measured, ...means.flatMap(({ y }) => y ?? [])];
  const hasMeans = shown.length > measured.length;
  const [bottom, top] = [Math.min(...shown), Math.max(...shown)];
  const margin = Math.max(3, (top - bottom) / 10);
  const summary = {
    days,
    low: format.number(Math.min(...measured)),
    high: format.number(Math.max(...measured)),
  };
  const padding = {
    top: space.sm,
    right: space.xs,
    bottom: space.lg,
    left: top < 1000 ? space.xl + space.xs : space.xxl,
  };

  return (
    <Panel label={t('chart', { days })}>
      <ChartCanvas height={180} label={t('chartSummary', summary)}>
        {({ VictoryAxis, VictoryChart, VictoryLine }, size) => (
          <VictoryChart
            {...size}
            padding={padding}
            domain={{ x: [from, now], y: [bottom - margin, top + margin] }}
          >
            <VictoryAxis
              style={baseAxis}
              offsetY={padding.bottom}
              orientation="bottom"
              tickValues={[27, 19, 11, 3].map((back) => now - back * dayMs)}
              tickFormat={(time: number) => format.dayMonth(time)}
            />
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              style={valueAxis}
              tickFormat={(cm: number) => format.number(cm)}
            />
            {hasMeans && <VictoryLine data={means} interpolation="stepAfter" style={meanStyle} />}
            <VictoryLine data={levelLine(readings)} style={levelStyle} />
          </VictoryChart>
        )}
      </ChartCanvas>
      <Row wrap>
        <View style={[styles.key, styles.levelKey]} />
        <Text variant="caption" color="muted">
          {t('line')}
        </Text>
        {hasMeans && (
          <>
            <View style={[styles.key, styles.meanKey]} />
            <Text variant="caption" color="muted">
              {t('mean')}
            </Text>
          </>
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  key: { width: space.md, borderWidth: 1 },
  levelKey: { borderColor: colors.primary },
  meanKey: { marginLeft: space.sm, borderColor: colors.amber, borderStyle: 'dashed' },
});
