import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@petri/contract/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAccountText } from '@/locales/account';
import { useCommonText } from '@/locales/common';
import { api } from '@/services/api';
import { goBack } from '@/services/navigation';
import { showToast } from '@/store/overlays';

export function PasswordForm(): ReactElement {
  const t = useAccountText();
  const common = useCommonText();
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { password: '', newPassword: '' },
  });
  const submit = form.handleSubmit(async (body) => {
    try {
      await api(changePassword, { body });
      showToast(t('passwordChanged'));
      goBack();
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  const secret = { control: form.control, secureTextEntry: true, autoCapitalize: 'none' } as const;
  return (
    <>
      <FormField
        {...secret}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        {...secret}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={common('save')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
