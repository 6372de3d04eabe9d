import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useSignInText } from '@/locales/signIn';
import { emailInput } from './emailInput';

// The contract and the HTTP client are a fifth of the first download, and not needed to show the form.
const loadSignIn = () => import('@/services/passwordSignIn');

export function SignInForm(): ReactElement {
  const t = useSignInText();
  const form = useForm<{ email: string; password: string }>({
    resolver: async (...values) => (await loadSignIn()).checkCredentials(...values),
    defaultValues: { email: '', password: '' },
  });
  const { mutate: submit, isPending } = useMutation({
    mutationFn: async () => form.handleSubmit((await loadSignIn()).signInWithPassword)(),
    onError: (error) => showServerErrors(form, error),
    meta: { ownErrors: true },
  });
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
        onSubmitEditing={() => submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('signIn')} loading={isPending} onPress={submit} />
    </>
  );
}
