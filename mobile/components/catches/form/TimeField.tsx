import { mdiClockOutline, mdiImageOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import type { FieldProps } from './fieldProps';
import { TimeInput } from './TimeInput';

interface Props extends FieldProps<'caughtAt'> {
  /** When a gallery photo was taken. It is offered, never taken over unasked. */
  offered: string | null;
  error: string | undefined;
}

export const TimeField = memo(function TimeField({ caughtAt, offered, error, change }: Props): ReactElement {
  const t = useFormText();
  const label = useCatchText()('time');
  const format = useFormat();
  return (
    <View>
      <Row style={styles.head}>
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
        {offered !== null && offered !== caughtAt && (
          <Button
            compact
            variant="ghost"
            icon={mdiImageOutline}
            label={t('takeTime', { time: `${format.dayMonth(offered)}, ${format.time(offered)}` })}
            onPress={() => change({ caughtAt: offered })}
            style={styles.offer}
          />
        )}
      </Row>
      <Row style={styles.box}>
        <Icon path={mdiClockOutline} size={20} color="primary" />
        <TimeInput label={label} value={caughtAt} onChange={(chosen) => change({ caughtAt: chosen })} />
      </Row>
      <FieldError message={error} />
    </View>
  );
});

const styles = StyleSheet.create({
  // As high as the offer, whose arrival then moves nothing.
  head: { minHeight: sizes.touch, marginTop: -space.between, justifyContent: 'space-between' },
  offer: { flexShrink: 1, paddingHorizontal: 0 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
});
