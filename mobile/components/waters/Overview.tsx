import { mdiCommentTextOutline, mdiFish, mdiMapMarkerOutline, mdiStar, mdiWaves } from '@mdi/js';
import { termLabel } from '@petri/contract/vocabulary';
import type { WaterWithCredit } from '@petri/contract/waters';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useWaterSpecies } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';
import { useLanguage } from '@/store/preferences';
import { Pictures } from './Pictures';

export function Overview({ water }: { water: WaterWithCredit }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const language = useLanguage();
  const species = useWaterSpecies(water.id);
  const rating = water.ratingCount > 0 ? format.number(water.ratingAvg, 1) : '–';
  return (
    <>
      <Row>
        <Icon path={mdiMapMarkerOutline} size={18} />
        <Text color="muted">{water.region}</Text>
      </Row>
      <InstrumentStrip
        cells={[
          { label: t('type'), value: t(water.type), icon: mdiWaves },
          { label: t('rating'), value: rating, icon: mdiStar },
          { label: t('reviews'), value: water.ratingCount, icon: mdiCommentTextOutline },
        ]}
      />
      <Pictures waterId={water.id} />
      <Panel label={t('species')}>
        <QueryView query={species}>
          {({ items }) =>
            items.length === 0 ? (
              <Text color="muted">{t('noSpecies')}</Text>
            ) : (
              <Row wrap>
                {items.map(({ key, count }) => (
                  <Chip
                    key={key}
                    icon={mdiFish}
                    label={`${termLabel('species', key, language)} · ${format.number(count)}`}
                    onPress={() => router.push(`/species/${key}`)}
                  />
                ))}
              </Row>
            )
          }
        </QueryView>
      </Panel>
      {water.credit ? (
        <Text variant="caption" color="muted" centered>
          {t('credit', { credit: water.credit })}
        </Text>
      ) : null}
    </>
  );
}
