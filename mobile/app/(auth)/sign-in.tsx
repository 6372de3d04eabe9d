import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { OtherWayIn } from '@/components/auth/OtherWayIn';
import { SignInForm } from '@/components/auth/SignInForm';
import { useLeaveOnceSignedIn } from '@/hooks/signIn';
import { useSignInText } from '@/locales/signIn';

export default function SignInScreen(): ReactElement {
  const t = useSignInText();
  useLeaveOnceSignedIn();
  return (
    <AuthFrame title={t('signIn')} lead={t('signInLead')}>
      <SignInForm />
      <OtherWayIn to="register" />
    </AuthFrame>
  );
}
