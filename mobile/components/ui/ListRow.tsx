import { mdiChevronRight } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: string;
  /** In place of the icon: an avatar, a picture. */
  left?: ReactNode;
  value?: string;
  /** In place of the chevron. In a row with `onPress`, it must not be a control itself. */
  right?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
}

export function ListRow({ title, subtitle, icon, left, value, right, onPress, danger }: Props): ReactElement {
  const content = (
    <>
      {left ?? (icon && <Icon path={icon} size={20} color={danger ? 'red' : 'primary'} />)}
      <View style={value ? styles.beforeValue : styles.texts}>
        <Text variant="strong" color={danger ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {right ?? (onPress && <Icon path={mdiChevronRight} size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  // A long value wraps before the title does.
  beforeValue: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
