import type { Notification } from '@petri/contract/notifications';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, panelSurface, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { openAnnouncement } from '@/hooks/push';
import { useNotificationText } from '@/locales/notifications';
import { announcementOf } from '@/services/push/announcement';

export function NotificationRow({ item }: { item: Notification }): ReactElement {
  const t = useNotificationText();
  const format = useFormat();
  const announcement = announcementOf(item);
  return (
    <Touchable
      onPress={() => openAnnouncement(announcement)}
      style={[styles.row, !item.read && styles.unread]}
    >
      <Avatar angler={item.actor} size={36} />
      <View style={styles.texts}>
        <Text variant={item.read ? 'small' : 'smallStrong'}>{announcement.title}</Text>
        <Row gap="xs">
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.topic}>
            {announcement.body}
          </Text>
          <Text variant="caption" color="muted" style={styles.time}>
            {`· ${format.ago(item.createdAt)}`}
          </Text>
          {!item.read && (
            <Text variant="badge" color="amber" style={styles.mark}>
              {t('unread')}
            </Text>
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panelSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    padding: space.between,
  },
  unread: { backgroundColor: colors.field },
  texts: { flex: 1, gap: 2 },
  topic: { flexShrink: 1 },
  time: { flexShrink: 0 },
  mark: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.xs },
});
