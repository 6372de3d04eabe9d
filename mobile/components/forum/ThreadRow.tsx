import type { ForumThread } from '@petri/contract/forum';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/format';
import { useCommonText } from '@/locales/common';
import { useForumText } from '@/locales/forum';

export function ThreadRow({ thread }: { thread: ForumThread }): ReactElement {
  const t = useForumText();
  const common = useCommonText();
  const format = useFormat();
  const facts = [
    thread.author?.displayName ?? common('deletedUser'),
    t('replies', { count: thread.replyCount }),
    thread.status === 'open' ? format.ago(thread.lastPostAt) : t(thread.status),
  ];
  return (
    <Panel rows>
      <ListRow
        left={<Avatar angler={thread.author} size={36} />}
        title={thread.title}
        subtitle={facts.join(' · ')}
        onPress={() => router.push(`/forum/thread/${thread.id}`)}
      />
    </Panel>
  );
}
