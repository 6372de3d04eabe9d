import { findingsOf } from '@petri/contract/findings';
import type { CatchSelection, Figures, StatisticsFilter } from '@petri/contract/statistics';
import { formatAmount, parseDecimal, unitSymbol } from '@petri/contract/units';
import { termLabel, type VocabularyKind } from '@petri/contract/vocabulary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useChartText } from '@/locales/charts';
import { useStatisticsText } from '@/locales/statistics';
import { useLanguage } from '@/store/preferences';
import { BarList } from './BarList';
import { FindingCard } from './FindingCard';
import { Histogram } from './Histogram';
import { HourHistogram } from './HourHistogram';
import { PersonalBests } from './PersonalBests';

// The months begin with the same letters in both languages.
const monthTicks = [...'JFMAMJJASOND'];

function Totals({
  figures: { total, weighed, weightKg, bySpecies, bestWaters },
}: {
  figures: Figures;
}): ReactElement {
  const t = useStatisticsText();
  const format = useFormat();
  const notation = useNotation();
  const weight = parseDecimal(formatAmount('weight', weightKg, notation)) ?? 0;
  return (
    <>
      <InstrumentStrip
        cells={[
          { label: t('catches'), value: format.number(total), color: 'primary' },
          { label: t('species'), value: bySpecies.length },
          { label: t('waters'), value: bestWaters.length || '–' },
          {
            label: unitSymbol('weight', notation.units),
            value: weighed ? format.number(weight, weight < 100 ? 2 : 0) : '–',
          },
        ]}
      />
      {weighed > 0 && weighed < total && (
        <Text variant="caption" color="muted">
          {t('weighed', { weighed: format.number(weighed), total: format.number(total) })}
        </Text>
      )}
    </>
  );
}

export function PersonalCharts({
  figures,
  filter,
}: {
  figures: Figures;
  filter: StatisticsFilter;
}): ReactElement {
  const t = useStatisticsText();
  const chartText = useChartText();
  const format = useFormat();
  const language = useLanguage();

  function openCatches(bar: CatchSelection, title: string): void {
    const params = Object.entries({ ...filter, ...bar, title }).filter(([, value]) => value !== undefined);
    router.push({ pathname: '/statistics/catches', params: Object.fromEntries(params) });
  }

  function bars(
    field: VocabularyKind | 'waterId',
    counts: Figures['byBait'],
    title: string,
    hint?: string,
  ): ReactElement {
    const labelOf = (key: string): string =>
      field === 'waterId'
        ? (figures.bestWaters.find(({ waterId }) => waterId === key)?.name ?? '')
        : termLabel(field, key, language);
    const unstated = counts.reduce((rest, { count }) => rest - count, figures.total);
    return (
      <Panel label={title}>
        {counts.length > 0 && (
          <BarList
            rows={counts.map((row) => ({ ...row, label: labelOf(row.key) }))}
            total={figures.total}
            onPress={(key) => openCatches({ [field]: key }, labelOf(key))}
          />
        )}
        {unstated > 0 && (
          <Text variant="small" color="muted">
            {counts.length > 0 ? t('notStated', { total: format.number(unstated) }) : hint}
          </Text>
        )}
      </Panel>
    );
  }

  const waters = figures.bestWaters.map(({ waterId, count }) => ({ key: waterId, count }));
  return (
    <>
      <Totals figures={figures} />
      {findingsOf(figures).map((finding, index) => (
        <FindingCard key={index} finding={finding} />
      ))}
      {bars('species', figures.bySpecies, t('bySpecies'))}
      <BelowTheFold>
        <Panel label={t('byHour')}>
          <HourHistogram
            counts={figures.byHour}
            onPress={(hour) => openCatches({ hour }, chartText('hours', { from: hour, to: hour + 1 }))}
          />
        </Panel>
        {bars('bait', figures.byBait, t('byBait'), t('noBait'))}
        {bars('method', figures.byMethod, t('byMethod'), t('noMethod'))}
        {bars('waterId', waters, t('bestWaters'), t('noWater'))}
        <Panel label={t('byMonth')}>
          <Histogram
            title={t('byMonth')}
            counts={figures.byMonth}
            nameOf={(index) => format.month(index + 1)}
            ticks={monthTicks}
            onPress={(index) => openCatches({ month: index + 1 }, format.month(index + 1))}
          />
        </Panel>
        <PersonalBests bests={figures.bests} />
      </BelowTheFold>
    </>
  );
}
