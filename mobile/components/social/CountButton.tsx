import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/format';

interface Props {
  icon: string;
  label: string;
  count: number;
  color?: ColorName;
  onPress: () => void;
}

export function CountButton({ icon, label, count, color = 'muted', onPress }: Props): ReactElement {
  const format = useFormat();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon path={icon} color={color} />
      <Text variant="smallStrong" color={color}>
        {format.number(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
