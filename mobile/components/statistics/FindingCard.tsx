import { windowHours, type Finding } from '@petri/contract/findings';
import { termLabel } from '@petri/contract/vocabulary';
import { mdiClockOutline, mdiFish, mdiHook, mdiWaves } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStatisticsText } from '@/locales/statistics';
import { useLanguage } from '@/store/preferences';

const icons = { hours: mdiClockOutline, bait: mdiHook, method: mdiFish, water: mdiWaves };

function useWording(finding: Finding): [value: string, sentence: string] {
  const t = useStatisticsText();
  const language = useLanguage();
  const sizes = { count: finding.count, sample: finding.sample };
  if (finding.kind === 'water') return [finding.name, t('findingWater', sizes)];
  if (finding.kind !== 'hours') {
    const sentence = t(finding.kind === 'bait' ? 'findingBait' : 'findingMethod', sizes);
    return [termLabel(finding.kind, finding.key, language), sentence];
  }
  const span = { from: finding.fromHour, to: (finding.fromHour + windowHours) % 24 || 24 };
  const species = termLabel('species', finding.species ?? '', language);
  return [
    t('hourSpan', span),
    t(species ? 'findingSpeciesHours' : 'findingHours', { ...sizes, ...span, species }),
  ];
}

export function FindingCard({ finding }: { finding: Finding }): ReactElement {
  const [value, sentence] = useWording(finding);
  return (
    <Panel>
      <Row gap="md" accessible>
        <Icon path={icons[finding.kind]} size={28} color="primary" />
        <View style={styles.texts}>
          <Text variant="figure">{value}</Text>
          <Text variant="small" color="muted">
            {sentence}
          </Text>
        </View>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
