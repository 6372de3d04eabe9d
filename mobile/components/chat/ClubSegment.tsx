import { mdiAccountGroupOutline, mdiChevronRight } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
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
          <Touchable onPress={openClubs} style={styles.club}>
            <Icon path={mdiAccountGroupOutline} size={18} color="primary" />
            <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
              {profile.clubName ?? t('myClub')}
            </Text>
            <Icon path={mdiChevronRight} size={20} />
          </Touchable>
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

const styles = StyleSheet.create({
  club: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  name: { flex: 1 },
});
