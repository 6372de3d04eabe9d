import { berlinClock } from '@petri/contract/berlinTime';
import type { ChatMessage } from '@petri/contract/chat';
import { memo, useMemo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/constants/theme';
import type { Chat } from '@/hooks/chat';
import { useFormat } from '@/hooks/format';
import { useChatText } from '@/locales/chat';
import type { Outgoing } from '@/services/chatLog';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';
import { Timeline } from './Timeline';
import type { TimelineHandle } from './timelineProps';

type Line = ChatMessage | Outgoing;

const keyOf = (line: Line): string => ('input' in line ? line.input.id : line.id);

interface LineProps {
  message: ChatMessage;
  above: ChatMessage | undefined;
  below: ChatMessage | undefined;
}

const dayOf = ({ sentAt }: ChatMessage): string => berlinClock(new Date(sentAt)).day;

function DayHeading({ message }: { message: ChatMessage }): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.day}>
      <Text variant="label" color="muted" centered>
        {format.day(message.sentAt)}
      </Text>
    </View>
  );
}

const DeliveredLine = memo(function DeliveredLine({ message, above, below }: LineProps): ReactElement {
  const continues =
    message.senderId !== null && above?.senderId === message.senderId && dayOf(above) === dayOf(message);
  return (
    <View style={[styles.line, continues && styles.continued]}>
      <MessageRow message={message} continues={continues} />
      {below && dayOf(below) !== dayOf(message) && <DayHeading message={below} />}
    </View>
  );
});

/**
 * The view holds still only if an older page changes the height of nothing that is showing. So a
 * page's first message always names its sender, and a day's heading belongs to the row before it.
 */
export function MessageList({ chat, ref }: { chat: Chat; ref: Ref<TimelineHandle> }): ReactElement {
  const t = useChatText();
  const { messages, outgoing } = chat;
  const lines = useMemo(() => [...(messages ?? []), ...outgoing], [messages, outgoing]);
  const first = messages?.[0];
  const [pageStarts, setPageStarts] = useState<string[]>([]);
  if (first && !pageStarts.includes(first.id)) setPageStarts([...pageStarts, first.id]);
  return (
    <Timeline
      ref={ref}
      data={lines}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        'input' in item ? (
          <View style={styles.line}>
            <OutgoingRow item={item} chat={chat} />
          </View>
        ) : (
          <DeliveredLine
            message={item}
            above={pageStarts.includes(item.id) ? undefined : messages?.[index - 1]}
            below={messages?.[index + 1]}
          />
        )
      }
      onStartReached={chat.loadOlder}
      header={
        chat.hasOlder ? (
          <Button
            compact
            variant="ghost"
            label={t('older')}
            disabled={!chat.isLive}
            onPress={chat.loadOlder}
          />
        ) : (
          first && <DayHeading message={first} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter, paddingTop: space.between },
  continued: { paddingTop: space.xs },
  day: { height: sizes.touch, justifyContent: 'flex-end' },
});
