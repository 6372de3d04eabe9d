import { mdiStar } from '@mdi/js';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import type { WaterPreview } from '@petri/contract/waters';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useWaterText } from '@/locales/waters';
import { useRatingText } from './ratingText';
import { SaveWaterButton } from './SaveWaterButton';
import { SpeciesTags } from './SpeciesTags';
import { WaterThumb } from './WaterThumb';

interface Props {
  water: Water;
  preview: WaterPreview | undefined;
  from: Position | null;
}

export function WaterRow({ water, preview, from }: Props): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const rating = useRatingText(water);
  const km = from && kilometresBetween(from, water);
  const facts = [t(water.type), water.region, km !== null && `${format.number(km, km < 10 ? 1 : 0)}\u00A0km`];
  return (
    <View style={styles.card}>
      <Touchable onPress={() => router.push(`/water/${water.id}`)} style={styles.link}>
        <WaterThumb type={water.type} photoKey={preview?.photoKey} style={styles.thumb} />
        <View style={styles.texts}>
          <Text variant="strong" style={styles.name}>
            {water.name}
          </Text>
          <Text variant="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {preview?.species.length ? (
            <Row gap="xs" wrap style={styles.tags}>
              <SpeciesTags preview={preview} />
            </Row>
          ) : null}
        </View>
        {rating && (
          <View style={styles.rating}>
            <Tag accent="amber" icon={mdiStar} label={rating} />
          </View>
        )}
      </Touchable>
      <View style={styles.bookmark}>
        <SaveWaterButton water={water} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...panelSurface, overflow: 'hidden' },
  link: { flexDirection: 'row', minHeight: 88 },
  thumb: { width: 72 },
  texts: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: space.between, padding: space.sm },
  name: { marginRight: space.xl },
  tags: { marginTop: space.xs },
  rating: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.page,
  },
  bookmark: { position: 'absolute', top: 0, right: 0 },
});
