import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useChartText } from '@/locales/charts';

const rowsAtFirst = 6;

/** The first rows of a long list, and the button that shows the rest. */
export function useShortList<Row>(rows: readonly Row[]): [shown: readonly Row[], toggle: ReactNode] {
  const t = useChartText();
  const [expanded, setExpanded] = useState(false);
  if (rows.length <= rowsAtFirst + 1) return [rows, null];
  return [
    expanded ? rows : rows.slice(0, rowsAtFirst),
    <Button
      key="toggle"
      variant="ghost"
      compact
      label={expanded ? t('showFewer') : t('showAll', { count: rows.length })}
      onPress={() => setExpanded(!expanded)}
    />,
  ];
}
