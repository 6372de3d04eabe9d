import { mdiCommentOutline, mdiEyeOffOutline, mdiLockOutline } from '@mdi/js';
import type { ForumThread } from '@petri/contract/forum';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useCommonText } from '@/locales/common';
import { useForumText } from '@/locales/forum';

const statusIcons = { locked: mdiLockOutline, hidden: mdiEyeOffOutline };

export function ThreadRow({ thread }: { thread: ForumThread }): ReactElement {
  const t = useForumText();
  const common = useCommonText();
  const format = useFormat();
  const { status, replyCount } = thread;
  return (
    <Touchable onPress={() => router.push(`/forum/thread/${thread.id}`)} style={styles.row}>
      <Text variant="strong" numberOfLines={3}>
        {thread.title}
      </Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {thread.author?.displayName ?? common('deletedUser')}
      </Text>
      <Row gap="xs" wrap style={styles.facts}>
        <Tag
          accent={replyCount > 0 ? 'primary' : 'muted'}
          icon={mdiCommentOutline}
          label={t('replies', { count: replyCount })}
        />
        {status === 'open' ? (
          <Text variant="caption" color="muted">
            {format.ago(thread.lastPostAt)}
          </Text>
        ) : (
          <Tag accent="amber" icon={statusIcons[status]} label={t(status)} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...panelSurface, paddingHorizontal: space.md, paddingVertical: space.between },
  facts: { justifyContent: 'space-between', marginTop: space.sm },
});
