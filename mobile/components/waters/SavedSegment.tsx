import { mdiBookmarkOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useSavedWaters } from '@/hooks/waters';
import { useKnownPosition } from '@/hooks/waterSearch';
import { useWaterText } from '@/locales/waters';
import { WaterRow } from './WaterRow';

export function SavedSegment({ onFind }: { onFind: () => void }): ReactElement {
  const t = useWaterText();
  const position = useKnownPosition();
  return (
    <PagedList
      query={useSavedWaters()}
      renderItem={({ item }) => <WaterRow water={item} from={position} />}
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
