import type { Catch } from '@petri/contract/catches';
import type { CatchComment } from '@petri/contract/social';
import { mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { itemsOf } from '@/hooks/paging';
import { useCommentRemoval, useComments } from '@/hooks/social';
import { useCommonText } from '@/locales/common';
import { useSocialText } from '@/locales/social';
import { openSignIn } from '@/services/navigation';
import { confirm } from '@/store/overlays';
import { useAccountId } from '@/store/session';
import { CommentForm } from './CommentForm';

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
    <View>
      <Row>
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
      <Text>{comment.text}</Text>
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
  const query = useComments(item.id);
  const comments = itemsOf(query.data);
  return (
    <Panel label={t('comments')} right={<Tag label={String(item.commentCount)} />}>
      {accountId ? (
        <CommentForm catchId={item.id} />
      ) : (
        <Button variant="secondary" label={t('signInToComment')} onPress={() => openSignIn()} />
      )}
      <QueryView query={query}>
        {() => (
          <>
            {comments.length === 0 && <Text color="muted">{t('noComments')}</Text>}
            {comments.map((comment) => (
              <Remark key={comment.id} comment={comment} isOwn={comment.author?.id === accountId} />
            ))}
          </>
        )}
      </QueryView>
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
