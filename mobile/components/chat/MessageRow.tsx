import type { ChatMessage } from '@petri/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/constants/theme';
import { useFormat } from '@/hooks/format';
import { useChatText } from '@/locales/chat';
import { useCommonText } from '@/locales/common';
import { useAccountId } from '@/store/session';
import { Bubble } from './Bubble';

export function MessageRow({ message }: { message: ChatMessage }): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const format = useFormat();
  const accountId = useAccountId();
  const { sender, sentAt } = message;
  const isOwn = message.senderId === accountId;
  const name = sender?.displayName ?? common('deletedUser');

  const bubble = (
    <Bubble
      text={message.text}
      photoKey={message.photoKey}
      isOwn={isOwn}
      mentionsMe={message.mentionIds.some((id) => id === accountId)}
      heading={isOwn ? undefined : name}
    >
      {message.status === 'hidden' && (
        <Text variant="caption" color="amber">
          {t('hidden', { reason: message.hiddenReason ?? '' })}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {format.day(sentAt)}, {format.time(sentAt)}
      </Text>
    </Bubble>
  );
  if (isOwn) return bubble;
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        aria-label={t('profile', { name })}
        disabled={!sender}
        onPress={() => router.push(`/angler/${message.senderId}`)}
        style={styles.avatar}
      >
        <Avatar angler={sender} size={36} />
      </Touchable>
      {bubble}
      <ReportButton targetType="message" targetId={message.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  avatar: { width: sizes.touch, height: sizes.touch, justifyContent: 'center' },
});
