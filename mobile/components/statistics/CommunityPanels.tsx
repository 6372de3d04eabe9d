import { communityRules, shareKeys, type CommunityFigures } from '@petri/contract/communityStatistics';
import { termLabel } from '@petri/contract/vocabulary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/format';
import { useCommunityFigureText } from '@/locales/communityStatistics';
import { useLanguage } from '@/store/preferences';
import { BarList } from './BarList';
import { BestSpots } from './BestSpots';
import { HourHistogram } from './HourHistogram';

export function CommunityPanels({ figures }: { figures: CommunityFigures }): ReactElement {
  const t = useCommunityFigureText();
  const format = useFormat();
  const language = useLanguage();
  const { total, bestWaters } = figures;
  const restLabels: Record<string, string> = {
    [shareKeys.other]: t('other'),
    [shareKeys.notStated]: t('notStated'),
  };
  // The rest goes last, so that the first bar is something that an angler can try.
  const shareRows = (kind: 'bait' | 'method', shares: CommunityFigures['byBait']) =>
    shares
      .map((share) => ({ ...share, label: restLabels[share.key] ?? termLabel(kind, share.key, language) }))
      .sort((a, b) => Number(a.key in restLabels) - Number(b.key in restLabels) || b.count - a.count);

  return (
    <>
      <View accessible>
        <Text variant="strong">
          {t('basis', { total: format.number(total), years: communityRules.years })}
        </Text>
        <Text variant="small" color="muted">
          {t('anonymous')}
        </Text>
      </View>
      <Panel label={t('hours')}>
        <HourHistogram counts={figures.byHour} />
      </Panel>
      <Panel label={t('baits')}>
        <BarList rows={shareRows('bait', figures.byBait)} total={total} />
      </Panel>
      <Panel label={t('methods')}>
        <BarList rows={shareRows('method', figures.byMethod)} total={total} />
      </Panel>
      {bestWaters.length > 0 && (
        <Panel label={t('waters')}>
          <BarList
            rows={bestWaters.map(({ id, name, count }) => ({ key: id, label: name, count }))}
            onPress={(id) => router.push(`/water/${id}`)}
          />
        </Panel>
      )}
      <BestSpots spots={figures.bestSpots} />
    </>
  );
}
