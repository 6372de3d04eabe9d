import type { ReactElement } from 'react';
import { useLinkedCategory } from '@/components/forum/linkedCategory';
import { ThreadForm } from '@/components/forum/ThreadForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useForumText } from '@/locales/forum';

export default function NewThreadScreen(): ReactElement {
  const t = useForumText();
  const category = useLinkedCategory();
  return (
    <Screen header={<StackHeader title={t('newThread')} />}>
      <RequireAccount>
        <ThreadForm category={category} />
      </RequireAccount>
    </Screen>
  );
}
