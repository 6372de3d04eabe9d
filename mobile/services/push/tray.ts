import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { useNotificationText } from '@/locales/notifications';
import type { Announcement } from './announcement';

const channelId = 'community';

export async function prepareTray(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android asks for the permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: useNotificationText.now('title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Shows a system notification, and tells whether it was allowed to. */
export async function showInTray({ title, body, path, refId }: Announcement): Promise<boolean> {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { url: Linking.createURL(path), refId } },
    trigger: { channelId },
  });
  return true;
}

/** Follows the link of a tapped notification, also of the one that started the app. */
export function followTrayTaps(
  onTap: (refId: string) => void,
  onError: (error: unknown) => void,
): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const { url, refId } = response?.notification.request.content.data ?? {};
    if (typeof url !== 'string' || typeof refId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap(refId);
    Linking.openURL(url).catch(onError);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

export function clearTray(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
