import { dayMs } from '@petri/contract/berlinTime';
import {
  countUnread,
  getNotification,
  getNotificationSettings,
  listNotifications,
  markRead,
  registerPush,
  setNotificationType,
} from '@petri/contract/notifications';
import { and, eq } from 'drizzle-orm';
import { onJob, recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { notifyJob } from './causes';
import { notify } from './notifying';
import { pruneNotifications } from './pruning';
import { recordRegistration } from './push';
import { loadNotification, notificationsOf, unreadCount, unreadOf } from './reading';
import { loadSettings, switchType } from './settings';
import { notifications } from './tables';

export const notificationsSubject: Subject = {
  routes(router, context) {
    const { db } = context;
    router.handle(listNotifications, ({ query, viewer }) => notificationsOf(db, viewer.id, query));
    router.handle(getNotification, ({ params, viewer }) => loadNotification(db, viewer.id, params.id));
    router.handle(countUnread, async ({ viewer }) => ({ count: await unreadCount(db, viewer.id) }));
    router.handle(markRead, async ({ body, viewer }) => {
      const about = body.refId ? eq(notifications.refId, body.refId) : undefined;
      await db
        .update(notifications)
        .set({ read: true })
        .where(and(unreadOf(viewer.id), about));
    });
    router.handle(getNotificationSettings, ({ viewer }) => loadSettings(db, viewer.id));
    router.handle(setNotificationType, async ({ params, body, viewer }) => {
      await switchType(db, viewer.id, params.type, body.enabled);
      return loadSettings(db, viewer.id);
    });
    router.handle(registerPush, ({ body, viewer }) =>
      recordRegistration(context, viewer.sessionId, body.token),
    );
  },
  jobs: [
    onJob(notifyJob, notify),
    recurringJob('notifications.prune', dayMs, (context) => pruneNotifications(context)),
  ],
};
