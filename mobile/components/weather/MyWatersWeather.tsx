import { mdiBookmarkOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useSavedWaters } from '@/hooks/waters';
import { useWeatherText } from '@/locales/weather';
import { OutlookCard } from './OutlookCard';
import { refreshWeather } from '@/hooks/weather';

export function MyWatersWeather(): ReactElement {
  const t = useWeatherText();
  const saved = useSavedWaters();
  const refetch: typeof saved.refetch = () => refreshWeather().then(() => saved.refetch());
  return (
    <PagedList
      query={{ ...saved, refetch }}
      renderItem={({ item }) => <OutlookCard water={item} />}
      empty={
        <EmptyState
          icon={mdiBookmarkOutline}
          title={t('noWaters')}
          message={t('noWatersHint')}
          action={{ label: t('findWater'), onPress: () => router.push('/weather/add') }}
        />
      }
    />
  );
}
