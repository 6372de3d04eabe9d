import { mdiAccountMultiplePlusOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useFeed } from '@/hooks/social';
import { useSocialText } from '@/locales/social';
import { FeedEntry } from './FeedEntry';

export function FeedSegment(): ReactElement {
  const t = useSocialText();
  return (
    <PagedList
      query={useFeed()}
      empty={
        <EmptyState
          icon={mdiAccountMultiplePlusOutline}
          title={t('emptyTitle')}
          message={t('empty')}
          action={{ label: t('toSearch'), onPress: () => router.push('/anglers') }}
        />
      }
      renderItem={({ item }) => <FeedEntry item={item} />}
    />
  );
}
