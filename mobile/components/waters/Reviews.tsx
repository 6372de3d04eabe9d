import { mdiDeleteOutline, mdiStarOutline } from '@mdi/js';
import type { Review } from '@petri/contract/waterPage';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useDeleteReview, useOwnReview, useReviews } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';
import { useAccountId } from '@/store/session';
import { confirmDeletion } from './confirmDeletion';
import { HiddenNote } from './HiddenNote';
import { ReviewSheet } from './ReviewSheet';
import { Stars } from './Stars';

function ReviewPanel({ review }: { review: Review }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const isOwn = useAccountId() === review.authorId;
  const { mutate, isPending } = useDeleteReview(review.waterId);
  return (
    <Panel>
      <Row>
        <Touchable onPress={() => router.push(`/angler/${review.authorId}`)} style={styles.author}>
          <Avatar angler={review.author} />
          <View style={styles.fill}>
            <Text variant="strong" numberOfLines={1}>
              {review.author.displayName}
            </Text>
            <Row wrap>
              <Stars value={review.stars} />
              <Text variant="caption" color="muted">
                {format.date(review.createdAt)}
              </Text>
            </Row>
          </View>
        </Touchable>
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
      {review.text ? <Text>{review.text}</Text> : null}
      <HiddenNote item={review} />
    </Panel>
  );
}

export function Reviews({ waterId }: { waterId: string }): ReactElement {
  const t = useWaterText();
  const own = useOwnReview(waterId);
  return (
    <PagedList
      query={useReviews(waterId)}
      header={!own.isLoading && <ReviewSheet waterId={waterId} own={own.data} />}
      renderItem={({ item }) => <ReviewPanel review={item} />}
      empty={<EmptyState icon={mdiStarOutline} title={t('noReviews')} message={t('noReviewsHint')} />}
    />
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.between },
  fill: { flex: 1 },
});
