import { mdiLockOpenVariantOutline, mdiLockOutline } from '@mdi/js';
import type { ForumPost, ForumThread } from '@petri/contract/forum';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { PostPanel } from '@/components/forum/PostPanel';
import { ReplyBar } from '@/components/forum/ReplyBar';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { refreshForum, usePosts, useThread, useThreadLock } from '@/hooks/forum';
import { useForumText } from '@/locales/forum';
import { isRefusal } from '@/services/apiError';
import { showToast } from '@/store/overlays';
import { useProfile } from '@/store/session';

function LockButton({ thread }: { thread: ForumThread }): ReactElement | null {
  const t = useForumText();
  const lock = useThreadLock(thread.id);
  const locked = thread.status === 'locked';
  if (useProfile()?.role !== 'moderator') return null;
  return (
    <IconButton
      icon={locked ? mdiLockOpenVariantOutline : mdiLockOutline}
      label={t(locked ? 'unlock' : 'lock')}
      disabled={lock.isPending}
      onPress={() => lock.mutate(!locked)}
    />
  );
}

export default function ThreadScreen(): ReactElement {
  const t = useForumText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error } = useThread(id);
  const thread = isRefusal(error) ? undefined : data;
  const posts = usePosts(id);
  const list = useRef<FlashListRef<ForumPost>>(null);
  async function showReply(): Promise<void> {
    showToast(t('replySent'));
    await refreshForum();
    // The list needs a frame to take the new post in.
    if (!posts.hasNextPage) requestAnimationFrame(() => list.current?.scrollToEnd());
  }
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t(thread?.category ?? 'title')}
          right={thread && <LockButton thread={thread} />}
        />
      }
      footer={thread && <ReplyBar thread={thread} onSent={() => void showReply()} />}
    >
      <PagedList
        ref={list}
        query={posts}
        header={
          thread && (
            <Text role="heading" variant="heading">
              {thread.title}
            </Text>
          )
        }
        renderItem={({ item }) => <PostPanel post={item} />}
        empty={<></>}
      />
    </Screen>
  );
}
