import type { Notification } from '@petri/contract/notifications';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { reportError } from '@/services/crashReports';
import { announcementOf, type Announcement } from '@/services/push/announcement';
import { push } from '@/services/push/push';
import { clearTray, followTrayTaps, prepareTray, showInTray } from '@/services/push/tray';
import { queryClient } from '@/services/queryClient';
import { randomId } from '@/services/randomId';
import { onFrame } from '@/services/socket/socket';
import { markAsRead, refreshNotifications } from './notifications';

/** The screen that opens must show the news, however fresh its cache is. */
function noteOpened(refId: string): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(refId) });
  markAsRead(refId).catch(reportError);
}

export function openAnnouncement({ path, refId }: Announcement): void {
  noteOpened(refId);
  router.push(path);
}

/** Registers this device and announces its pushes. Mount it once for each account. */
export function usePush(showBanner: (announcement: Announcement) => void): void {
  // As a query, a registration that fails is repeated on reconnect and on return to the app.
  useQuery({
    queryKey: ['notifications', 'registration'],
    async queryFn() {
      await push.register(randomId());
      return null;
    },
    staleTime: Infinity,
    refetchOnMount: 'always',
    meta: { persist: false },
  });

  useEffect(() => {
    async function announce(message: Notification): Promise<void> {
      void refreshNotifications();
      const announcement = announcementOf(message);
      if (!(await showInTray(announcement))) showBanner(announcement);
    }
    return push.onReceive((message) => void announce(message).catch(reportError));
  }, [showBanner]);

  // What came while the socket was down was not pushed.
  useEffect(() => onFrame(({ type }) => void (type === 'ready' && refreshNotifications())), []);

  useEffect(() => {
    prepareTray().catch(reportError);
    const stopFollowing = followTrayTaps(noteOpened, reportError);
    return () => {
      stopFollowing();
      clearTray().catch(reportError);
    };
  }, []);
}
