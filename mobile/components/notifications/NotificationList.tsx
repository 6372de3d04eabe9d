import { mdiBellOutline, mdiCheckAll } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { markAsRead, useNotifications, useUnreadCount } from '@/hooks/notifications';
import { useNotificationText } from '@/locales/notifications';
import { NotificationRow } from './NotificationRow';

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
            variant="secondary"
            icon={mdiCheckAll}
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
