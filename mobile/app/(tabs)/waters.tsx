import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MapSegment } from '@/components/map/MapSegment';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TabHeader } from '@/components/ui/TabHeader';
import { SavedSegment } from '@/components/waters/SavedSegment';
import { SearchSegment } from '@/components/waters/SearchSegment';
import { useCommonText } from '@/locales/common';
import { useWaterText } from '@/locales/waters';

const segments = ['map', 'search', 'saved'] as const;
type Segment = (typeof segments)[number];

const show = (segment: Segment): void => router.setParams({ segment });

export default function WatersScreen(): ReactElement {
  const t = useWaterText();
  const common = useCommonText();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = segments.find((name) => name === params.segment) ?? segments[0];
  return (
    <Screen
      scroll={segment === 'search'}
      header={
        <>
          <TabHeader title={common('waters')} />
          <Segments
            gutter
            options={segments.map((value) => ({ value, label: t(value) }))}
            value={segment}
            onChange={show}
          />
        </>
      }
    >
      {segment === 'map' && <MapSegment />}
      {segment === 'search' && <SearchSegment />}
      {segment === 'saved' && (
        <RequireAccount message={t('savedNeedsAccount')}>
          <SavedSegment onFind={() => show('search')} />
        </RequireAccount>
      )}
    </Screen>
  );
}
