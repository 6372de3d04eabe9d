import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CatchForm } from '@/components/catches/form/CatchForm';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCatchEntry } from '@/hooks/catches';
import { useFormText } from '@/locales/catchForm';
import { useAccountId } from '@/store/session';

export default function EditCatchScreen(): ReactElement {
  const t = useFormText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const signedIn = useAccountId() !== null;
  const query = useCatchEntry(id);
  // When another tab publishes the draft, the catch is briefly unknown here, and the form must stay.
  const [first, setFirst] = useState(query.data);
  if (!first && query.data) setFirst(query.data);
  const entry = query.data ?? first;

  if (signedIn && entry) {
    return entry.isOwn ? (
      <CatchForm title={t('editTitle')} basis={entry.basis} />
    ) : (
      <Redirect href={`/catch/${id}`} />
    );
  }
  return (
    <Screen header={<StackHeader title={t('editTitle')} />}>
      <RequireAccount>
        <QueryPlaceholder query={query} />
      </RequireAccount>
    </Screen>
  );
}
