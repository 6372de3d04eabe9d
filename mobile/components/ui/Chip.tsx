import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, panelSurface, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: string;
  role?: 'button' | 'tab' | 'radio';
  /** Shares the spare width of its row. */
  grow?: boolean;
}

const stateAttribute = { button: 'aria-pressed', tab: 'aria-selected', radio: 'aria-checked' } as const;

export function Chip({ label, onPress, selected = false, icon, role = 'button', grow }: Props): ReactElement {
  const ink = selected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityState={{ selected }}
      {...{ [stateAttribute[role]]: selected }}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon path={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls sideways. With `gutter` it runs from edge to edge of an unpadded screen. */
export function ChipRow({ children, gutter }: { children: ReactNode; gutter?: boolean }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.row, gutter && styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  grow: { flexGrow: 1 },
  chip: {
    ...panelSurface,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.between,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: space.sm },
  gutter: { paddingHorizontal: space.gutter },
});
