import { memo, type ReactElement } from 'react';
import { ChartCanvas } from '@/components/charts/victory';
import { colors, space, typography } from '@/constants/theme';
import { useFormat } from '@/hooks/format';

export const plotPadding = { top: space.sm, right: space.xs, bottom: space.lg, left: space.xl };
const tickLabels = {
  fill: colors.muted,
  fontFamily: typography.tiny.fontFamily,
  fontSize: typography.tiny.fontSize,
  padding: space.xs,
};
const columnAxis = { axis: { stroke: colors.hairline }, grid: { stroke: 'none' }, tickLabels };
const countAxis = { axis: { stroke: 'none' }, grid: { stroke: colors.hairline }, tickLabels };
const columnStyle = { data: { fill: colors.primary } };

interface Props {
  counts: readonly number[];
  /** The text under each column, or nothing. */
  ticks: readonly string[];
  label: string;
}

/** Memoised, so that moving the readout does not draw it again. */
export const HistogramPlot = memo(function HistogramPlot({ counts, ticks, label }: Props): ReactElement {
  const format = useFormat();
  // An even top gives a whole number of catches at half height.
  const top = 2 * Math.ceil(Math.max(1, ...counts) / 2);
  return (
    <ChartCanvas height={140} label={label}>
      {({ VictoryAxis, VictoryBar, VictoryChart }, size) => (
        <VictoryChart
          {...size}
          padding={plotPadding}
          domain={{ x: [-0.5, counts.length - 0.5], y: [0, top] }}
        >
          <VictoryAxis
            crossAxis={false}
            style={columnAxis}
            tickValues={[...ticks.keys()].filter((index) => ticks[index])}
            tickFormat={(index: number) => ticks[index] ?? ''}
          />
          <VictoryAxis
            dependentAxis
            offsetX={plotPadding.left}
            style={countAxis}
            tickValues={[top / 2, top]}
            tickFormat={(count: number) => format.number(count)}
          />
          <VictoryBar
            data={counts.map((y, x) => ({ x, y }))}
            barWidth={(0.7 * (size.width - plotPadding.left - plotPadding.right)) / counts.length}
            style={columnStyle}
          />
        </VictoryChart>
      )}
    </ChartCanvas>
  );
});
