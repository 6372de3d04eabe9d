import { mdiForumOutline, mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLinkedCategory } from '@/components/forum/linkedCategory';
import { ThreadRow } from '@/components/forum/ThreadRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useThreads } from '@/hooks/forum';
import { useForumText } from '@/locales/forum';

export default function ThreadsScreen(): ReactElement {
  const t = useForumText();
  const category = useLinkedCategory();
  const threads = useThreads(category);
  const write = {
    label: t('newThread'),
    onPress: () => router.push({ pathname: '/forum/new', params: { category } }),
  };
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader title={t(category)} right={<IconButton variant="solid" icon={mdiPlus} {...write} />} />
      }
    >
      <PagedList
        query={threads}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        empty={
          <EmptyState
            icon={mdiForumOutline}
            title={t('noThreads')}
            message={t('noThreadsHint')}
            action={write}
          />
        }
      />
    </Screen>
  );
}
