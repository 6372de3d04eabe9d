import { mdiDeleteOutline, mdiStarOutline } from '@mdi/js';
import type { Water } from '@petri/contract/water';
import type { Review } from '@petri/contract/waterPage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { ReportButton } from '@/components/moderation/ReportButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useDeleteReview, useOwnReview, useReviews } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';
import { useAccountId } from '@/store/session';
import { confirmDeletion } from './confirmDeletion';
import { HiddenNote } from './HiddenNote';
import { useRatingText } from './ratingText';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

function ReviewPanel({ review }: { review: Review }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const isOwn = useAccountId() === review.authorId;
  const { mutate, isPending } = useDeleteReview(review.waterId);
  return (
    <View style={styles.review}>
      <Row gap="xs" style={styles.byline}>
        <AnglerLink angler={review.author} caption={format.date(review.createdAt)} />
        {isOwn ? (
          <IconButton
            icon={mdiDeleteOutline}
            label={t('deleteReview')}
            color="muted"
            disabled={isPending}
            onPress={() => void confirmDeletion(t('deleteReview'), mutate)}
          />
        ) : (
          <ReportButton targetType="review" targetId={review.id} />
        )}
      </Row>
      <Stars value={review.stars} />
      {review.text ? <Text selectable>{review.text}</Text> : null}
      <HiddenNote item={review} />
    </View>
  );
}

function Rating({ water }: { water: Water }): ReactElement | null {
  const t = useWaterText();
  const rating = useRatingText(water);
  if (!rating) return null;
  return (
    <Row gap="md">
      <Text variant="display">{rating}</Text>
      <View>
        <Stars value={Math.round(water.ratingAvg)} label={t('stars', { stars: rating })} />
        <Text variant="small" color="muted">
          {t('reviewCount', { count: water.ratingCount })}
        </Text>
      </View>
    </Row>
  );
}

export function Reviews({ water }: { water: Water }): ReactElement {
  const t = useWaterText();
  const own = useOwnReview(water.id);
  return (
    <PagedList
      query={useReviews(water.id)}
      header={
        <>
          <Rating water={water} />
          {!own.isLoading && <ReviewSheet waterId={water.id} own={own.data} />}
        </>
      }
      renderItem={({ item }) => <ReviewPanel review={item} />}
      empty={<EmptyState icon={mdiStarOutline} title={t('noReviews')} message={t('noReviewsHint')} />}
    />
  );
}

const styles = StyleSheet.create({
  review: { ...panelSurface, gap: space.xs, padding: space.between, paddingTop: space.sm },
  byline: { marginRight: -space.sm },
});
