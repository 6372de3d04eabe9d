import { memo, type ReactElement } from 'react';
import { ChartCanvas } from '@/components/charts/victory';
import { colors } from '@/constants/theme';
import { laneStyles } from './lanes';
import { scoreAccent } from './ScoreMeter';

interface Props {
  lane: keyof typeof laneStyles;
  /** One an hour; a null leaves a gap. */
  values: readonly (number | null)[];
  label: string;
}

/** One quantity over time. Memoised, so that moving the readout does not draw it again. */
export const LanePlot = memo(function LanePlot({ lane, values, label }: Props): ReactElement {
  const { shape, color, height, scale } = laneStyles[lane];
  const known = values.filter((value) => value !== null);
  const data = values.map((y, hour) => ({ x: hour + 0.5, y }));
  const ink = colors[color];
  return (
    <ChartCanvas height={height} label={label}>
      {({ VictoryArea, VictoryBar, VictoryLine }, size) => {
        if (known.length === 0) return null;
        const frame = {
          ...size,
          padding: { top: 4, bottom: shape === 'line' ? 4 : 0, left: 0, right: 0 },
          domain: {
            x: [0, values.length] as [number, number],
            y: scale(Math.min(...known), Math.max(...known)),
          },
        };
        if (shape === 'bars') {
          const fill = ({ datum }: { datum?: { y: number } }): string =>
            lane === 'score' ? colors[scoreAccent(datum?.y ?? 0)] : ink;
          const bars = data.filter(({ y }) => y);
          const barWidth = (size.width / values.length) * 0.7;
          return (
            bars.length > 0 && (
              <VictoryBar {...frame} data={bars} barWidth={barWidth} style={{ data: { fill } }} />
            )
          );
        }
        const curve = { ...frame, data, interpolation: 'monotoneX' } as const;
        return shape === 'area' ? (
          <VictoryArea
            {...curve}
            style={{ data: { fill: ink, fillOpacity: 0.3, stroke: ink, strokeWidth: 1 } }}
          />
        ) : (
          <VictoryLine {...curve} style={{ data: { stroke: ink, strokeWidth: 2 } }} />
        );
      }}
    </ChartCanvas>
  );
});
