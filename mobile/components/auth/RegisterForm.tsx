import { zodResolver } from '@hookform/resolvers/zod';
import { register } from '@petri/contract/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useSignInText } from '@/locales/signIn';
import { api } from '@/services/api';
import { startSession } from '@/store/session';
import { emailInput } from './emailInput';
import { NewPasswordField } from './NewPasswordField';

export function RegisterForm(): ReactElement {
  const t = useSignInText();
  const form = useForm({
    resolver: zodResolver(register.body),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submit = form.handleSubmit((body) =>
    api(register, { body })
      .then(startSession)
      .catch((error: unknown) => showServerErrors(form, error)),
  );
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('email')}
        {...emailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={() => void submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('register')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
