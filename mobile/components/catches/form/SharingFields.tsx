import { visibilities } from '@petri/contract/catches';
import type { Position } from '@petri/contract/geo';
import {
  mdiClose,
  mdiCrosshairsGps,
  mdiImageOutline,
  mdiMapMarkerOutline,
  mdiShareVariantOutline,
} from '@mdi/js';
import { memo, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import { currentPosition } from '@/services/location';
import { positionText } from '../positionText';
import type { FieldProps } from './fieldProps';

interface Props extends FieldProps<'visibility' | 'position' | 'spotPublic'> {
  /** Where a gallery photo was taken. It is offered, never taken over unasked. */
  offered: Position | null;
}

/** Who sees the catch, and where it was made. */
export const SharingFields = memo(function SharingFields({
  visibility,
  position,
  spotPublic,
  offered,
  change,
}: Props): ReactElement {
  const t = useFormText();
  const catchText = useCatchText();
  const [search, setSearch] = useState<'idle' | 'running' | 'failed'>('idle');
  const obstacle = visibility === 'private' ? 'privateNeverShares' : !position && 'shareNeedsPosition';

  async function locate(): Promise<void> {
    setSearch('running');
    const fix = await currentPosition();
    if (fix) change({ position: fix });
    setSearch(fix ? 'idle' : 'failed');
  }

  return (
    <>
      <Text variant="label" color="muted" aria-hidden>
        {catchText('visibility')}
      </Text>
      <Segments
        choiceLabel={catchText('visibility')}
        options={visibilities.map((value) => ({ value, label: catchText(value) }))}
        value={visibility}
        onChange={(chosen) => change({ visibility: chosen })}
      />
      <Panel rows>
        {position ? (
          <ListRow
            icon={mdiMapMarkerOutline}
            title={catchText('spot')}
            subtitle={positionText(position)}
            right={
              <IconButton
                icon={mdiClose}
                label={t('removePosition')}
                color="muted"
                onPress={() => change({ position: null, spotPublic: false })}
              />
            }
          />
        ) : (
          <ListRow
            icon={mdiCrosshairsGps}
            title={catchText('spot')}
            subtitle={t(search === 'running' ? 'locating' : 'useMyPosition')}
            onPress={() => void locate()}
          />
        )}
        {offered && offered !== position && (
          <ListRow
            icon={mdiImageOutline}
            title={t('takePosition')}
            subtitle={positionText(offered)}
            onPress={() => change({ position: offered })}
          />
        )}
        <Toggle
          icon={mdiShareVariantOutline}
          label={t('shareSpot')}
          hint={t(obstacle || 'shareSpotHint')}
          value={spotPublic && !obstacle}
          disabled={Boolean(obstacle)}
          onChange={(shared) => change({ spotPublic: shared })}
        />
      </Panel>
      <FieldError message={search === 'failed' && !position ? t('noPosition') : undefined} />
      <Text variant="caption" color="muted">
        {t('statisticsNote')}
      </Text>
    </>
  );
});
