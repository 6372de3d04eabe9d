import { unitSymbol } from '@petri/contract/units';
import { mdiClockOutline, mdiHistory } from '@mdi/js';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { FieldError, TextField } from '@/components/ui/TextField';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useOpenForm, useRecentChoices, useSaving, type OpenForm } from '@/hooks/catchForm';
import { useFormPhotos } from '@/hooks/formPhotos';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import type { Basis } from '@/services/drafts/outbox';
import { CaptureOffer } from './CaptureOffer';
import type { FieldProps } from './fieldProps';
import { PhotoField } from './PhotoField';
import { SharingFields } from './SharingFields';
import { TermField } from './TermField';
import { TimeInput } from './TimeInput';
import { WaterField } from './WaterField';

interface Props {
  title: string;
  /** The catch to edit, or null for a new one. */
  basis: Basis | null;
}

function Fields({ title, basis, opened }: Props & { opened: OpenForm }): ReactElement {
  const t = useFormText();
  const catchText = useCatchText();
  const scroller = useRef<ScrollView>(null);
  const { errors, problem, saving, save } = useSaving(opened, basis, () =>
    scroller.current?.scrollTo({ y: 0 }),
  );
  const picker = useFormPhotos(opened.session);
  const recent = useRecentChoices();
  const { values, units } = opened.form;
  const change: FieldProps['change'] = (changed) => void opened.session.change(changed);

  return (
    <Screen
      scrollRef={scroller}
      header={<StackHeader title={title} />}
      footer={
        <View style={styles.footer}>
          <FieldError message={problem ?? (opened.unkept ? t('diskFull') : undefined)} />
          <Button label={t('saveCatch')} loading={saving} onPress={() => void save()} />
        </View>
      }
    >
      {opened.restored && (
        <Notice
          icon={mdiHistory}
          message={t('restored')}
          action={{ label: t('startOver'), onPress: () => void opened.startOver() }}
        />
      )}
      <PhotoField
        photos={values.photos}
        picker={picker}
        error={errors.photos}
        onChange={(photos) => change({ photos })}
      />
      <Panel rows>
        <TermField
          kind="species"
          value={values.species}
          recent={recent.species}
          error={errors.species}
          onChange={(species) => change({ species: species ?? '' })}
        />
        <WaterField values={values} recent={recent.waters} change={change} />
      </Panel>
      <Row style={styles.measures}>
        {(['length', 'weight'] as const).map((quantity) => (
          <View key={quantity} style={styles.fill}>
            <TextField
              label={catchText(quantity)}
              unit={unitSymbol(quantity, units)}
              inputMode="decimal"
              maxLength={12}
              value={values[quantity]}
              error={errors[quantity]}
              onChangeText={(typed) => change({ [quantity]: typed })}
            />
          </View>
        ))}
      </Row>
      <CaptureOffer capture={picker.capture} values={values} change={change} />
      <View style={styles.time}>
        <Text variant="label" color="muted" aria-hidden>
          {catchText('time')}
        </Text>
        <Row style={styles.timeBox}>
          <Icon path={mdiClockOutline} size={20} color="primary" />
          <TimeInput
            label={catchText('time')}
            value={values.caughtAt}
            onChange={(caughtAt) => change({ caughtAt })}
          />
        </Row>
        <FieldError message={errors.caughtAt} />
      </View>
      <Panel rows>
        {(['bait', 'method'] as const).map((kind) => (
          <TermField
            key={kind}
            kind={kind}
            value={values[kind]}
            recent={recent[kind]}
            error={errors[kind]}
            onChange={(chosen) => change({ [kind]: chosen })}
          />
        ))}
      </Panel>
      <TextField
        label={catchText('notes')}
        multiline
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => change({ notes })}
      />
      <SharingFields values={values} change={change} />
    </Screen>
  );
}

export function CatchForm(props: Props): ReactElement {
  const opened = useOpenForm(props.basis);
  return opened ? (
    <Fields {...props} opened={opened} />
  ) : (
    <Screen header={<StackHeader title={props.title} />}>
      <Spinner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  measures: { alignItems: 'flex-start', gap: space.between },
  time: { gap: space.xs },
  timeBox: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  fill: { flex: 1 },
});
