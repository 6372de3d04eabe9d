import {
  countUnread,
  getNotificationSettings,
  listNotifications,
  markRead,
  setNotificationType,
  type Notification,
  type NotificationSettings,
  type NotificationType,
} from '@petri/contract/notifications';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { useAccountId } from '@/store/session';
import { usePagedQuery, type PagedQuery } from './paging';

const inboxKey = ['notifications', 'inbox'];
const settingsKey = ['notifications', 'settings'];

export async function refreshNotifications(): Promise<void> {
  // A first load that is under way may have been answered before the news, and would not be repeated.
  await queryClient.cancelQueries({ queryKey: inboxKey });
  await queryClient.invalidateQueries({ queryKey: inboxKey });
}

/** Those about one catch, thread or club; without `refId`, all. */
export async function markAsRead(refId?: string): Promise<void> {
  await api(markRead, { body: { refId } });
  await refreshNotifications();
}

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery(
    [...inboxKey, 'list'],
    (cursor, signal) => api(listNotifications, { query: { cursor } }, { signal }),
    { staleTime: 0 },
  );
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...inboxKey, 'unread'],
    queryFn: ({ signal }) => api(countUnread, {}, { signal }),
    enabled: useAccountId() !== null,
    staleTime: 0,
  });
  return data?.count ?? 0;
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: settingsKey,
    queryFn: ({ signal }) => api(getNotificationSettings, {}, { signal }),
  });
}

export function useTypeSwitch(
  type: NotificationType,
): UseMutationResult<NotificationSettings, Error, boolean> {
  return useMutation({
    scope: { id: 'notificationSettings' },
    mutationFn: (enabled: boolean) => api(setNotificationType, { params: { type }, body: { enabled } }),
    onSuccess: (settings) => queryClient.setQueryData(settingsKey, settings),
  });
}
