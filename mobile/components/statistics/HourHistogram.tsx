import type { ReactElement } from 'react';
import { useChartText } from '@/locales/charts';
import { Histogram } from './Histogram';

interface Props {
  /** 24 counts, from midnight. */
  counts: readonly number[];
  onPress?: (hour: number) => void;
}

const ticks = Array.from({ length: 24 }, (_, hour) => (hour % 3 === 0 ? String(hour) : ''));

export function HourHistogram({ counts, onPress }: Props): ReactElement {
  const t = useChartText();
  return (
    <Histogram
      title={t('byHour')}
      counts={counts}
      nameOf={(hour) => t('hours', { from: hour, to: hour + 1 })}
      ticks={ticks}
      onPress={onPress}
    />
  );
}
