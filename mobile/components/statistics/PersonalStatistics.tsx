import type { Figures, StatisticsFilter } from '@petri/contract/statistics';
import { mdiFileTableOutline, mdiFilterOffOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { usePersonalStatistics } from '@/hooks/statistics';
import { useStatisticsText } from '@/locales/statistics';
import { FilterChips } from './FilterChips';
import { PersonalCharts } from './PersonalCharts';
import { UnlockGreeting } from './UnlockGreeting';
import { UnlockProgress } from './UnlockProgress';

function Filtered({ unfiltered }: { unfiltered: Figures }): ReactElement {
  const t = useStatisticsText();
  const [filter, setFilter] = useState<StatisticsFilter>({});
  const query = usePersonalStatistics(filter);
  return (
    <>
      <FilterChips unfiltered={unfiltered} filter={filter} onChange={setFilter} />
      <QueryView query={{ ...query, data: query.data?.unlocked ? query.data : undefined }}>
        {(figures) =>
          figures.total > 0 ? (
            <PersonalCharts figures={figures} filter={filter} />
          ) : (
            <EmptyState
              icon={mdiFilterOffOutline}
              title={t('noMatch')}
              message={t('noMatchHint')}
              action={{ label: t('resetFilters'), onPress: () => setFilter({}) }}
            />
          )
        }
      </QueryView>
    </>
  );
}

/** The way to the third catch, or what it opened. Its parent scrolls. */
export function PersonalStatistics({ accountId }: { accountId: string }): ReactElement {
  const t = useStatisticsText();
  return (
    <>
      <QueryView query={usePersonalStatistics({})}>
        {(answer) =>
          answer.unlocked ? (
            <>
              <UnlockGreeting accountId={accountId} />
              <Filtered unfiltered={answer} />
            </>
          ) : (
            <UnlockProgress accountId={accountId} catchCount={answer.catchCount} />
          )
        }
      </QueryView>
      <Panel rows>
        <ListRow
          icon={mdiFileTableOutline}
          title={t('yearList')}
          subtitle={t('yearListHint')}
          onPress={() => router.push('/statistics/year')}
        />
      </Panel>
    </>
  );
}
