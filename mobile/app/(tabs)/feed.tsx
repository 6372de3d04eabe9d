import { mdiAccountSearchOutline } from '@mdi/js';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClubSegment } from '@/components/chat/ClubSegment';
import { ForumSegment } from '@/components/forum/ForumSegment';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { FeedSegment } from '@/components/social/FeedSegment';
import { IconButton } from '@/components/ui/IconButton';
import { RequireAccount } from '@/components/ui/RequireAccount';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAnglerText } from '@/locales/anglers';
import { useCommonText } from '@/locales/common';
import { useSocialText } from '@/locales/social';

const segments = ['catches', 'club', 'forum'] as const;

export default function FeedScreen(): ReactElement {
  const t = useSocialText();
  const common = useCommonText();
  const anglers = useAnglerText();
  const linked = useLocalSearchParams<{ segment?: string }>().segment;
  const segment = segments.find((value) => value === linked) ?? 'catches';
  const actions = (
    <>
      <IconButton
        variant="panel"
        icon={mdiAccountSearchOutline}
        label={anglers('find')}
        onPress={() => router.push('/anglers')}
      />
      <NotificationBell />
    </>
  );
  const header = (
    <>
      <TabHeader title={common('feed')} right={actions} />
      <Segments
        gutter
        options={segments.map((value) => ({ value, label: t(value) }))}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
    </>
  );
  return (
    <Screen scroll={false} header={header}>
      {segment === 'catches' && (
        <RequireAccount message={t('empty')}>
          <FeedSegment />
        </RequireAccount>
      )}
      {segment === 'club' && <ClubSegment />}
      {segment === 'forum' && <ForumSegment />}
    </Screen>
  );
}
