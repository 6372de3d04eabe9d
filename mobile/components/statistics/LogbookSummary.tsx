import { catchesToUnlock, type Figures } from '@petri/contract/statistics';
import { formatAmount, unitSymbol, type Quantity } from '@petri/contract/units';
import { mdiChartBar } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { useNotation } from '@/hooks/notation';
import { usePersonalStatistics } from '@/hooks/statistics';
import { useStatisticsText } from '@/locales/statistics';
import { useProfile } from '@/store/session';

const openStatistics = (): void => router.setParams({ segment: 'statistics' });

/** Dashes hold the room while the figures load, so that no row moves under a thumb. */
function Records(): ReactElement | null {
  const t = useStatisticsText();
  const notation = useNotation();
  const { data, isError, isPaused } = usePersonalStatistics({});
  const figures: Figures | undefined = data?.unlocked ? data : undefined;
  if (!figures && (isError || isPaused)) return null;
  function record(best: 'longest' | 'heaviest', quantity: Quantity) {
    const value = Math.max(0, ...(figures?.bests ?? []).map((bests) => bests[best]?.value ?? 0));
    const label = t(`${best}Record`);
    return value > 0
      ? { label, value: formatAmount(quantity, value, notation), unit: unitSymbol(quantity, notation.units) }
      : { label, value: '–' };
  }
  return (
    <Touchable onPress={openStatistics}>
      <InstrumentStrip
        cells={[
          { label: t('species'), value: figures?.bySpecies.length ?? '–' },
          record('longest', 'length'),
          record('heaviest', 'weight'),
        ]}
      />
    </Touchable>
  );
}

/** Above the logbook's catches: the way to the unlock, and afterwards the angler's records. */
export function LogbookSummary(): ReactElement | null {
  const t = useStatisticsText();
  const have = useProfile()?.catchCount ?? 0;
  if (have === 0) return null;
  if (have >= catchesToUnlock) return <Records />;
  return (
    <Panel rows>
      <ListRow
        icon={mdiChartBar}
        title={t('progress', { have, needed: catchesToUnlock })}
        subtitle={t('remaining', { count: catchesToUnlock - have })}
        onPress={openStatistics}
      />
    </Panel>
  );
}
