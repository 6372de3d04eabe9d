import { termLabel, termsOf } from '@petri/contract/vocabulary';
import { waterTypes } from '@petri/contract/water';
import { mdiFish } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PinFilter } from '@/hooks/map';
import { useMapText } from '@/locales/map';
import { useLanguage } from '@/store/preferences';

interface Props {
  filter: PinFilter;
  onChange: (filter: PinFilter) => void;
}

export function MapFilters({ filter, onChange }: Props): ReactElement {
  const t = useMapText();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  function choose(species?: string): void {
    onChange({ ...filter, species });
    setChoosing(false);
  }
  return (
    <>
      <ChipRow gutter>
        <Chip
          icon={mdiFish}
          label={filter.species ? termLabel('species', filter.species, language) : t('species')}
          selected={filter.species !== undefined}
          onPress={() => setChoosing(true)}
        />
        {waterTypes.map((type) => (
          <Chip
            key={type}
            label={t(type)}
            selected={filter.type === type}
            onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
          />
        ))}
      </ChipRow>
      <Sheet tall open={choosing} title={t('species')} onClose={() => setChoosing(false)}>
        <Text variant="small" color="muted">
          {t('speciesHint')}
        </Text>
        <ScrollView>
          <Row wrap style={styles.species}>
            <Chip label={t('allSpecies')} selected={!filter.species} onPress={choose} />
            {termsOf('species').map((term) => (
              <Chip
                key={term.key}
                label={term[language]}
                selected={filter.species === term.key}
                onPress={() => choose(term.key)}
              />
            ))}
          </Row>
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ species: { rowGap: 0 } });
