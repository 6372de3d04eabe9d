import type { ReactElement } from 'react';
import { FeedbackForm } from '@/components/settings/FeedbackForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAccountText } from '@/locales/account';

export default function FeedbackScreen(): ReactElement {
  const t = useAccountText();
  return (
    <Screen header={<StackHeader title={t('feedback')} />}>
      <RequireAccount>
        <FeedbackForm />
      </RequireAccount>
    </Screen>
  );
}
