import { termLabel, toTerm } from '@petri/contract/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CommunityStatistics } from '@/components/statistics/CommunityStatistics';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCommunityFigures } from '@/hooks/communityStatistics';
import { useLanguage } from '@/store/preferences';

export default function SpeciesScreen(): ReactElement {
  const species = toTerm('species', useLocalSearchParams<{ key: string }>().key);
  const language = useLanguage();
  const { refetch } = useCommunityFigures(undefined, species);
  return (
    <Screen header={<StackHeader title={termLabel('species', species, language)} />} onRefresh={refetch}>
      <CommunityStatistics species={species} />
    </Screen>
  );
}
