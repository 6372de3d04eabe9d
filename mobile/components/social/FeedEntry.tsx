import type { Catch } from '@petri/contract/catches';
import { formatMeasure } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiCommentOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useSocialText } from '@/locales/social';
import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';

export function FeedEntry({ item }: { item: Catch }): ReactElement {
  const t = useSocialText();
  const format = useFormat();
  const notation = useNotation();
  const { weightKg, lengthCm, photoKeys } = item;
  const open = (): void => router.push(`/catch/${item.id}`);
  return (
    <View style={panelSurface}>
      <Row style={styles.owner}>
        <AnglerLink
          angler={item.owner}
          caption={[format.ago(item.caughtAt), item.waterName].filter(Boolean).join(' · ')}
        />
      </Row>
      <Touchable role="link" onPress={open}>
        {photoKeys[0] && <Photo photoKey={photoKeys[0]} size="card" style={styles.photo} />}
        <Row style={styles.facts}>
          <Text variant="heading" numberOfLines={1} style={styles.species}>
            {termLabel('species', item.species, notation.language)}
          </Text>
          {lengthCm !== null && <Tag label={formatMeasure('length', lengthCm, notation)} />}
          {weightKg !== null && <Tag accent="primary" label={formatMeasure('weight', weightKg, notation)} />}
        </Row>
      </Touchable>
      <Row style={styles.actions}>
        <LikeButton item={item} />
        <CountButton
          icon={mdiCommentOutline}
          label={t('comment', { total: item.commentCount })}
          count={item.commentCount}
          onPress={open}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { paddingHorizontal: space.between, paddingVertical: space.sm },
  photo: { width: '100%', aspectRatio: 4 / 3 },
  facts: { paddingHorizontal: space.between, paddingTop: space.between },
  species: { flex: 1 },
  actions: { paddingHorizontal: space.xs },
});
