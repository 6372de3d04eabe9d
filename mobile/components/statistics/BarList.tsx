import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useChartText } from '@/locales/charts';
import { useShortList } from './useShortList';

interface BarRow {
  key: string;
  label: string;
  count: number;
}

interface Props {
  rows: readonly BarRow[];
  /** With it, each row also shows its share. */
  total?: number;
  onPress?: (key: string) => void;
}

/** Horizontal bars in the given order, each with its label and count as text. */
export function BarList({ rows, total, onPress }: Props): ReactElement {
  const t = useChartText();
  const format = useFormat();
  const [shown, toggle] = useShortList(rows);
  const shareText = (share: number): string => (share < 0.005 ? '<1' : format.number(100 * share));
  const longest = Math.max(1, ...shown.map(({ count }) => count));

  return (
    <View>
      {shown.map(({ key, label, count }) => {
        const share = total ? t('share', { value: shareText(count / total) }) : undefined;
        const spoken = [label, t('catches', { count }), share].filter(Boolean).join(', ');
        const bar = (
          <>
            <Row>
              <Text variant="small" numberOfLines={1} style={styles.label}>
                {label}
              </Text>
              {share !== undefined && (
                <Text variant="caption" color="muted">
                  {share}
                </Text>
              )}
              <Text variant="badge" style={styles.count}>
                {format.number(count)}
              </Text>
            </Row>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / longest}%` }]} />
            </View>
          </>
        );
        return onPress ? (
          <Touchable key={key} aria-label={spoken} onPress={() => onPress(key)} style={styles.row}>
            {bar}
          </Touchable>
        ) : (
          <View key={key} accessible style={styles.row}>
            {bar}
          </View>
        );
      })}
      {toggle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  label: { flex: 1 },
  count: { minWidth: space.lg, textAlign: 'right' },
  track: { height: space.sm, borderRadius: radius.tag, backgroundColor: colors.field },
  bar: { height: '100%', minWidth: space.xs, borderRadius: radius.tag, backgroundColor: colors.primary },
});
