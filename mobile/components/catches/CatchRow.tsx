import type { Catch } from '@petri/contract/catches';
import { formatMeasure } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiAccountMultipleOutline, mdiEyeOffOutline, mdiLockOutline } from '@mdi/js';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { panelSurface, radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useCatchText } from '@/locales/catches';
import { contentOf, type CatchContent } from '@/services/drafts/draftFormat';
import { CatchPhoto } from './CatchPhoto';

interface LineProps {
  id: string;
  content: CatchContent;
  /** Under a day's heading, the time says enough. */
  timeOnly?: boolean;
  /** Comes before the other tags. */
  tag?: ReactNode;
}

/** The row of a published or waiting catch, without a frame. */
export function CatchLine({ id, content, timeOnly, tag }: LineProps): ReactElement {
  const t = useCatchText();
  const format = useFormat();
  const notation = useNotation();
  const { species, caughtAt, water, lengthCm, weightKg, bait, visibility, photos } = content;
  const when = timeOnly ? format.time(caughtAt) : format.date(caughtAt);
  return (
    <Touchable role="link" onPress={() => router.push(`/catch/${id}`)} style={styles.line}>
      {photos[0] && <CatchPhoto photo={photos[0]} size="thumb" style={styles.thumbnail} />}
      <View style={styles.texts}>
        <Row>
          <Text variant="strong" numberOfLines={1} style={styles.species}>
            {termLabel('species', species, notation.language)}
          </Text>
          {weightKg !== null && <Tag accent="primary" label={formatMeasure('weight', weightKg, notation)} />}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {water ? `${when} · ${water.name}` : when}
        </Text>
        <Row gap="xs" wrap>
          {tag}
          {lengthCm !== null && <Tag label={formatMeasure('length', lengthCm, notation)} />}
          {bait !== null && <Tag label={termLabel('bait', bait, notation.language)} />}
          {visibility !== 'public' && (
            <Tag
              label={t(visibility)}
              icon={visibility === 'private' ? mdiLockOutline : mdiAccountMultipleOutline}
            />
          )}
        </Row>
      </View>
    </Touchable>
  );
}

export const PublishedLine = memo(function PublishedLine({
  item,
  timeOnly,
}: {
  item: Catch;
  timeOnly?: boolean;
}): ReactElement {
  const t = useCatchText();
  const tag = item.status === 'hidden' && <Tag accent="red" icon={mdiEyeOffOutline} label={t('hidden')} />;
  return <CatchLine id={item.id} content={contentOf(item)} timeOnly={timeOnly} tag={tag} />;
});

/** A catch in a list, as a panel of its own. */
export function CatchRow({ item }: { item: Catch }): ReactElement {
  return (
    <View style={panelSurface}>
      <PublishedLine item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.between, padding: space.between },
  thumbnail: { width: 60, height: 60, borderRadius: radius.panel },
  texts: { flex: 1, gap: 2 },
  species: { flex: 1 },
});
