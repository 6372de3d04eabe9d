import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, tint, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { ground: colors.primary, ink: 'onPrimary' },
  secondary: { ground: tint('primary'), ink: 'primary' },
  danger: { ground: tint('red'), ink: 'red' },
  ghost: { ground: colors.clear, ink: 'primary' },
} satisfies Record<string, { ground: string; ink: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: string;
  /** Shows a spinner and ignores taps. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading,
  disabled,
  compact,
  style,
}: Props): ReactElement {
  const { ground, ink } = variants[variant];
  const capitals = compact ? 'label' : 'action';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-label={label}
      aria-busy={loading}
      style={[styles.button, !compact && styles.full, { backgroundColor: ground }, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon path={icon} size={18} color={ink} />
      )}
      <Text
        variant={variant === 'ghost' ? 'smallStrong' : capitals}
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.between,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
  },
  full: { minHeight: sizes.control, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
