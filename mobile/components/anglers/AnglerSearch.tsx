import { nearbyKm, type FoundAngler } from '@petri/contract/anglers';
import { mdiAccountSearchOutline, mdiCrosshairsGps } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { panelSurface, space } from '@/constants/theme';
import { useAnglerSearch, useRoughPosition } from '@/hooks/anglers';
import { useDebounced } from '@/hooks/debounce';
import { useAnglerText } from '@/locales/anglers';
import { useProfile } from '@/store/session';
import { AnglerLink } from './AnglerLink';
import { FollowButton } from './FollowButton';

function Result({ angler }: { angler: FoundAngler }): ReactElement {
  const t = useAnglerText();
  const km = angler.distanceKm;
  const distance = km !== null && (km === 0 ? t('sameTown') : t('away', { km }));
  const town = angler.homeRegion?.split(',')[0];
  const facts = [town, distance || t('catchCount', { count: angler.catchCount })];
  return (
    <Row style={styles.result}>
      <AnglerLink angler={angler} caption={facts.filter(Boolean).join(' · ')} />
      <FollowButton key={angler.id} angler={angler} compact />
    </Row>
  );
}

export function AnglerSearch(): ReactElement {
  const t = useAnglerText();
  const profile = useProfile();
  const [name, setName] = useState('');
  const [nearby, setNearby] = useState(false);
  const fix = useRoughPosition(nearby);
  const home =
    profile?.homeLat != null && profile.homeLng !== null
      ? { lat: profile.homeLat, lng: profile.homeLng }
      : null;
  const near = nearby && !fix.isPending ? (fix.data ?? home) : null;
  const query = useAnglerSearch(useDebounced(name.trim()), near);
  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('name')} placeholder={t('nameHint')} value={name} onChangeText={setName} />
        <Row>
          <Chip
            icon={mdiCrosshairsGps}
            label={t(fix.isFetching ? 'locating' : 'nearby')}
            selected={nearby}
            onPress={() => setNearby(!nearby)}
          />
        </Row>
        {nearby && fix.data === null && (
          <Notice accent="amber" message={t(home ? 'aroundHome' : 'noPosition')} />
        )}
      </View>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={mdiAccountSearchOutline}
            title={t('nobody')}
            message={near && !name ? t('nobodyNear', { km: nearbyKm }) : t('nobodyNamed')}
          />
        }
        renderItem={({ item }) => <Result angler={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.gutter },
  result: { ...panelSurface, paddingVertical: space.sm, paddingLeft: space.between, paddingRight: space.sm },
});
