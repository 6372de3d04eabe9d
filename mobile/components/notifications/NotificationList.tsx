import { mdiBellOutline } from '@mdi/js';
import type { Notification } from '@petri/contract/notifications';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/format';
import { markAsRead, useNotifications, useUnreadCount } from '@/hooks/notifications';
import { openAnnouncement } from '@/hooks/push';
import { useNotificationText } from '@/locales/notifications';
import { announcementOf } from '@/services/push/announcement';

function NotificationRow({ item }: { item: Notification }): ReactElement {
  const t = useNotificationText();
  const format = useFormat();
  const announcement = announcementOf(item);
  return (
    <Panel rows>
      <ListRow
        left={<Avatar angler={item.actor} size={36} />}
        title={announcement.title}
        subtitle={`${announcement.body} · ${format.ago(item.createdAt)}`}
        right={item.read ? undefined : <Tag label={t('unread')} accent="amber" />}
        onPress={() => openAnnouncement(announcement)}
      />
    </Panel>
  );
}

export function NotificationList(): ReactElement {
  const t = useNotificationText();
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const readAll = useMutation({ mutationFn: () => markAsRead() });
  return (
    <PagedList
      query={notifications}
      header={
        unread > 0 && (
          <Button
            variant="ghost"
            compact
            label={t('readAll')}
            loading={readAll.isPending}
            onPress={() => readAll.mutate()}
          />
        )
      }
      renderItem={({ item }) => <NotificationRow item={item} />}
      empty={
        <EmptyState
          icon={mdiBellOutline}
          title={t('empty')}
          message={t('emptyHint')}
          action={{ label: t('findAnglers'), onPress: () => router.push('/anglers') }}
        />
      }
    />
  );
}
