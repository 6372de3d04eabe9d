import { berlinClock } from '@petri/contract/berlinTime';
import type { YearTotal } from '@petri/contract/statistics';
import { formatMeasure } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiExportVariant, mdiFileTableOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Segments } from '@/components/ui/Segments';
import { Tag } from '@/components/ui/Tag';
import { useNotation } from '@/hooks/notation';
import { useYearExport, useYearTotals } from '@/hooks/statistics';
import { useChartText } from '@/locales/charts';
import { useStatisticsText } from '@/locales/statistics';
import { useWaitingCount } from '@/store/drafts';
import { useShortList } from './useShortList';

function SumRow({ title, totals }: { title: string; totals: YearTotal[] }): ReactElement {
  const t = useStatisticsText();
  const chartText = useChartText();
  const notation = useNotation();
  const sum = (field: 'count' | 'weighed' | 'weightKg'): number =>
    totals.reduce((all, row) => all + row[field], 0);
  const [total, weighed] = [sum('count'), sum('weighed')];
  const weight = [
    weighed > 0 && formatMeasure('weight', sum('weightKg'), notation),
    weighed < total && t('partlyWeighed', { weighed, total }),
  ];
  return (
    <ListRow
      title={title}
      subtitle={weight.filter(Boolean).join(' · ')}
      right={<Tag accent="primary" label={chartText('catches', { count: total })} />}
    />
  );
}

function WaterTotals({ totals }: { totals: YearTotal[] }): ReactElement {
  const t = useStatisticsText();
  const { language } = useNotation();
  const [shown, toggle] = useShortList(totals);
  return (
    <Panel label={totals[0]?.waterName ?? t('withoutWater')} rows>
      {shown.map((row) => (
        <SumRow key={row.species} title={termLabel('species', row.species, language)} totals={[row]} />
      ))}
      {toggle}
    </Panel>
  );
}

/** What a club's yearly form asks for: count and weight by water and species. */
export function YearList(): ReactElement {
  const t = useStatisticsText();
  const [thisYear] = useState(() => berlinClock(new Date()).year);
  const years = useYearTotals(thisYear).data?.years ?? [];
  const [chosen, setChosen] = useState<number>();
  const year = chosen ?? years[0] ?? thisYear;
  const query = useYearTotals(year);
  const exporting = useYearExport();
  const waiting = useWaitingCount();

  return (
    <>
      {years.length > 1 && (
        <Segments
          options={years.map(String).map((value) => ({ value, label: value }))}
          value={String(year)}
          onChange={(value) => setChosen(Number(value))}
        />
      )}
      {waiting > 0 && <Notice accent="amber" message={t('waiting', { count: waiting })} />}
      <QueryView query={query}>
        {({ totals }) =>
          totals.length === 0 ? (
            <EmptyState
              icon={mdiFileTableOutline}
              title={t('emptyYear', { year })}
              message={t('emptyYearHint')}
            />
          ) : (
            <>
              <Panel rows>
                <SumRow title={t('wholeYear', { year })} totals={totals} />
              </Panel>
              <Button
                icon={mdiExportVariant}
                label={t('exportYear', { year })}
                loading={exporting.isPending}
                onPress={() => exporting.mutate(year)}
              />
              <BelowTheFold>
                {[...new Set(totals.map(({ waterId }) => waterId))].map((waterId) => (
                  <WaterTotals key={waterId} totals={totals.filter((row) => row.waterId === waterId)} />
                ))}
              </BelowTheFold>{' '}
            </>
          )
        }
      </QueryView>
    </>
  );
}
