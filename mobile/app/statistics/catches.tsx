import { catchSelection, type CatchSelection } from '@petri/contract/statistics';
import { mdiFish } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CatchRow } from '@/components/catches/CatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCountedCatches } from '@/hooks/statistics';
import { useStatisticsText } from '@/locales/statistics';

function Catches({ selection, empty }: { selection: CatchSelection; empty: ReactElement }): ReactElement {
  return (
    <PagedList
      query={useCountedCatches(selection)}
      renderItem={({ item }) => <CatchRow item={item} />}
      empty={empty}
    />
  );
}

export default function CountedCatchesScreen(): ReactElement {
  const t = useStatisticsText();
  const params = useLocalSearchParams<{ title?: string }>();
  const selection = catchSelection.safeParse(params).data;
  const empty = <EmptyState icon={mdiFish} title={t('noMatch')} message={t('noMatchHint')} />;
  return (
    <Screen scroll={false} header={<StackHeader title={params.title ?? t('catches')} />}>
      <RequireAccount>{selection ? <Catches selection={selection} empty={empty} /> : empty}</RequireAccount>
    </Screen>
  );
}
