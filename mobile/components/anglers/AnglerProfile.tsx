import type { Angler } from '@petri/contract/anglers';
import { mdiAccountGroupOutline, mdiFish, mdiPencilOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatchRow } from '@/components/catches/CatchRow';
import { clubTitle } from '@/components/clubs/clubTitle';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAnglerCatches } from '@/hooks/catches';
import { useAnglerText } from '@/locales/anglers';
import { FollowButton } from './FollowButton';

interface Props {
  angler: Angler;
  isOwn: boolean;
}

function Introduction({ angler, isOwn }: Props): ReactElement {
  const t = useAnglerText();
  return (
    <>
      <Row gap="md">
        <Avatar angler={angler} size={72} />
        <View style={styles.facts}>
          <Text role="heading" aria-level={2} variant="heading">
            {angler.displayName}
          </Text>
          {angler.homeRegion !== null && (
            <Text variant="small" color="muted">
              {angler.homeRegion}
            </Text>
          )}
          <Row>
            <Tag accent="primary" icon={mdiFish} label={t('catchCount', { count: angler.catchCount })} />
          </Row>
        </View>
      </Row>
      {isOwn ? (
        <Button
          variant="secondary"
          icon={mdiPencilOutline}
          label={t('edit')}
          onPress={() => router.push('/profile/edit')}
        />
      ) : (
        <FollowButton angler={angler} />
      )}
      {(isOwn || angler.clubName !== null) && (
        <Panel rows>
          <ListRow
            icon={mdiAccountGroupOutline}
            title={angler.clubName === null ? t('chooseClub') : clubTitle(angler.clubName)}
            onPress={() => router.push(isOwn ? '/clubs' : `/club/${angler.clubId}`)}
          />
        </Panel>
      )}
    </>
  );
}

export function AnglerProfile({ angler, isOwn }: Props): ReactElement {
  const t = useAnglerText();
  return (
    <PagedList
      query={useAnglerCatches(angler.id)}
      header={<Introduction angler={angler} isOwn={isOwn} />}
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

const styles = StyleSheet.create({ facts: { flex: 1, gap: space.xs } });
