import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddClubForm } from '@/components/clubs/AddClubForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useClubText } from '@/locales/clubs';

export default function NewClubScreen(): ReactElement {
  const t = useClubText();
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return (
    <Screen header={<StackHeader title={t('add')} />}>
      <RequireAccount message={t('accountHint')}>
        <AddClubForm name={name} />
      </RequireAccount>
    </Screen>
  );
}
