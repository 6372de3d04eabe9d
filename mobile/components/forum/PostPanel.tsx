import type { ForumPost } from '@petri/contract/forum';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useCommonText } from '@/locales/common';
import { useForumText } from '@/locales/forum';
import { useAccountId } from '@/store/session';

export function PostPanel({ post }: { post: ForumPost }): ReactElement {
  const t = useForumText();
  const accountId = useAccountId();
  const common = useCommonText();
  const format = useFormat();
  const { author } = post;
  const byline = (
    <>
      <Avatar angler={author} size={36} />
      <View style={styles.names}>
        <Text variant="smallStrong" numberOfLines={1}>
          {author?.displayName ?? common('deletedUser')}
        </Text>
        <Text variant="caption" color="muted">
          {format.ago(post.createdAt)}
        </Text>
      </View>
    </>
  );
  return (
    <Panel>
      <Row>
        {author ? (
          <Touchable style={styles.byline} onPress={() => router.push(`/angler/${author.id}`)}>
            {byline}
          </Touchable>
        ) : (
          <View style={styles.byline}>{byline}</View>
        )}
        {author?.id !== accountId && <ReportButton targetType="post" targetId={post.id} />}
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
    </Panel>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.between },
  names: { flex: 1 },
});
