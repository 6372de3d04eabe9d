import { memo, type ReactElement } from 'react';
import { baseAxis, valueAxis } from '@/components/charts/axisStyles';
import { ChartCanvas } from '@/components/charts/victory';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';

export const plotPadding = { top: space.sm, right: space.xs, bottom: space.lg, left: space.xl };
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
            style={baseAxis}
            tickValues={[...ticks.keys()].filter((index) => ticks[index])}
            tickFormat={(index: number) => ticks[index] ?? ''}
          />
          <VictoryAxis
            dependentAxis
            offsetX={plotPadding.left}
            style={valueAxis}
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
