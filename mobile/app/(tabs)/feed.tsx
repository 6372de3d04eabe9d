import { mdiAccountSearchOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FeedSegment } from '@/components/social/FeedSegment';
import { IconButton } from '@/components/ui/IconButton';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAnglerText } from '@/locales/anglers';
import { useCommonText } from '@/locales/common';
import { useSocialText } from '@/locales/social';

export default function FeedScreen(): ReactElement {
  const t = useSocialText();
  const common = useCommonText();
  const anglers = useAnglerText();
  const actions = (
    <>
      <IconButton
        icon={mdiAccountSearchOutline}
        label={anglers('find')}
        onPress={() => router.push('/anglers')}
      />
    </>
  );
  return (
    <Screen scroll={false} header={<TabHeader title={common('feed')} right={actions} />}>
      <RequireAccount message={t('empty')}>
        <FeedSegment />
      </RequireAccount>
    </Screen>
  );
}
