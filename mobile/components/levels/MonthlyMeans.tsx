import type { GaugeAverage } from '@petri/contract/levels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useLevelText } from '@/locales/levels';

export function MonthlyMeans({ means }: { means: readonly GaugeAverage[] }): ReactElement {
  const t = useLevelText();
  const format = useFormat();
  return (
    <Panel label={t('means')} rows={means.length > 0}>
      {means.length === 0 && <Text color="muted">{t('noMeans')}</Text>}
      {means.map(({ month, meanLevelCm, firstYear, lastYear }) => (
        <Row key={month} accessible style={styles.row}>
          <Text style={styles.month}>{format.month(month)}</Text>
          <Text variant="small" color="muted" style={styles.years}>
            {firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`}
          </Text>
          <Text variant="strong">{`${format.number(meanLevelCm)} cm`}</Text>
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  month: { minWidth: space.xxl },
  years: { flex: 1 },
});
