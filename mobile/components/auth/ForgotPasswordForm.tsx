import { zodResolver } from '@hookform/resolvers/zod';
import { mdiEmailCheckOutline } from '@mdi/js';
import { requestPasswordReset } from '@petri/contract/accounts';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useResetText } from '@/locales/passwordReset';
import { useSignInText } from '@/locales/signIn';
import { api } from '@/services/api';
import { useTypedEmail } from '@/store/typedEmail';
import { emailInput } from './emailInput';

/** The Sign-in that is already open knows where to go afterwards. */
function backToSignIn(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/sign-in');
}

export function ForgotPasswordForm(): ReactElement {
  const t = useResetText();
  const signInText = useSignInText();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    resolver: zodResolver(requestPasswordReset.body),
    defaultValues: { email: useTypedEmail((typed) => typed.email) },
  });
  const submit = form.handleSubmit((body) =>
    api(requestPasswordReset, { body }).then(
      () => setSentTo(body.email),
      (error: unknown) => showServerErrors(form, error),
    ),
  );
  if (sentTo) {
    return (
      <>
        <Notice accent="green" icon={mdiEmailCheckOutline} message={t('sent', { email: sentTo })} />
        <Button label={signInText('backToSignIn')} onPress={backToSignIn} />
        <Button variant="ghost" label={t('otherAddress')} onPress={() => setSentTo(undefined)} />
      </>
    );
  }
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={signInText('email')}
        {...emailInput}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('sendLink')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
