import { zodResolver } from '@hookform/resolvers/zod';
import { mdiDownloadOutline } from '@mdi/js';
import { deleteAccount } from '@petri/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/locales/account';
import { useCommonText } from '@/locales/common';
import { api } from '@/services/api';
import { reportError } from '@/services/crashReports';
import { forgetDrafts } from '@/services/drafts/accountDrafts';
import { forgetUnsent } from '@/services/unsent';
import { confirm, showToast } from '@/store/overlays';
import { useProfile, endSession } from '@/store/session';

export function DeleteAccountForm(): ReactElement {
  const t = useAccountText();
  const common = useCommonText();
  const profile = useProfile();
  const form = useForm({
    resolver: zodResolver(deleteAccount.body),
    defaultValues: profile?.hasPassword ? { password: '' } : {},
  });
  const submit = form.handleSubmit(async (body) => {
    const question = { title: t('deleteQuestion'), confirmLabel: common('delete'), destructive: true };
    if (!profile || !(await confirm(question))) return;
    try {
      await api(deleteAccount, { body });
    } catch (error) {
      return showServerErrors(form, error);
    }
    await endSession();
    await Promise.all([forgetDrafts(profile.id), forgetUnsent(profile.id)]).catch(reportError);
    router.dismissTo('/waters');
    showToast(t('deleted'));
  });
  return (
    <>
      <Text>{t('deleteHint')}</Text>
      {profile?.isPro && <Notice accent="amber" message={t('subscriptionHint')} />}
      <Button
        variant="secondary"
        icon={mdiDownloadOutline}
        label={t('ownData')}
        onPress={() => router.push('/settings/data')}
      />
      {profile?.hasPassword && (
        <FormField
          control={form.control}
          name="password"
          label={t('password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
      )}
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button variant="danger" label={t('delete')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
