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

interface Props {
  message: ChatMessage;
  /** The message above is by the same sender, who is not named again. */
  continues: boolean;
}

export function MessageRow({ message, continues }: Props): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const format = useFormat();
  const accountId = useAccountId();
  const { sender } = message;
  const isOwn = message.senderId === accountId;
  const name = sender?.displayName ?? common('deletedUser');

  const bubble = (
    <Bubble
      text={message.text}
      photoKey={message.photoKey}
      isOwn={isOwn}
      mentionsMe={message.mentionIds.some((id) => id === accountId)}
      heading={isOwn || continues ? undefined : name}
      note={format.time(message.sentAt)}
    >
      {message.status === 'hidden' && (
        <Text variant="caption" color="amber">
          {t('hidden', { reason: message.hiddenReason ?? '' })}
        </Text>
      )}
    </Bubble>
  );
  if (isOwn) return bubble;
  return (
    <View style={styles.row}>
      {continues ? (
        <View style={styles.sender} />
      ) : (
        <Touchable
          role="link"
          aria-label={t('profile', { name })}
          disabled={!sender}
          onPress={() => router.push(`/angler/${message.senderId}`)}
          style={styles.sender}
        >
          <Avatar angler={sender} size={36} />
        </Touchable>
      )}
      {bubble}
      <View style={styles.report}>
        <ReportButton targetType="message" targetId={message.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  sender: { width: sizes.touch },
  report: { marginLeft: 'auto', marginRight: -space.between, marginBottom: -space.xs },
});
