import { zodResolver } from '@hookform/resolvers/zod';
import { editProfile } from '@petri/contract/anglers';
import type { Profile } from '@petri/contract/profile';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AccountNotices } from '@/components/moderation/AccountNotices';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { space } from '@/constants/theme';
import { saveProfile } from '@/hooks/anglers';
import { useAnglerText } from '@/locales/anglers';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import { goBack } from '@/services/navigation';
import { photoProblemText, pickPhoto, uploadPhoto } from '@/services/photos/singlePhoto';
import { confirm, showToast } from '@/store/overlays';
import { HomeTownField } from './HomeTownField';

const changed = { shouldDirty: true };

export function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const t = useAnglerText();
  const common = useCommonText();
  const [home, setHome] = useState(profile.homeRegion);
  const form = useForm({
    resolver: zodResolver(editProfile.body),
    defaultValues: { displayName: profile.displayName, avatarKey: profile.avatarKey },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const avatarKey = useWatch({ control: form.control, name: 'avatarKey' }) ?? null;
  const photo = useMutation({
    async mutationFn() {
      const picked = await pickPhoto('gallery');
      if (picked) form.setValue('avatarKey', await uploadPhoto(picked), changed);
    },
    meta: { ownErrors: true },
  });
  const save = form.handleSubmit(async (values) => {
    try {
      await saveProfile(values);
      showToast(t('saved'));
      goBack();
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  async function leave(): Promise<void> {
    if (
      !isDirty ||
      (await confirm({ title: t('discardTitle'), confirmLabel: t('discard'), destructive: true }))
    )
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
        chosen={home}
        onChange={(town) => {
          setHome(town?.name ?? null);
          form.setValue('homeTownId', town?.id ?? null, changed);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ photoActions: { flex: 1, gap: space.xs } });
