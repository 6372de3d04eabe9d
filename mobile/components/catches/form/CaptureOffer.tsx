import { mdiClockOutline, mdiMapMarkerOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { useFormat } from '@/hooks/format';
import { useFormText } from '@/locales/catchForm';
import type { Capture } from '@/services/photos/capture';
import { positionText } from '../positionText';
import type { FieldProps } from './fieldProps';

/** A photo's own time and position are offered, never taken over unasked. */
export function CaptureOffer({
  capture,
  values,
  change,
}: FieldProps & { capture: Capture }): ReactElement | null {
  const t = useFormText();
  const format = useFormat();
  const time = capture.takenAt !== values.caughtAt && capture.takenAt;
  const position = capture.position !== values.position && capture.position;
  if (values.photos.length === 0 || (!time && !position)) return null;
  const plus = <Icon path={mdiPlus} color="primary" />;
  return (
    <Panel rows label={t('fromPhoto')}>
      {time && (
        <ListRow
          icon={mdiClockOutline}
          title={t('takeTime')}
          subtitle={format.dateTime(time)}
          right={plus}
          onPress={() => change({ caughtAt: time })}
        />
      )}
      {position && (
        <ListRow
          icon={mdiMapMarkerOutline}
          title={t('takePosition')}
          subtitle={positionText(position)}
          right={plus}
          onPress={() => change({ position })}
        />
      )}
    </Panel>
  );
}
