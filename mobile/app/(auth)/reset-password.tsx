import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';
import { useResetText } from '@/locales/passwordReset';

export default function ResetPasswordScreen(): ReactElement {
  const t = useResetText();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  return (
    <AuthFrame title={t('newPassword')}>
      <ResetPasswordForm key={token} token={token} />
    </AuthFrame>
  );
}
