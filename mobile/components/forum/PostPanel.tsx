import type { ForumPost } from '@petri/contract/forum';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnglerLink } from '@/components/anglers/AnglerLink';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useForumText } from '@/locales/forum';
import { useAccountId } from '@/store/session';

export function PostPanel({ post }: { post: ForumPost }): ReactElement {
  const t = useForumText();
  const accountId = useAccountId();
  const format = useFormat();
  const isOwn = accountId !== null && post.authorId === accountId;
  return (
    <View style={styles.post}>
      <Row gap="xs" style={styles.byline}>
        <AnglerLink angler={post.author} caption={format.ago(post.createdAt)} />
        {!isOwn && <ReportButton targetType="post" targetId={post.id} />}
      </Row>
      {post.status === 'hidden' && (
        <Notice
          accent="amber"
          message={
            post.hiddenReason ? t('hiddenBecause', { reason: post.hiddenReason }) : t('hiddenForReview')
          }
        />
      )}
      <Text selectable>{post.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  post: { ...panelSurface, gap: space.xs, padding: space.between, paddingTop: space.sm },
  byline: { marginRight: -space.sm },
});
