import type { Position } from '@petri/contract/geo';
import { mdiCheck, mdiCloudOffOutline, mdiCrosshairsGps, mdiWaves } from '@mdi/js';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/format';
import { useWaterChoices } from '@/hooks/waterChoices';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import type { NamedWater } from '@/services/drafts/draftFormat';
import { currentPosition } from '@/services/location';
import { ChoiceRow } from './ChoiceRow';
import type { FieldProps } from './fieldProps';

/** A water's position is its centre, and a river's stretch is long. */
const shortcutWithinKm = 15;

interface ListProps {
  chosen: NamedWater | null;
  recent: NamedWater[];
  spot: Position | null;
  onChoose: (water: NamedWater | null) => void;
}

function WaterList({ chosen, recent, spot, onChoose }: ListProps): ReactElement {
  const t = useFormText();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [fix, setFix] = useState<Position | 'searching' | 'none'>();
  const { waters, searching, knownOnly } = useWaterChoices(
    typed,
    typeof fix === 'object' ? fix : spot,
    recent,
  );

  async function findNearest(): Promise<void> {
    setTyped('');
    setFix('searching');
    setFix((await currentPosition()) ?? 'none');
  }

  return (
    <>
      <SearchField label={t('searchWater')} value={typed} onChangeText={setTyped} maxLength={80} />
      <Button
        variant="secondary"
        icon={mdiCrosshairsGps}
        label={t('nearest')}
        loading={fix === 'searching'}
        onPress={() => void findNearest()}
      />
      <FieldError message={fix === 'none' ? t('noPosition') : undefined} />
      {knownOnly && <Notice accent="amber" icon={mdiCloudOffOutline} message={t('knownWatersOnly')} />}
      <ScrollView keyboardShouldPersistTaps="handled">
        {chosen && !typed && <Button variant="ghost" label={t('notStated')} onPress={() => onChoose(null)} />}
        {waters.length > 0 ? (
          <Panel rows>
            {waters.map(({ id, name, region, km }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={[region, km !== undefined && `${format.number(km, km < 10 ? 1 : 0)} km`]
                  .filter(Boolean)
                  .join(' · ')}
                right={id === chosen?.id && <Icon path={mdiCheck} color="primary" />}
                onPress={() => onChoose({ id, name })}
              />
            ))}
          </Panel>
        ) : searching ? (
          <Spinner />
        ) : (
          <Text color="muted" centered>
            {t(typed ? 'noWaterFound' : 'noWaterKnown')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

export const WaterField = memo(function WaterField({
  water,
  position,
  change,
  recent,
}: FieldProps<'water' | 'position'> & { recent: NamedWater[] }): ReactElement {
  const t = useCatchText();
  const [open, setOpen] = useState(false);
  const [here, setHere] = useState<Position | null>(null);
  useEffect(() => void currentPosition({ ask: false }).then(setHere), []);

  const around = useWaterChoices('', position ?? here, recent).waters;
  const close = around.filter(({ km = Infinity }) => km <= shortcutWithinKm).slice(0, 3);
  // The last water stays first, so that no shortcut moves under a thumb when the fix arrives.
  const likely = new Map(
    [...recent.slice(0, 1), ...close, ...recent.slice(1, 4)].map(({ id, name }) => [id, name]),
  );
  return (
    <ChoiceRow
      icon={mdiWaves}
      label={t('water')}
      value={water?.name}
      onOpen={() => setOpen(true)}
      shortcuts={[...likely].map(([id, name]) => {
        const selected = id === water?.id;
        return {
          key: id,
          label: name,
          selected,
          onPress: () => change({ water: selected ? null : { id, name } }),
        };
      })}
    >
      <Sheet tall open={open} onClose={() => setOpen(false)} title={t('water')}>
        <WaterList
          chosen={water}
          recent={recent}
          spot={position ?? here}
          onChoose={(chosen) => {
            change({ water: chosen });
            setOpen(false);
          }}
        />
      </Sheet>
    </ChoiceRow>
  );
});
