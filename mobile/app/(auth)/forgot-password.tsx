import type { ReactElement } from 'react';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { ForgotPasswordForm } from '@/components/auth/ForgotPasswordForm';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useSignInOptions } from '@/hooks/signInOptions';
import { useResetText } from '@/locales/passwordReset';
import { useSignInText } from '@/locales/signIn';

export default function ForgotPasswordScreen(): ReactElement {
  const t = useResetText();
  const signInText = useSignInText();
  return (
    <AuthFrame title={signInText('forgot')} lead={t('forgotLead')}>
      <QueryView query={useSignInOptions()}>
        {({ resetByMail, supportContact: contact }) =>
          resetByMail ? (
            <ForgotPasswordForm />
          ) : (
            <Notice message={contact ? t('askContact', { contact }) : t('askOperator')} />
          )
        }
      </QueryView>
      <LegalLinks />
    </AuthFrame>
  );
}
