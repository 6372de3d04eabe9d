import { mdiAccountGroupOutline } from '@mdi/js';
import type { Club } from '@petri/contract/clubs';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useClubText } from '@/locales/clubs';
import { clubTitle } from './clubTitle';

export function ClubRow({ club, onPress }: { club: Club; onPress?: () => void }): ReactElement {
  const t = useClubText();
  const subtitle = `${club.region} · ${t('members', { count: club.memberCount })}`;
  return (
    <Panel rows>
      <ListRow
        icon={mdiAccountGroupOutline}
        title={clubTitle(club.name)}
        subtitle={subtitle}
        onPress={onPress}
      />
    </Panel>
  );
}
