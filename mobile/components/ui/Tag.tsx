import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tint, type Accent } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small fact. With an accent it is a tinted badge, as for a weight or a count. */
export function Tag({
  label,
  accent,
  icon,
}: {
  label: string;
  accent?: Accent;
  icon?: string;
}): ReactElement {
  const ink = accent ?? 'muted';
  return (
    <View style={[styles.tag, { backgroundColor: accent ? tint(accent) : colors.field }]}>
      {icon && <Icon path={icon} size={13} color={ink} />}
      <Text variant={accent ? 'badge' : 'tiny'} color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
