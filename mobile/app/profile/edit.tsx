import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/anglers/ProfileForm';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAnglerText } from '@/locales/anglers';
import { useProfile } from '@/store/session';

export default function EditProfileScreen(): ReactElement {
  const t = useAnglerText();
  const profile = useProfile();
  if (profile) return <ProfileForm key={profile.id} profile={profile} />;
  return (
    <Screen header={<StackHeader title={t('edit')} />}>
      <RequireAccount>{null}</RequireAccount>
    </Screen>
  );
}
