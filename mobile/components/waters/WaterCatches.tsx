import { mdiFish } from '@mdi/js';
import type { ReactElement } from 'react';
import { CatchRow } from '@/components/catches/CatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useWaterCatches } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';

export function WaterCatches({ waterId }: { waterId: string }): ReactElement {
  const t = useWaterText();
  return (
    <PagedList
      query={useWaterCatches(waterId)}
      // All rows share the water, so the angler is named in its place.
      renderItem={({ item }) => <CatchRow item={{ ...item, waterName: item.owner.displayName }} />}
      empty={<EmptyState icon={mdiFish} title={t('noCatches')} message={t('noCatchesHint')} />}
    />
  );
}
