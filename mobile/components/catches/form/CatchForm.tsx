import { unitSymbol } from '@petri/contract/units';
import { mdiHistory } from '@mdi/js';
import { useCallback, useReducer, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StackHeader } from '@/components/ui/StackHeader';
import { FieldError, TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useOpenForm, useRecentChoices, useSaving, type OpenForm } from '@/hooks/catchForm';
import { useCatchText } from '@/locales/catches';
import { useFormText } from '@/locales/catchForm';
import type { Basis } from '@/services/drafts/outbox';
import type { Capture } from '@/services/photos/capture';
import type { FieldProps } from './fieldProps';
import { PhotoField } from './PhotoField';
import { SharingFields } from './SharingFields';
import { TermField } from './TermField';
import { TimeField } from './TimeField';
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
  // The first photos that carry a time or a position are the ones whose values are offered.
  const [found, noteCapture] = useReducer(
    (known: Capture, next: Capture): Capture => ({
      takenAt: known.takenAt ?? next.takenAt,
      position: known.position ?? next.position,
    }),
    { takenAt: null, position: null },
  );
  const recent = useRecentChoices();
  const { values, units } = opened.form;
  const { session } = opened;
  const change = useCallback<FieldProps['change']>((changed) => void session.change(changed), [session]);
  const capture = values.photos.length > 0 ? found : undefined;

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
        session={session}
        onCapture={noteCapture}
        error={errors.photos}
        change={change}
      />
      <Panel rows>
        <TermField
          kind="species"
          value={values.species}
          recent={recent.species}
          error={errors.species}
          change={change}
        />
        <WaterField water={values.water} position={values.position} recent={recent.waters} change={change} />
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
      <TimeField
        caughtAt={values.caughtAt}
        offered={capture?.takenAt ?? null}
        error={errors.caughtAt}
        change={change}
      />
      <Panel rows>
        {(['bait', 'method'] as const).map((kind) => (
          <TermField
            key={kind}
            kind={kind}
            value={values[kind]}
            recent={recent[kind]}
            error={errors[kind]}
            change={change}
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
      <SharingFields
        visibility={values.visibility}
        position={values.position}
        spotPublic={values.spotPublic}
        offered={capture?.position ?? null}
        change={change}
      />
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
  fill: { flex: 1 },
});
