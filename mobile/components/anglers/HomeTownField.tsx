import type { HomeTown } from '@petri/contract/anglers';
import { mdiClose, mdiMapMarkerOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { SectionState } from '@/components/social/SectionState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { useTowns } from '@/hooks/anglers';
import { useDebounced } from '@/hooks/debounce';
import { useAnglerText } from '@/locales/anglers';

interface Props {
  chosen: string | null;
  typed: string;
  error: string | undefined;
  onType: (text: string) => void;
  onChange: (town: HomeTown | null) => void;
}

function Matches({ typed, onChange }: Pick<Props, 'typed' | 'onChange'>): ReactElement {
  const t = useAnglerText();
  const query = useTowns(useDebounced(typed));
  if (!query.data?.items.length) return <SectionState query={query} empty={t('noTown')} />;
  return (
    <Panel rows>
      {query.data.items.map((town) => (
        <ListRow key={town.id} title={town.name} subtitle={town.state} onPress={() => onChange(town)} />
      ))}
    </Panel>
  );
}

export function HomeTownField({ chosen, typed, error, onType, onChange }: Props): ReactElement {
  const t = useAnglerText();
  if (chosen !== null) {
    const remove = <IconButton icon={mdiClose} label={t('removeTown')} onPress={() => onChange(null)} />;
    return (
      <Panel rows label={t('homeTown')}>
        <ListRow icon={mdiMapMarkerOutline} title={chosen} right={remove} />
      </Panel>
    );
  }
  return (
    <>
      <TextField
        label={t('homeTown')}
        hint={t('homeHint')}
        icon={mdiMapMarkerOutline}
        value={typed}
        error={error}
        onChangeText={onType}
        maxLength={60}
        autoCorrect={false}
      />
      {typed.trim() !== '' && <Matches typed={typed.trim()} onChange={onChange} />}
    </>
  );
}
