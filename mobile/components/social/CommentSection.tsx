import type { Catch } from '@petri/contract/catches';
import { addComment, type CatchComment } from '@petri/contract/social';
import { mdiTrashCanOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { itemsOf } from '@/hooks/paging';
import { sendComment, useCommentRemoval, useComments } from '@/hooks/social';
import { useCommonText } from '@/locales/common';
import { useSocialText } from '@/locales/social';
import { openSignIn } from '@/services/navigation';
import { confirm } from '@/store/overlays';
import { useAccountId } from '@/store/session';
import { SectionState } from './SectionState';
import { TextBar } from './TextBar';

function Remark({ comment, isOwn }: { comment: CatchComment; isOwn: boolean }): ReactElement {
  const t = useSocialText();
  const common = useCommonText();
  const format = useFormat();
  const removal = useCommentRemoval();
  async function remove(): Promise<void> {
    if (await confirm({ title: t('deleteQuestion'), confirmLabel: common('delete'), destructive: true }))
      removal.mutate(comment);
  }
  return (
    <View style={styles.remark}>
      <Row gap="xs" style={styles.byline}>
        <AnglerLink angler={comment.author} caption={format.ago(comment.createdAt)} />
        {isOwn ? (
          <IconButton
            icon={mdiTrashCanOutline}
            color="muted"
            label={t('deleteComment')}
            disabled={removal.isPending}
            onPress={() => void remove()}
          />
        ) : (
          <ReportButton targetType="comment" targetId={comment.id} />
        )}
      </Row>
      <Text selectable>{comment.text}</Text>
      {comment.status === 'hidden' && (
        <Text variant="small" color="red">
          {comment.hiddenReason ? t('hiddenBecause', { reason: comment.hiddenReason }) : t('hiddenForReview')}
        </Text>
      )}
    </View>
  );
}

export function CommentSection({ item }: { item: Catch }): ReactElement {
  const t = useSocialText();
  const accountId = useAccountId();
  const { write } = useLocalSearchParams<{ write?: string }>();
  const query = useComments(item.id);
  const comments = itemsOf(query.data);
  return (
    <Panel label={t('comments')} right={<Tag label={String(item.commentCount)} />}>
      {accountId ? (
        <TextBar
          place={`comment:${item.id}`}
          label={t('write')}
          rules={addComment.body}
          autoFocus={write === 'comment'}
          onSend={(comment) => sendComment(item.id, comment)}
        />
      ) : (
        <Button variant="secondary" label={t('signInToComment')} onPress={() => openSignIn()} />
      )}
      {comments.length === 0 && <SectionState query={query} empty={t('noComments')} />}
      {comments.map((comment) => (
        <Remark key={comment.id} comment={comment} isOwn={comment.author?.id === accountId} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('older')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  remark: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  byline: { marginRight: -space.between },
});
