import { mdiFlaskOutline, mdiWaves } from '@mdi/js';
import type { WaterLevels } from '@petri/contract/levels';
import type { Water } from '@petri/contract/water';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProPrompt } from '@/components/pro/ProPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { space } from '@/constants/theme';
import { useWaterLevels } from '@/hooks/levels';
import { useIsPro } from '@/hooks/pro';
import { useLevelText } from '@/locales/levels';
import { LevelChart } from './LevelChart';
import { MonthlyMeans } from './MonthlyMeans';
import { NewestLevel } from './NewestLevel';

/** The Levels tab. Nobody is offered Pro for a water that has no gauge. */
export function LevelsSection({ water }: { water: Pick<Water, 'id' | 'gaugeId'> }): ReactElement {
  const t = useLevelText();
  const isPro = useIsPro();
  if (!water.gaugeId)
    return <EmptyState icon={mdiWaves} accent="muted" title={t('none')} message={t('noGauge')} />;
  return isPro ? <GaugeLevels waterId={water.id} gauge={water.gaugeId} /> : <ProPrompt feature="levels" />;
}

function GaugeLevels({ waterId, gauge }: { waterId: string; gauge: string }): ReactElement {
  const query = useWaterLevels(waterId);
  return <QueryView query={query}>{(levels) => <LevelPanels levels={levels} gauge={gauge} />}</QueryView>;
}

function LevelPanels({ levels, gauge }: { levels: WaterLevels; gauge: string }): ReactElement {
  const t = useLevelText();
  const now = Date.now();
  if (!levels.current) {
    return (
      <EmptyState
        icon={mdiWaves}
        accent="muted"
        title={t('noReadings')}
        message={t('noReadingsHint', { gauge })}
      />
    );
  }
  return (
    <View style={styles.panels}>
      {levels.sample && <Notice accent="amber" icon={mdiFlaskOutline} message={t('sample')} />}
      <NewestLevel reading={levels.current} means={levels.monthlyMeans} now={now} />
      <LevelChart levels={levels} now={now} />
      <MonthlyMeans now={now} means={levels.monthlyMeans} />
    </View>
  );
}

const styles = StyleSheet.create({ panels: { gap: space.between } });
