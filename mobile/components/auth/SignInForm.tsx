import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useSignInText } from '@/locales/signIn';
import { useTypedEmail } from '@/store/typedEmail';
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
  function openForgot(): void {
    useTypedEmail.setState({ email: form.getValues('email') });
    router.push('/forgot-password');
  }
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
      <Button variant="ghost" compact label={t('forgot')} onPress={openForgot} style={styles.forgot} />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('signIn')} loading={isPending} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', paddingHorizontal: 0, marginVertical: -space.between },
});
