import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Light } from './daylight';
import { LanePlot } from './LanePlot';
import { laneStyles } from './lanes';

export const percent = (share: number): DimensionValue => `${share * 100}%`;

interface Props {
  lane: keyof typeof laneStyles;
  name: string;
  /** The lowest and highest value, in place of an axis. */
  range: string;
  readout: string;
  values: readonly (number | null)[];
  selected: number;
  shading: readonly { light: Light; from: number; until: number }[];
  children?: ReactNode;
}

export function ChartLane({
  lane,
  name,
  range,
  readout,
  values,
  selected,
  shading,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.lane}>
      <Row style={styles.head}>
        <Text variant="tiny">{name}</Text>
        <Text variant="tiny" color="muted" numberOfLines={1} style={styles.range}>
          {range}
        </Text>
        <Text variant="badge" color={lane === 'cloud' || lane === 'score' ? 'text' : laneStyles[lane].color}>
          {readout}
        </Text>
      </Row>
      <View style={styles.plot}>
        <View style={styles.shading}>
          {shading.map(({ light, from, until }) => (
            <View key={from} style={[styles[light], { flex: until - from }]} />
          ))}
        </View>
        <LanePlot lane={lane} values={values} label={`${name} ${range}`} />
        {children}
        <View style={[styles.cursor, { left: percent((selected + 0.5) / values.length) }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { gap: space.xs },
  head: { alignItems: 'baseline' },
  range: { flex: 1 },
  plot: { borderRadius: radius.tag, overflow: 'hidden' },
  shading: { position: 'absolute', inset: 0, flexDirection: 'row' },
  day: { backgroundColor: colors.raised },
  twilight: { backgroundColor: colors.raised, opacity: 0.4 },
  night: { backgroundColor: colors.page },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.text },
});
