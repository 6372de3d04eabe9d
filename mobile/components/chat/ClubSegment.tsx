import { mdiAccountGroupOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { useClubText } from '@/locales/clubs';
import { useProfile } from '@/store/session';
import { ClubChat } from './ClubChat';

const openClubs = (): void => router.push('/clubs');

/** The chat of the angler's club, or the way to choose one. It fills its parent and scrolls by itself. */
export function ClubSegment(): ReactElement {
  const t = useClubText();
  const profile = useProfile();
  return (
    <RequireAccount message={t('accountHint')}>
      {profile?.clubId ? (
        <>
          <ListRow
            icon={mdiAccountGroupOutline}
            title={profile.clubName ?? t('myClub')}
            onPress={openClubs}
          />
          <ClubChat key={profile.clubId} groupId={profile.clubId} />
        </>
      ) : (
        <EmptyState
          icon={mdiAccountGroupOutline}
          title={t('noClub')}
          message={t('noClubHint')}
          action={{ label: t('find'), onPress: openClubs }}
        />
      )}
    </RequireAccount>
  );
}
