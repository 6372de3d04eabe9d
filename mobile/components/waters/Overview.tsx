import { mdiFish, mdiMapMarkerOutline, mdiStar } from '@mdi/js';
import { termLabel } from '@petri/contract/vocabulary';
import type { WaterWithCredit } from '@petri/contract/waters';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionState } from '@/components/social/SectionState';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { InstrumentStrip } from '@/components/ui/InstrumentStrip';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useWaterSpecies } from '@/hooks/waterPage';
import { useWaterText } from '@/locales/waters';
import { useLanguage } from '@/store/preferences';
import { Pictures } from './Pictures';
import { useRatingText } from './ratingText';
import { waterIcons } from './WaterThumb';

export function Overview({ water }: { water: WaterWithCredit }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const language = useLanguage();
  const query = useWaterSpecies(water.id);
  const species = query.data?.items ?? [];
  const rating = useRatingText(water);
  return (
    <>
      <Row>
        <Icon path={mdiMapMarkerOutline} size={18} />
        <Text color="muted">{water.region}</Text>
      </Row>
      <Pictures waterId={water.id} />
      <InstrumentStrip
        cells={[
          { label: t('type'), value: t(water.type), icon: waterIcons[water.type] },
          {
            label: t('rating'),
            value: rating ?? '–',
            unit: rating ? `(${format.number(water.ratingCount)})` : undefined,
            icon: mdiStar,
          },
          { label: t('speciesCount'), value: species.length || '–', icon: mdiFish },
        ]}
      />
      <Panel label={t('species')}>
        {species.length === 0 ? (
          <SectionState query={query} empty={t('noSpecies')} />
        ) : (
          <Row wrap style={styles.species}>
            {species.map(({ key, count }) => (
              <Chip
                key={key}
                label={`${termLabel('species', key, language)} · ${format.number(count)}`}
                onPress={() => router.push(`/species/${key}`)}
              />
            ))}
          </Row>
        )}
      </Panel>
      {water.credit ? (
        <Text variant="caption" color="muted" centered>
          {t('credit', { credit: water.credit })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ species: { rowGap: 0 } });
