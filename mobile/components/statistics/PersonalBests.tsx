import type { Figures } from '@petri/contract/statistics';
import { formatMeasure } from '@petri/contract/units';
import { termLabel } from '@petri/contract/vocabulary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useStatisticsText } from '@/locales/statistics';
import { useShortList } from './useShortList';

/** One row for each catch that holds a best. */
export function PersonalBests({ bests }: Pick<Figures, 'bests'>): ReactElement {
  const t = useStatisticsText();
  const format = useFormat();
  const notation = useNotation();
  const rows = bests.flatMap(({ species, longest, heaviest }) => {
    const length = longest && {
      ...longest,
      species,
      title: t('longest'),
      measure: formatMeasure('length', longest.value, notation),
    };
    const weight = heaviest && {
      ...heaviest,
      species,
      title: t('heaviest'),
      measure: formatMeasure('weight', heaviest.value, notation),
    };
    return length && length.id === weight?.id
      ? [{ ...length, title: '', measure: `${length.measure} · ${weight.measure}` }]
      : [length, weight].filter((row) => row !== null);
  });

  const [shown, toggle] = useShortList(rows);

  return (
    <Panel label={t('bests')} rows={rows.length > 0}>
      {rows.length === 0 && (
        <Text variant="small" color="muted">
          {t('noBests')}
        </Text>
      )}
      {shown.map(({ id, species, title, measure, caughtAt }) => (
        <ListRow
          key={id}
          title={termLabel('species', species, notation.language)}
          subtitle={[title, format.date(caughtAt)].filter(Boolean).join(' · ')}
          right={<Tag accent="amber" label={measure} />}
          onPress={() => router.push(`/catch/${id}`)}
        />
      ))}
      {toggle}
    </Panel>
  );
}
