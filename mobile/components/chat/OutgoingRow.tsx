import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { FieldError } from '@/components/ui/TextField';
import type { Chat } from '@/hooks/chat';
import { useChatText } from '@/locales/chat';
import { useCommonText } from '@/locales/common';
import type { Outgoing } from '@/services/chatLog';
import { Bubble } from './Bubble';

export function OutgoingRow({
  item: { input, refusal },
  chat,
}: {
  item: Outgoing;
  chat: Chat;
}): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  return (
    <Bubble text={input.text} photoKey={input.photoKey} isOwn note={t('waiting')}>
      <FieldError message={refusal} />
      {refusal ? (
        <Row wrap>
          <Button compact label={common('retry')} onPress={() => chat.send(input)} />
          <Button
            compact
            variant="secondary"
            label={common('delete')}
            onPress={() => chat.discard(input.id)}
          />
        </Row>
      ) : null}
    </Bubble>
  );
}
