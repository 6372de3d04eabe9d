import type { Notification, NotificationType } from '@petri/contract/notifications';
import { termLabel } from '@petri/contract/vocabulary';
import { useNotificationText } from '@/locales/notifications';
import { usePreferences } from '@/store/preferences';

export interface Announcement {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  refId: string;
}

const screens: Record<NotificationType, string> = {
  catch: '/catch',
  like: '/catch',
  comment: '/catch',
  reply: '/forum/thread',
  mention: '/club',
};

export function announcementOf({ type, refId, actor, topic }: Notification): Announcement {
  return {
    title: useNotificationText.now(type, { name: actor.displayName }),
    body:
      screens[type] === '/catch' ? termLabel('species', topic, usePreferences.getState().language) : topic,
    path: `${screens[type]}/${refId}`,
    refId,
  };
}
