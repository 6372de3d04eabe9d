import type { Catch } from '@petri/contract/catches';
import { formatMeasure } from '@petri/contract/units';
import { mdiTrophyOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNotation } from '@/hooks/notation';
import { useBeatenBests } from '@/hooks/statistics';
import { useStatisticsText } from '@/locales/statistics';

/** Tells the owner that a catch is their longest or heaviest of its species. Others see nothing. */
export function NewBestNote({ item }: { item: Catch }): ReactElement | null {
  const t = useStatisticsText();
  const notation = useNotation();
  const beaten = useBeatenBests(item);
  const previous = [
    beaten?.lengthCm && formatMeasure('length', beaten.lengthCm, notation),
    beaten?.weightKg && formatMeasure('weight', beaten.weightKg, notation),
  ]
    .filter(Boolean)
    .join(t('and'));
  return previous ? (
    <Notice accent="amber" icon={mdiTrophyOutline} message={t('newBest', { previous })} />
  ) : null;
}
