import { mdiChatOutline, mdiLogout } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useMembership } from '@/hooks/clubs';
import { useClubText } from '@/locales/clubs';
import { clubTitle } from './clubTitle';

export function MyClub({ id, name }: { id: string; name: string }): ReactElement {
  const t = useClubText();
  const membership = useMembership(id);
  return (
    <Panel label={t('myClub')} rows>
      <ListRow icon={mdiChatOutline} title={clubTitle(name)} onPress={() => router.push(`/club/${id}`)} />
      <ListRow
        icon={mdiLogout}
        title={t('leave')}
        danger
        right={<></>}
        onPress={() => membership.mutate('leave')}
      />
    </Panel>
  );
}
