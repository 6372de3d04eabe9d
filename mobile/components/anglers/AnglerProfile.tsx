import type { Angler } from '@petri/contract/anglers';
import { mdiAccountGroupOutline, mdiFish, mdiMapMarkerOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatchRow } from '@/components/catches/CatchRow';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAnglerCatches } from '@/hooks/catches';
import { useAnglerText } from '@/locales/anglers';
import { FollowButton } from './FollowButton';

export function AnglerProfile({ angler, isOwn }: { angler: Angler; isOwn: boolean }): ReactElement {
  const t = useAnglerText();
  const catches = useAnglerCatches(angler.id);
  return (
    <PagedList
      query={catches}
      header={
        <>
          <View style={styles.portrait}>
            <Avatar angler={angler} size={88} />
            <Text role="heading" aria-level={2} variant="title" centered>
              {angler.displayName}
            </Text>
          </View>
          <Panel rows>
            <ListRow icon={mdiFish} title={t('catchCount', { count: angler.catchCount })} />
            {angler.homeRegion !== null && <ListRow icon={mdiMapMarkerOutline} title={angler.homeRegion} />}
            {angler.clubName !== null && <ListRow icon={mdiAccountGroupOutline} title={angler.clubName} />}
          </Panel>
          {isOwn ? (
            <Button variant="secondary" label={t('edit')} onPress={() => router.push('/profile/edit')} />
          ) : (
            <FollowButton angler={angler} />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={mdiFish}
          title={t('noCatches')}
          message={t(isOwn ? 'noOwnCatchesHint' : 'noCatchesHint')}
        />
      }
      renderItem={({ item }) => <CatchRow item={item} />}
    />
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: 'center', gap: space.sm } });
