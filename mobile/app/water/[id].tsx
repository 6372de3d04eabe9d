import type { WaterWithCredit } from '@petri/contract/waters';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { LevelsSection } from '@/components/levels/LevelsSection';
import { CommunityStatistics } from '@/components/statistics/CommunityStatistics';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { StackHeader } from '@/components/ui/StackHeader';
import { Overview } from '@/components/waters/Overview';
import { Reviews } from '@/components/waters/Reviews';
import { SaveWaterButton } from '@/components/waters/SaveWaterButton';
import { WaterCatches } from '@/components/waters/WaterCatches';
import { WaterWeather } from '@/components/weather/WaterWeather';
import { rememberViewed } from '@/hooks/viewedWaters';
import { useWater } from '@/hooks/waters';
import { useWaterText } from '@/locales/waters';
import { queryClient } from '@/services/queryClient';

const tabs = ['overview', 'catches', 'statistics', 'reviews', 'levels', 'weather'] as const;
type Tab = (typeof tabs)[number];

const contents: Record<Tab, (water: WaterWithCredit) => ReactElement> = {
  overview: (water) => <Overview water={water} />,
  catches: ({ id }) => <WaterCatches waterId={id} />,
  statistics: ({ id }) => <CommunityStatistics waterId={id} />,
  reviews: (water) => <Reviews water={water} />,
  levels: (water) => <LevelsSection water={water} />,
  weather: ({ id }) => <WaterWeather waterId={id} />,
};

export default function WaterScreen(): ReactElement {
  const t = useWaterText();
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const tab = tabs.find((name) => name === params.tab) ?? 'overview';
  const query = useWater(params.id);
  const { data: water } = query;
  useEffect(() => water && rememberViewed(water), [water]);
  return (
    <Screen
      scroll={tab !== 'catches' && tab !== 'reviews'}
      onRefresh={() =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ queryKey }) => queryKey.includes(params.id),
        })
      }
      header={
        <>
          <StackHeader title={water?.name ?? t('water')} right={water && <SaveWaterButton water={water} />} />
          {water && (
            <Segments
              gutter
              options={tabs.map((value) => ({ value, label: t(value) }))}
              value={tab}
              onChange={(next) => router.setParams({ tab: next })}
            />
          )}
        </>
      }
    >
      <QueryView query={query}>{contents[tab]}</QueryView>
    </Screen>
  );
}
