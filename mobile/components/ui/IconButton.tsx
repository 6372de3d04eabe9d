import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, panelSurface, radius, space, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  /** `solid` is the square teal action of a tab header. */
  variant?: 'plain' | 'panel' | 'solid';
  color?: ColorName;
  /** A count in the corner, hidden at 0. */
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  badge = 0,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon path={icon} color={variant === 'solid' ? 'onPrimary' : color} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="tiny" color="onPrimary" centered>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.panel },
  panel: panelSurface,
  solid: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 16,
    paddingVertical: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
});
