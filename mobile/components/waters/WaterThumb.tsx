import { mdiDuck, mdiFerry, mdiSailBoat, mdiWaves, mdiWavesArrowRight } from '@mdi/js';
import type { WaterType } from '@petri/contract/water';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { tint } from '@/constants/theme';

export const waterIcons: Record<WaterType, string> = {
  river: mdiWavesArrowRight,
  lake: mdiWaves,
  pond: mdiDuck,
  canal: mdiFerry,
  sea: mdiSailBoat,
};

interface Props {
  type: WaterType;
  photoKey: string | null | undefined;
  style: StyleProp<ViewStyle>;
}

/** A water's picture or, until it has one, the sign of its type. */
export function WaterThumb({ type, photoKey, style }: Props): ReactElement {
  if (photoKey) return <Photo photoKey={photoKey} size="thumb" style={style} />;
  return (
    <View style={[styles.sign, style]}>
      <Icon path={waterIcons[type]} size={28} color="blue" />
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center', backgroundColor: tint('blue') },
});
