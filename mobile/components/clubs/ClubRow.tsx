import { mdiAccountGroupOutline } from '@mdi/js';
import type { Club } from '@petri/contract/clubs';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useClubText } from '@/locales/clubs';

export function ClubRow({ club, onPress }: { club: Club; onPress?: () => void }): ReactElement {
  const t = useClubText();
  const subtitle = `${club.region} · ${t('members', { count: club.memberCount })}`;
  return (
    <Panel rows>
      <ListRow icon={mdiAccountGroupOutline} title={club.name} subtitle={subtitle} onPress={onPress} />
    </Panel>
  );
}
