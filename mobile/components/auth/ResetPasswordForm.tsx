import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword, type SignedIn } from '@petri/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signOut } from '@/hooks/account';
import { useResetText } from '@/locales/passwordReset';
import { api } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { showToast } from '@/store/overlays';
import { currentAccountId, endSession, startSession } from '@/store/session';
import { NewPasswordField } from './NewPasswordField';

/** A link may be opened where someone is signed in. The reset has already ended its own account's session. */
async function switchTo(session: SignedIn): Promise<void> {
  const current = currentAccountId();
  if (current) await (current === session.profile.id ? endSession() : signOut());
  await startSession(session);
}

export function ResetPasswordForm({ token }: { token: string }): ReactElement {
  const t = useResetText();
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    resolver: zodResolver(resetPassword.body.pick({ newPassword: true })),
    defaultValues: { newPassword: '' },
  });
  const submit = form.handleSubmit(async ({ newPassword }) => {
    try {
      await switchTo(await api(resetPassword, { body: { token, newPassword } }));
      router.dismissTo('/feed');
      showToast(t('saved'));
    } catch (error) {
      if (error instanceof ApiError && error.code === 'link_expired') setRefusal(error.message);
      else showServerErrors(form, error);
    }
  });
  if (!token || refusal) {
    return (
      <>
        <Notice accent="red" message={refusal ?? t('incomplete')} />
        <Button label={t('newLink')} onPress={() => router.replace('/forgot-password')} />
      </>
    );
  }
  return (
    <>
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        onSubmitEditing={() => void submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('save')} loading={form.formState.isSubmitting} onPress={submit} />
      <Text variant="small" color="muted" centered>
        {t('signsOut')}
      </Text>
    </>
  );
}
