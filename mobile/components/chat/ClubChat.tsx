import { mdiChatOutline, mdiCloudOffOutline } from '@mdi/js';
import type { ChatMessageInput } from '@petri/contract/chat';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useClubChat, type Chat } from '@/hooks/chat';
import { useChatText } from '@/locales/chat';
import { useCommonText } from '@/locales/common';
import { useIsOnline } from '@/services/connectivity';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import type { TimelineHandle } from './timelineProps';

function NoMessages({ chat }: { chat: Chat }): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const online = useIsOnline();
  if (chat.messages) return <EmptyState icon={mdiChatOutline} title={t('empty')} message={t('emptyHint')} />;
  if (online && !chat.isStalled) return <Spinner />;
  return (
    <EmptyState
      icon={mdiCloudOffOutline}
      accent="amber"
      title={common('noConnection')}
      message={t('offlineHint')}
    />
  );
}

export function ClubChat({ groupId }: { groupId: string }): ReactElement {
  const t = useChatText();
  const online = useIsOnline();
  const chat = useClubChat(groupId);
  const list = useRef<TimelineHandle>(null);

  function send(message: ChatMessageInput): void {
    chat.send(message);
    list.current?.scrollToEnd();
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {chat.messages?.length || chat.outgoing.length ? (
          <MessageList ref={list} chat={chat} />
        ) : (
          <NoMessages chat={chat} />
        )}
      </View>
      {online && !chat.isLive && (
        <Text role="status" variant="caption" color="amber" centered style={styles.connecting}>
          {t('connecting')}
        </Text>
      )}
      <Composer groupId={groupId} onSend={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  connecting: { padding: space.xs },
});
