import { mdiStar, mdiWaves } from '@mdi/js';
import { kilometresBetween, type Position } from '@petri/contract/geo';
import type { Water } from '@petri/contract/water';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useWaterText } from '@/locales/waters';
import { useAccountId } from '@/store/session';
import { SaveWaterButton } from './SaveWaterButton';

export function WaterRow({ water, from }: { water: Water; from: Position | null }): ReactElement {
  const t = useWaterText();
  const format = useFormat();
  const signedIn = useAccountId() !== null;
  const km = from && kilometresBetween(from, water);
  const facts = [t(water.type), water.region, km !== null && `${format.number(km, km < 10 ? 1 : 0)}\u00A0km`];
  return (
    <Row style={[panelSurface, signedIn && styles.withBookmark]}>
      <View style={styles.link}>
        <ListRow
          icon={mdiWaves}
          title={water.name}
          subtitle={facts.filter(Boolean).join(' · ')}
          right={
            water.ratingCount > 0 && (
              <View>
                <Tag accent="amber" icon={mdiStar} label={format.number(water.ratingAvg, 1)} />
              </View>
            )
          }
          onPress={() => router.push(`/water/${water.id}`)}
        />
      </View>
      {signedIn && <SaveWaterButton water={water} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1 },
  withBookmark: { gap: 0, paddingRight: space.xs },
});
