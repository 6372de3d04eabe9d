import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, type ColorName } from '@/constants/theme';

interface Props {
  icon: string;
  label: string;
  count: number;
  color?: ColorName;
  onPress: () => void;
}

export function CountButton({ icon, label, count, color = 'muted', onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon path={icon} color={color} />
      <Text variant="smallStrong" color={color}>
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
});
