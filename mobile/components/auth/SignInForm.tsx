import { zodResolver } from '@hookform/resolvers/zod';
import { login } from '@petri/contract/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useSignInText } from '@/locales/signIn';
import { api } from '@/services/api';
import { startSession } from '@/store/session';
import { emailInput } from './emailInput';

export function SignInForm(): ReactElement {
  const t = useSignInText();
  const form = useForm({ resolver: zodResolver(login.body), defaultValues: { email: '', password: '' } });
  const submit = form.handleSubmit((body) =>
    api(login, { body })
      .then(startSession)
      .catch((error: unknown) => showServerErrors(form, error)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t('email')}
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('signIn')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
