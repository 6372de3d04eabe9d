import type { Pin, PinnedWater } from '@petri/contract/map';
import { mdiCrosshairsGps, mdiMapOutline } from '@mdi/js';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radius, space } from '@/constants/theme';
import { useMapFocus, usePins, type PinFilter, type Viewport } from '@/hooks/map';
import { useMapText } from '@/locales/map';
import { MapCanvas } from './MapCanvas';
import { MapFilters } from './MapFilters';
import { MapStatus } from './MapStatus';
import { PinCard } from './PinCard';

const noPins: Pin[] = [];

function WaterMap(): ReactElement {
  const t = useMapText();
  const { focus, setFocus, locate } = useMapFocus();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [filter, setFilter] = useState<PinFilter>({});
  const [selected, setSelected] = useState<PinnedWater[]>([]);
  const pins = usePins(viewport, filter);

  const closeCard = (): void => setSelected([]);
  function openPin({ area, waters }: Pin): void {
    setSelected(waters);
    if (area) setFocus({ ...area });
  }
  function changeFilter(next: PinFilter): void {
    closeCard();
    setFilter(next);
  }

  return (
    <View style={styles.segment}>
      <MapFilters filter={filter} onChange={changeFilter} />
      <View style={styles.map}>
        <MapCanvas
          focus={focus}
          pins={pins.data ?? noPins}
          selectedId={selected[0]?.id}
          onMove={setViewport}
          onPin={openPin}
          onBlank={closeCard}
        />
        <View style={styles.status}>
          <MapStatus
            query={pins}
            onReset={filter.type || filter.species ? () => changeFilter({}) : undefined}
          />
        </View>
        <View style={styles.locate}>
          <IconButton
            icon={mdiCrosshairsGps}
            label={t('locate')}
            variant="panel"
            color="primary"
            onPress={() => void locate()}
          />
        </View>
        <PinCard waters={selected} onClose={closeCard} />
      </View>
    </View>
  );
}

/** Fills a screen that does not scroll. Android's map crashes in a build without a key, so there it says so. */
export function MapSegment(): ReactElement {
  const t = useMapText();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.androidMaps)
    return <EmptyState icon={mdiMapOutline} title={t('unavailable')} message={t('unavailableHint')} />;
  return <WaterMap />;
}

const styles = StyleSheet.create({
  segment: { flex: 1, gap: space.xs },
  map: { flex: 1, overflow: 'hidden' },
  status: {
    position: 'absolute',
    top: space.sm,
    left: space.gutter,
    right: space.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.page,
  },
  locate: { position: 'absolute', right: space.between, bottom: space.lg },
});
