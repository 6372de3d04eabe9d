import { mdiMapMarkerRadiusOutline } from '@mdi/js';
import { communityRules, type CommunityFigures } from '@petri/contract/communityStatistics';
import type { Position } from '@petri/contract/geo';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { positionText } from '@/components/catches/positionText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useChartText } from '@/locales/charts';
import { useCommunityFigureText } from '@/locales/communityStatistics';
import { showToast } from '@/store/overlays';

const hasMapApp = Platform.OS !== 'web';

function openInMapApp({ lat, lng }: Position, name: string): void {
  const [at, label] = [`${lat},${lng}`, encodeURIComponent(name)];
  const link = Platform.OS === 'ios' ? `maps://?ll=${at}&q=${label}` : `geo:${at}?q=${at}(${label})`;
  Linking.openURL(link).catch(() => showToast(useCommunityFigureText.now('noMapApp'), 'error'));
}

export function BestSpots({ spots }: { spots: CommunityFigures['bestSpots'] }): ReactElement {
  const t = useCommunityFigureText();
  const chartText = useChartText();
  const hint = t(hasMapApp ? 'spotsHint' : 'spotsHintWeb');
  return (
    <Panel label={t('spots')} rows>
      {spots.map((spot, index) => {
        const name = t('spot', { place: index + 1 });
        return (
          <ListRow
            key={positionText(spot)}
            icon={mdiMapMarkerRadiusOutline}
            title={`${name} · ${chartText('catches', { count: spot.count })}`}
            subtitle={positionText(spot)}
            onPress={hasMapApp ? () => openInMapApp(spot, name) : undefined}
          />
        );
      })}
      <Text variant="small" color="muted" style={styles.hint}>
        {spots.length > 0 ? hint : t('noSpots', { least: communityRules.leastInCell })}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ hint: { padding: space.md } });
