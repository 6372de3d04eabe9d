import { formatAmount, unitSymbol, type Quantity } from '@petri/contract/units';
import { isKnownTerm, termLabel } from '@petri/contract/vocabulary';
import {
  mdiCalendarOutline,
  mdiChartBar,
  mdiEyeOutline,
  mdiHook,
  mdiMapMarkerOutline,
  mdiTargetVariant,
  mdiWaves,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useNotation } from '@/hooks/notation';
import { useCatchText } from '@/locales/catches';
import type { CatchContent } from '@/services/drafts/draftFormat';
import { positionText } from './positionText';

/** Every field of a catch that was filled in. */
export function CatchFacts({ content, isOwn }: { content: CatchContent; isOwn: boolean }): ReactElement {
  const t = useCatchText();
  const format = useFormat();
  const notation = useNotation();
  const { language } = notation;
  const { species, caughtAt, water, bait, method, position, notes } = content;
  const measure = (quantity: Quantity, value: number | null) =>
    value === null
      ? { label: t(quantity), value: '–' }
      : {
          label: t(quantity),
          value: formatAmount(quantity, value, notation),
          unit: unitSymbol(quantity, notation.units),
        };
  return (
    <>
      <InstrumentStrip
        cells={[
          measure('length', content.lengthCm),
          measure('weight', content.weightKg),
          { label: t('time'), value: format.time(caughtAt) },
        ]}
      />
      <Panel rows>
        {water && (
          <ListRow icon={mdiWaves} title={water.name} onPress={() => router.push(`/water/${water.id}`)} />
        )}
        <ListRow icon={mdiCalendarOutline} title={format.date(caughtAt)} subtitle={t('date')} />
        {bait && <ListRow icon={mdiHook} title={termLabel('bait', bait, language)} subtitle={t('bait')} />}
        {method && (
          <ListRow
            icon={mdiTargetVariant}
            title={termLabel('method', method, language)}
            subtitle={t('method')}
          />
        )}
        {position && (
          <ListRow
            icon={mdiMapMarkerOutline}
            title={positionText(position)}
            subtitle={isOwn ? t(content.spotPublic ? 'spotShared' : 'spotPrivate') : t('spot')}
          />
        )}
        {isOwn && <ListRow icon={mdiEyeOutline} title={t('visibility')} value={t(content.visibility)} />}
        {isKnownTerm('species', species) && (
          <ListRow
            icon={mdiChartBar}
            title={t('speciesStatistics', { species: termLabel('species', species, language) })}
            onPress={() => router.push(`/species/${species}`)}
          />
        )}
      </Panel>
      {notes && (
        <Panel label={t('notes')}>
          <Text selectable>{notes}</Text>
        </Panel>
      )}
    </>
  );
}
