import { mdiAccountGroupOutline, mdiPlus } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ClubRow } from '@/components/clubs/ClubRow';
import { MyClub } from '@/components/clubs/MyClub';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { useClubSearch } from '@/hooks/clubs';
import { useDebounced } from '@/hooks/debounce';
import { useClubText } from '@/locales/clubs';
import { useProfile } from '@/store/session';

export default function ClubsScreen(): ReactElement {
  const t = useClubText();
  const profile = useProfile();
  const [typed, setTyped] = useState('');
  const query = useClubSearch(useDebounced(typed.trim()));
  const add = (): void => router.push({ pathname: '/club/new', params: { name: typed.trim() } });
  return (
    <Screen
      header={<StackHeader title={t('clubs')} />}
      footer={<Button variant="secondary" icon={mdiPlus} label={t('add')} onPress={add} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={
          <>
            {profile?.clubId ? <MyClub id={profile.clubId} name={profile.clubName ?? t('myClub')} /> : null}
            <SearchField label={t('search')} maxLength={120} value={typed} onChangeText={setTyped} />
          </>
        }
        renderItem={({ item }) => <ClubRow club={item} onPress={() => router.push(`/club/${item.id}`)} />}
        empty={
          <EmptyState icon={mdiAccountGroupOutline} title={t('noneFound')} message={t('noneFoundHint')} />
        }
      />
    </Screen>
  );
}
