import type { Pin } from '@petri/contract/map';
import { mdiFish } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useMapText } from '@/locales/map';

export function usePinLabel(pin: Pin): string {
  const t = useMapText();
  return (pin.count === 1 && pin.waters[0]?.name) || t('cluster', { number: pin.count });
}

export function PinFace({ pin, selected }: { pin: Pin; selected: boolean }): ReactElement {
  return (
    <View style={styles.target}>
      <View style={[styles.face, pin.count > 1 && styles.cluster, selected && styles.selected]}>
        {pin.count > 1 ? (
          <Text variant="badge" color={selected ? 'onPrimary' : 'text'} allowFontScaling={false}>
            {pin.count}
          </Text>
        ) : (
          <Icon path={mdiFish} size={16} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  face: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.primary,
  },
  cluster: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: space.xs,
    borderColor: colors.primary,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.amber },
});
