import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ChartCanvas } from '@/components/charts/victory';
import { colors, space, tint, typography } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useChartText } from '@/locales/charts';

interface Props {
  title: string;
  counts: readonly number[];
  /** A column's name, for a screen reader. */
  nameOf: (index: number) => string;
  tickOf: (index: number) => string;
  tickEvery: number;
  onPress?: (index: number) => void;
}

const padding = { top: space.sm, right: space.xs, bottom: space.lg, left: space.xl };
const tickLabels = {
  fill: colors.muted,
  fontFamily: typography.tiny.fontFamily,
  fontSize: typography.tiny.fontSize,
  padding: space.xs,
};
const columnAxis = { axis: { stroke: colors.hairline }, grid: { stroke: 'none' }, tickLabels };
const countAxis = { axis: { stroke: 'none' }, grid: { stroke: colors.hairline }, tickLabels };
const columnStyle = { data: { fill: colors.primary } };

export function Histogram({ title, counts, nameOf, tickOf, tickEvery, onPress }: Props): ReactElement {
  const t = useChartText();
  const format = useFormat();
  const highest = Math.max(1, ...counts);
  const spoken = counts.map((count, index) => `${nameOf(index)}, ${t('catches', { count })}`);
  const summary = `${title}: ${spoken.filter((_, index) => counts[index]).join('; ')}`;

  return (
    <View>
      <ChartCanvas height={140} label={summary}>
        {({ VictoryAxis, VictoryBar, VictoryChart }, size) => (
          <VictoryChart
            {...size}
            padding={padding}
            domain={{ x: [-0.5, counts.length - 0.5], y: [0, highest] }}
          >
            <VictoryAxis
              crossAxis={false}
              style={columnAxis}
              tickValues={[...counts.keys()].filter((index) => index % tickEvery === 0)}
              tickFormat={(index: number) => tickOf(index)}
            />
            <VictoryAxis
              dependentAxis
              offsetX={padding.left}
              style={countAxis}
              tickValues={[...new Set([Math.ceil(highest / 2), highest])]}
              tickFormat={(count: number) => format.number(count)}
            />
            <VictoryBar
              data={counts.map((y, x) => ({ x, y }))}
              barWidth={(0.7 * (size.width - padding.left - padding.right)) / counts.length}
              style={columnStyle}
            />
          </VictoryChart>
        )}
      </ChartCanvas>
      {onPress && (
        <View style={styles.targets}>
          {counts.map((count, index) =>
            count > 0 ? (
              <Pressable
                key={index}
                role="button"
                aria-label={spoken[index]}
                onPress={() => onPress(index)}
                style={({ pressed }) => [styles.target, pressed && styles.pressed]}
              />
            ) : (
              <View key={index} style={styles.target} />
            ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { position: 'absolute', ...padding, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },
  pressed: { backgroundColor: tint('primary') },
});
