import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { OtherWayIn } from '@/components/auth/OtherWayIn';
import { RegisterForm } from '@/components/auth/RegisterForm';
import { useLeaveOnceSignedIn } from '@/hooks/signIn';
import { useSignInText } from '@/locales/signIn';

export default function RegisterScreen(): ReactElement {
  const t = useSignInText();
  useLeaveOnceSignedIn();
  return (
    <AuthFrame title={t('register')} lead={t('registerLead')}>
      <RegisterForm />
      <OtherWayIn to="sign-in" />
    </AuthFrame>
  );
}
