import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panelSurface, space, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Cell {
  label: string;
  value: string | number;
  unit?: string;
  icon?: string;
  color?: ColorName;
}

/** Three or four readings side by side. At 360 px, a label of four cells has room for 8 letters. */
export function InstrumentStrip({ cells }: { cells: readonly Cell[] }): ReactElement {
  // Four cells are too narrow for "1013 hPa", so their units go below.
  const stacked = cells.length > 3 && cells.some((cell) => cell.unit);
  return (
    <View style={styles.strip}>
      {cells.map(({ label, value, unit, icon, color }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.split]}>
          {icon && <Icon path={icon} size={18} color={color ?? 'primary'} />}
          <Text variant="figure" color={color} centered>
            {value}
            {!stacked && unit ? <Text variant="tiny" color="muted">{` ${unit}`}</Text> : null}
          </Text>
          {stacked && (
            <Text variant="tiny" color="muted" style={styles.unit}>
              {unit ?? ' '}
            </Text>
          )}
          <Text variant="label" color="muted" centered style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...panelSurface, flexDirection: 'row', paddingVertical: space.between },
  cell: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  split: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  unit: { marginTop: -space.xs },
  label: { letterSpacing: 0.5 },
});
