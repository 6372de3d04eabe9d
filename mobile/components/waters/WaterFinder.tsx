import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { itemsOf } from '@/hooks/paging';
import { useWaterChoices } from '@/hooks/waterChoices';
import { useSavedWaters } from '@/hooks/waters';
import { useSavedWatersText } from '@/locales/savedWaters';
import { SaveWaterButton } from './SaveWaterButton';

/** Finds waters to save. Before anything is typed it lists the saved ones and those nearby. */
export function WaterFinder(): ReactElement {
  const t = useSavedWatersText();
  const [typed, setTyped] = useState('');
  const { waters, searching, knownOnly } = useWaterChoices(typed, null, itemsOf(useSavedWaters().data));
  return (
    <>
      <SearchField label={t('search')} value={typed} onChangeText={setTyped} autoFocus />
      {knownOnly && <Notice accent="amber" message={t('needsConnection')} />}
      {waters.length > 0 && (
        <Panel rows>
          {waters.map((water) => (
            <ListRow
              key={water.id}
              title={water.name}
              subtitle={water.region}
              right={<SaveWaterButton water={water} />}
            />
          ))}
        </Panel>
      )}
      {waters.length === 0 && searching ? (
        <Spinner />
      ) : (
        <Text variant="small" color="muted" centered>
          {t(waters.length === 0 && typed.trim() ? 'noMatch' : 'hint')}
        </Text>
      )}
    </>
  );
}
