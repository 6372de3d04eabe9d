import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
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
  onLayout?: ViewProps['onLayout'];
}

const stateAttribute = { button: 'aria-pressed', tab: 'aria-selected', radio: 'aria-checked' } as const;

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  role = 'button',
  grow,
  onLayout,
}: Props): ReactElement {
  const ink = selected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityState={{ selected }}
      {...{ [stateAttribute[role]]: selected }}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon path={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
  gutter?: boolean;
  ref?: Ref<ScrollView>;
}

/** Chips in one line that scrolls sideways. With `gutter` it runs from edge to edge of an unpadded screen. */
export function ChipRow({ children, gutter, ...scroller }: RowProps): ReactElement {
  return (
    <ScrollView
      {...scroller}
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
  // One long name must not hide that the row goes on.
  label: { maxWidth: 220 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: space.sm },
  gutter: { paddingHorizontal: space.gutter },
});
