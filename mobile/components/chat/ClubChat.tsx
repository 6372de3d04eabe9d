import { mdiChatOutline, mdiWifiOff } from '@mdi/js';
import type { ChatMessage, ChatMessageInput } from '@petri/contract/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useClubChat } from '@/hooks/chat';
import { useChatText } from '@/locales/chat';
import { useCommonText } from '@/locales/common';
import type { Outgoing } from '@/services/chatLog';
import { useIsOnline } from '@/services/connectivity';
import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

type Line = ChatMessage | Outgoing;

const fromBottom = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

function NoMessages({ isLoaded }: { isLoaded: boolean }): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const online = useIsOnline();
  if (isLoaded) return <EmptyState icon={mdiChatOutline} title={t('empty')} message={t('emptyHint')} />;
  if (online) return <Spinner />;
  return <EmptyState icon={mdiWifiOff} title={common('noConnection')} message={common('noConnectionHint')} />;
}

export function ClubChat({ groupId }: { groupId: string }): ReactElement {
  const t = useChatText();
  const online = useIsOnline();
  const chat = useClubChat(groupId);
  const list = useRef<FlashListRef<Line>>(null);
  const lines: Line[] = [...(chat.messages ?? []), ...chat.outgoing];

  function send(message: ChatMessageInput): void {
    chat.send(message);
    list.current?.scrollToEnd();
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {lines.length === 0 ? (
          <NoMessages isLoaded={chat.messages !== null} />
        ) : (
          <FlashList
            ref={list}
            data={lines}
            keyExtractor={(line) => ('input' in line ? line.input.id : line.id)}
            renderItem={({ item }) => (
              <View style={styles.line}>
                {'input' in item ? <OutgoingRow item={item} chat={chat} /> : <MessageRow message={item} />}
              </View>
            )}
            maintainVisibleContentPosition={fromBottom}
            keyboardShouldPersistTaps="handled"
            onStartReached={chat.loadOlder}
            ListHeaderComponent={
              chat.hasOlder ? (
                <View style={styles.line}>
                  <Button
                    compact
                    variant="secondary"
                    label={t('older')}
                    disabled={!chat.isLive}
                    onPress={chat.loadOlder}
                  />
                </View>
              ) : null
            }
          />
        )}
      </View>
      {online && !chat.isLive && (
        <Text role="status" variant="caption" color="amber" centered>
          {t('connecting')}
        </Text>
      )}
      <Composer groupId={groupId} onSend={send} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
