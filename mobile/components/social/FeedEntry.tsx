import type { Catch } from '@petri/contract/catches';
import { formatMeasure } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiCommentOutline, mdiHook, mdiImageMultipleOutline, mdiMapMarkerOutline, mdiRuler } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useSocialText } from '@/locales/social';
import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';

export function FeedEntry({ item }: { item: Catch }): ReactElement {
  const t = useSocialText();
  const format = useFormat();
  const notation = useNotation();
  const { weightKg, lengthCm, photoKeys, waterName, bait, notes } = item;
  return (
    <View style={panelSurface}>
      <Row style={styles.owner}>
        <AnglerLink angler={item.owner} caption={format.ago(item.caughtAt)} />
      </Row>
      <Touchable role="link" onPress={() => router.push(`/catch/${item.id}`)}>
        <View>
          {photoKeys[0] && <Photo photoKey={photoKeys[0]} size="card" style={styles.photo} />}
          {photoKeys.length > 1 && (
            <View style={styles.more}>
              <Tag icon={mdiImageMultipleOutline} label={String(photoKeys.length)} />
            </View>
          )}
          {weightKg !== null && (
            <View style={styles.weight}>
              <Text variant="figure" color="primary">
                {formatMeasure('weight', weightKg, notation)}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.facts}>
          <Text variant="title" numberOfLines={2}>
            {termLabel('species', item.species, notation.language)}
          </Text>
          {notes ? (
            <Text variant="small" numberOfLines={2}>
              {notes}
            </Text>
          ) : null}
          <Row gap="xs" wrap>
            {lengthCm !== null && <Tag icon={mdiRuler} label={formatMeasure('length', lengthCm, notation)} />}
            {bait !== null && <Tag icon={mdiHook} label={termLabel('bait', bait, notation.language)} />}
            {waterName !== null && <Tag icon={mdiMapMarkerOutline} label={waterName} />}
          </Row>
        </View>
      </Touchable>
      <Row style={styles.actions}>
        <LikeButton item={item} />
        <CountButton
          icon={mdiCommentOutline}
          label={t('comment', { total: item.commentCount })}
          count={item.commentCount}
          onPress={() => router.push(`/catch/${item.id}?write=comment`)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { paddingHorizontal: space.between, paddingVertical: space.xs },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  more: { position: 'absolute', top: space.between, right: space.between },
  weight: {
    position: 'absolute',
    right: space.between,
    bottom: space.between,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.page,
  },
  facts: { gap: space.sm, padding: space.between },
  actions: { paddingHorizontal: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});
