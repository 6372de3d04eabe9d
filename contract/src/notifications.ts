import * as z from 'zod';
import { id, idParams, pageOf, pageQuery, ref, text, time } from './fields';
import { author } from './profile';
import { defineRoute } from './route';

export const notificationTypes = ['catch', 'like', 'comment', 'reply', 'mention'] as const;
export type NotificationType = (typeof notificationTypes)[number];
const type = z.enum(notificationTypes);

const notification = z.object({
  id: ref,
  userId: ref,
  type,
  /** The catch; for a reply the thread, for a mention the club. */
  refId: ref,
  actor: author,
  /** The catch's species, the thread's title or the club's name. */
  topic: z.string(),
  read: z.boolean(),
  createdAt: time,
});
export type Notification = z.infer<typeof notification>;

const settings = z.record(type, z.boolean());
export type NotificationSettings = z.infer<typeof settings>;

export const listNotifications = defineRoute({
  method: 'GET',
  path: '/notifications',
  summary: 'My notifications, newest first',
  access: 'user',
  query: pageQuery,
  response: pageOf(notification),
});

export const getNotification = defineRoute({
  method: 'GET',
  path: '/notifications/:id',
  summary: 'One of my notifications, as a push names it',
  access: 'user',
  params: idParams,
  response: notification,
});

export const countUnread = defineRoute({
  method: 'GET',
  path: '/notifications/unread',
  summary: 'How many notifications are unread, up to 100',
  access: 'user',
  response: z.object({ count: z.number() }),
});

export const markRead = defineRoute({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark as read the notifications about one thing or, without refId, all',
  access: 'user',
  allowBanned: true,
  body: z.object({ refId: id.optional() }),
});

export const getNotificationSettings = defineRoute({
  method: 'GET',
  path: '/notifications/settings',
  summary: 'Which types of notification I get',
  access: 'user',
  response: settings,
});

export const setNotificationType = defineRoute({
  method: 'PUT',
  path: '/notifications/settings/:type',
  summary: 'Turn one type of notification on or off',
  access: 'user',
  allowBanned: true,
  params: z.object({ type }),
  body: z.object({ enabled: z.boolean() }),
  response: settings,
});

export const registerPush = defineRoute({
  method: 'PUT',
  path: '/push/registration',
  summary: "Record this session's push token until the session ends",
  access: 'user',
  allowBanned: true,
  body: z.object({ token: text(1, 4096) }),
});
