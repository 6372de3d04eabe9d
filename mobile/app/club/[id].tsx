import { mdiLockOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClubChat } from '@/components/chat/ClubChat';
import { ClubRow } from '@/components/clubs/ClubRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequireAccount } from '@/hooks/account';
import { useClub, useMembership } from '@/hooks/clubs';
import { useClubText } from '@/locales/clubs';
import { useProfile } from '@/store/session';

function ClubFromOutside({ id }: { id: string }): ReactElement {
  const t = useClubText();
  const requireAccount = useRequireAccount();
  const membership = useMembership(id);
  const query = useClub(id);
  const join = (): void => requireAccount(() => membership.mutate('join'));
  return (
    <Screen
      header={<StackHeader title={t('clubs')} />}
      footer={query.data && <Button label={t('join')} loading={membership.isPending} onPress={join} />}
    >
      <QueryView query={query}>
        {(club) => (
          <>
            <ClubRow club={club} />
            <EmptyState icon={mdiLockOutline} title={t('membersOnly')} message={t('membersOnlyHint')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export default function ClubScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile();
  if (!profile || profile.clubId !== id) return <ClubFromOutside id={id} />;
  return (
    <Screen header={<StackHeader title={profile.clubName ?? undefined} />} scroll={false}>
      <ClubChat key={id} groupId={id} />
    </Screen>
  );
}
