import {
  notificationTypes,
  type NotificationSettings,
  type NotificationType,
} from '@petri/contract/notifications';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { mutedNotifications } from './tables';

export async function loadSettings(db: Database, userId: string): Promise<NotificationSettings> {
  const muted = await db.select().from(mutedNotifications).where(eq(mutedNotifications.userId, userId));
  const entries = notificationTypes.map((type) => [type, !muted.some((row) => row.type === type)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

export async function switchType(
  db: Database,
  userId: string,
  type: NotificationType,
  enabled: boolean,
): Promise<void> {
  const row = and(eq(mutedNotifications.userId, userId), eq(mutedNotifications.type, type));
  if (enabled) await db.delete(mutedNotifications).where(row);
  else await db.insert(mutedNotifications).values({ userId, type }).onConflictDoNothing();
}
