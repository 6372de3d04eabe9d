import { zodResolver } from '@hookform/resolvers/zod';
import { editProfile } from '@petri/contract/anglers';
import { ruleMessage } from '@petri/contract/language';
import type { Profile } from '@petri/contract/profile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { AccountNotices } from '@/components/moderation/AccountNotices';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors, useFieldMessage } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { space } from '@/constants/theme';
import { saveProfile } from '@/hooks/anglers';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useAnglerText } from '@/locales/anglers';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import { goBack } from '@/services/navigation';
import { photoProblemText, pickPhoto, uploadPhoto } from '@/services/photos/singlePhoto';
import { confirm, showToast } from '@/store/overlays';
import { HomeTownField } from './HomeTownField';

const changed = { shouldDirty: true };
const chooseTown = ruleMessage({ en: 'Choose a town from the list.', de: 'Wähle einen Ort aus der Liste.' });
const rules = editProfile.body.extend({
  homeName: z.string().nullable(),
  typedTown: z.string().trim().max(0, chooseTown),
});

export function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const t = useAnglerText();
  const common = useCommonText();
  const form = useForm({
    resolver: zodResolver(rules),
    defaultValues: {
      displayName: profile.displayName,
      avatarKey: profile.avatarKey,
      homeName: profile.homeRegion,
      typedTown: '',
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const unsent = useUnsentForm('profile', form);
  const [avatarKey = null, homeName, typedTown] = useWatch({
    control: form.control,
    name: ['avatarKey', 'homeName', 'typedTown'],
  });
  const townError = useFieldMessage(errors.typedTown);
  const photo = useMutation({
    async mutationFn() {
      const picked = await pickPhoto('gallery');
      if (picked) form.setValue('avatarKey', await uploadPhoto(picked), changed);
    },
    meta: { ownErrors: true },
  });
  const save = form.handleSubmit(async ({ displayName, avatarKey, homeTownId }) => {
    try {
      await saveProfile({ displayName, avatarKey, homeTownId });
      unsent.forget();
      showToast(t('saved'));
      goBack();
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  async function leave(): Promise<void> {
    const question = { title: t('discardTitle'), confirmLabel: t('discard'), destructive: true };
    if (isDirty && !(await confirm(question))) return;
    unsent.forget();
    goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('edit')} onBack={() => void leave()} />}
      footer={
        <Button
          label={common('save')}
          loading={isSubmitting}
          disabled={photo.isPending}
          onPress={() => void save()}
        />
      }
    >
      <AccountNotices />
      {unsent.wasRestored && <Notice message={t('unsaved')} />}
      <Row gap="md">
        <Avatar angler={{ displayName: profile.displayName, avatarKey }} size={88} />
        <View style={styles.photoActions}>
          <Button
            compact
            variant="secondary"
            label={t('choosePhoto')}
            loading={photo.isPending}
            onPress={() => photo.mutate()}
          />
          {avatarKey !== null && (
            <Button
              compact
              variant="ghost"
              label={t('removePhoto')}
              onPress={() => form.setValue('avatarKey', null, changed)}
            />
          )}
        </View>
      </Row>
      <Notice
        accent="red"
        message={photo.error && (photoProblemText(photo.error) ?? errorText(photo.error))}
      />
      <Notice accent="red" message={(errors.root ?? errors.avatarKey ?? errors.homeTownId)?.message} />
      <FormField control={form.control} name="displayName" label={t('name')} autoComplete="nickname" />
      <HomeTownField
        chosen={homeName}
        typed={typedTown}
        error={townError}
        onType={(text) => form.setValue('typedTown', text, changed)}
        onChange={(town) => {
          form.setValue('typedTown', '', { ...changed, shouldValidate: true });
          form.setValue('homeName', town?.name ?? null, changed);
          form.setValue('homeTownId', town?.id ?? null, changed);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ photoActions: { flex: 1, gap: space.xs } });
