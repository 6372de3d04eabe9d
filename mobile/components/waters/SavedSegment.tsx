import { mdiBookmarkOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { itemsOf } from '@/hooks/paging';
import { useSavedWaters, useWaterPreviews } from '@/hooks/waters';
import { useKnownPosition } from '@/hooks/waterSearch';
import { useWaterText } from '@/locales/waters';
import { WaterRow } from './WaterRow';

export function SavedSegment({ onFind }: { onFind: () => void }): ReactElement {
  const t = useWaterText();
  const position = useKnownPosition();
  const query = useSavedWaters();
  const previewOf = useWaterPreviews(itemsOf(query.data), { persist: true });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <WaterRow water={item} preview={previewOf(item.id)} from={position} />}
      empty={
        <EmptyState
          icon={mdiBookmarkOutline}
          title={t('noSaved')}
          message={t('noSavedHint')}
          action={{ label: t('find'), onPress: onFind }}
        />
      }
    />
  );
}
