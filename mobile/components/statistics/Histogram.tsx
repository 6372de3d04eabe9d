import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColumnSurface } from '@/components/charts/ColumnSurface';
import { Stepper } from '@/components/charts/Stepper';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors, radius, tint } from '@/constants/theme';
import { useChartText } from '@/locales/charts';
import { HistogramPlot, plotPadding } from './HistogramPlot';

interface Props {
  title: string;
  counts: readonly number[];
  nameOf: (index: number) => string;
  ticks: readonly string[];
  onPress?: (index: number) => void;
}

/** Columns with a readout, at first of the highest. A touch counts for the nearest column that has catches. */
export function Histogram({ title, counts, nameOf, ticks, onPress }: Props): ReactElement {
  const t = useChartText();
  const [chosen, setChosen] = useState(-1);
  const filled = [...counts.keys()].filter((index) => counts[index]);
  const selected = filled.includes(chosen) ? chosen : counts.indexOf(Math.max(...counts));
  const at = filled.indexOf(selected);
  const nearest = (column: number): number =>
    filled.reduce(
      (best, index) => (Math.abs(index - column) < Math.abs(best - column) ? index : best),
      selected,
    );
  const readout = (index: number): string =>
    `${nameOf(index)}: ${t('catches', { count: counts[index] ?? 0 })}`;
  const share = 100 / counts.length;

  return (
    <>
      <View>
        <HistogramPlot counts={counts} ticks={ticks} label={`${title}. ${filled.map(readout).join('; ')}`} />
        <View style={styles.columns}>
          <View style={[styles.cursor, { left: `${selected * share}%`, width: `${share}%` }]} />
          <ColumnSurface
            columns={counts.length}
            onTouch={(column) => setChosen(nearest(column))}
            onTap={(column) => onPress?.(nearest(column))}
          />
        </View>
      </View>
      <Stepper
        back={{ label: t('earlier', { title }), to: filled[at - 1] }}
        forward={{ label: t('later', { title }), to: filled[at + 1] }}
        onStep={setChosen}
      >
        <View aria-live="polite">
          {onPress ? (
            <Button variant="ghost" compact label={readout(selected)} onPress={() => onPress(selected)} />
          ) : (
            <Text variant="smallStrong" centered>
              {readout(selected)}
            </Text>
          )}
        </View>
      </Stepper>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', ...plotPadding, top: 0, bottom: 0 },
  cursor: {
    flex: 1,
    marginBottom: plotPadding.bottom,
    borderRadius: radius.tag,
    backgroundColor: tint('primary'),
    borderWidth: 1,
    borderColor: colors.muted,
  },
});
