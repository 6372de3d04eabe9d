import type { PinnedWater } from '@petri/contract/map';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SaveWaterButton } from '@/components/waters/SaveWaterButton';
import { SpeciesTags } from '@/components/waters/SpeciesTags';
import { WaterThumb } from '@/components/waters/WaterThumb';
import { radius, space } from '@/constants/theme';
import { useWaterPreviews } from '@/hooks/waters';
import { useMapText } from '@/locales/map';

const openWater = ({ id }: PinnedWater): void => router.push(`/water/${id}`);

interface Props {
  waters: PinnedWater[];
  onClose: () => void;
}

/** The water of a pin or, where several share its spot, a list of them. */
export function PinCard({ waters, onClose }: Props): ReactElement | null {
  const t = useMapText();
  const previewOf = useWaterPreviews(waters, { persist: false });
  const [first] = waters;
  if (!first) return null;
  const describe = ({ type, region }: PinnedWater): string => [t(type), region].filter(Boolean).join(' · ');
  return (
    <Sheet open inline title={first.name} onClose={onClose}>
      {waters.length > 1 ? (
        waters.map((water) => (
          <ListRow
            key={water.id}
            left={
              <WaterThumb type={water.type} photoKey={previewOf(water.id)?.photoKey} style={styles.small} />
            }
            title={water.name}
            subtitle={describe(water)}
            onPress={() => openWater(water)}
          />
        ))
      ) : (
        <>
          <Row gap="between">
            <WaterThumb type={first.type} photoKey={previewOf(first.id)?.photoKey} style={styles.large} />
            <View style={styles.texts}>
              <Text role="heading" aria-level={2} variant="heading">
                {first.name}
              </Text>
              <Text variant="small" color="muted">
                {describe(first)}
              </Text>
              <Row gap="xs" wrap>
                <SpeciesTags preview={previewOf(first.id)} />
              </Row>
            </View>
          </Row>
          <Row>
            <Button label={t('open')} onPress={() => openWater(first)} style={styles.open} />
            <SaveWaterButton water={first} />
          </Row>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  small: { width: 44, height: 44, borderRadius: radius.panel },
  large: { width: 72, height: 72, borderRadius: radius.panel },
  texts: { flex: 1, gap: space.xs },
  open: { flex: 1 },
});
