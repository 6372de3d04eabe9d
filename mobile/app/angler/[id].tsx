import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnglerProfile } from '@/components/anglers/AnglerProfile';
import { BlockButton } from '@/components/moderation/BlockButton';
import { ReportButton } from '@/components/moderation/ReportButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAngler } from '@/hooks/anglers';
import { useAnglerText } from '@/locales/anglers';
import { useAccountId } from '@/store/session';

export default function AnglerScreen(): ReactElement {
  const t = useAnglerText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAngler(id);
  const isOwn = useAccountId() === id;
  const actions = query.data && !isOwn && (
    <>
      <ReportButton targetType="profile" targetId={id} />
      <BlockButton anglerId={id} />
    </>
  );
  return (
    <Screen scroll={false} header={<StackHeader title={t('profile')} right={actions} />}>
      <QueryView query={query}>{(angler) => <AnglerProfile angler={angler} isOwn={isOwn} />}</QueryView>
    </Screen>
  );
}
