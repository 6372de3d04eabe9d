import type { ReactElement } from 'react';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { useAccountId } from '@/store/session';
import { CatchForm } from './CatchForm';

export function NewCatch(): ReactElement {
  const t = useCatchText();
  const title = useCommonText()('addCatch');
  if (useAccountId()) return <CatchForm title={title} basis={null} />;
  return (
    <Screen header={<StackHeader title={title} />}>
      <RequireAccount message={t('signInMessage')}>{null}</RequireAccount>
    </Screen>
  );
}
