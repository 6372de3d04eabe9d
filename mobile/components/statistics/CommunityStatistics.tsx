import { mdiChartBar } from '@mdi/js';
import { communityRules } from '@petri/contract/communityStatistics';
import { termLabel } from '@petri/contract/vocabulary';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { space } from '@/constants/theme';
import { useCommunityFigures } from '@/hooks/communityStatistics';
import { useCommonText } from '@/locales/common';
import { useCommunityFigureText } from '@/locales/communityStatistics';
import { useLanguage } from '@/store/preferences';
import { CommunityPanels } from './CommunityPanels';

interface Props {
  waterId?: string;
  species?: string;
}

/** Everybody's catches at a water, of a species, or both. A whole water offers its species as filters. */
export function CommunityStatistics({ waterId, species }: Props): ReactElement {
  const t = useCommunityFigureText();
  const common = useCommonText();
  const language = useLanguage();
  const [chosen, setChosen] = useState<string>();
  const { data: whole } = useCommunityFigures(waterId, species);
  const offered = whole?.enoughData ? whole.bySpecies : [];
  const filter = offered.find(({ key }) => key === chosen)?.key;
  const query = useCommunityFigures(waterId, filter ?? species);

  return (
    <View style={styles.panels}>
      {offered.length > 0 && (
        <ChipRow>
          <Chip label={t('allSpecies')} selected={!filter} onPress={() => setChosen(undefined)} />
          {offered.map(({ key }) => (
            <Chip
              key={key}
              label={termLabel('species', key, language)}
              selected={key === filter}
              onPress={() => setChosen(key)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView query={query}>
        {(answer) =>
          answer.enoughData ? (
            <CommunityPanels figures={answer} />
          ) : (
            <EmptyState
              icon={mdiChartBar}
              title={t('tooFew')}
              message={t('tooFewHint', { least: communityRules.leastCatches, years: communityRules.years })}
              action={{ label: common('addCatch'), onPress: () => router.push('/catch/new') }}
            />
          )
        }
      </QueryView>
      {filter && (
        <Button
          variant="ghost"
          label={t('everywhere', { species: termLabel('species', filter, language) })}
          onPress={() => router.push(`/species/${filter}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panels: { flexGrow: 1, gap: space.between } });
