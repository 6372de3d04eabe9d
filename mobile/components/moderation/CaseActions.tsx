import { lockThread } from '@petri/contract/forum';
import { hideContent, liftBan, restoreContent, type ModerationCase } from '@petri/contract/moderation';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForumText } from '@/locales/forum';
import { useModerationText } from '@/locales/moderation';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { BanForm } from './BanForm';
import { DecisionButton } from './DecisionButton';
import { ReasonForm } from './ReasonForm';

interface Props {
  item: ModerationCase;
  /** Whether it still waits for a decision. */
  isOpen: boolean;
  isBanned: boolean;
}

export function CaseActions({
  item: { targetType, targetId, content },
  isOpen,
  isBanned,
}: Props): ReactElement {
  const t = useModerationText();
  const forumText = useForumText();
  const [asking, setAsking] = useState<'hide' | 'ban'>();
  const { author, threadId, threadLocked } = content ?? {};
  const hidden = content?.status === 'hidden';
  const isProfile = targetType === 'profile';
  const hideLabel = t(isProfile ? 'resetProfile' : hidden ? 'keepHidden' : 'hide');
  const close = (): void => setAsking(undefined);

  function decided(): void {
    close();
    void queryClient.invalidateQueries();
  }

  return (
    <Row wrap>
      <DecisionButton
        style={styles.action}
        label={t(hidden ? 'restore' : isOpen ? 'dismiss' : 'closeCase')}
        send={() => api(restoreContent, { body: { targetType, targetId } })}
      />
      {content && isOpen && (
        <Button
          style={styles.action}
          compact
          variant="danger"
          label={hideLabel}
          onPress={() => setAsking('hide')}
        />
      )}
      {threadId && (
        <DecisionButton
          style={styles.action}
          label={forumText(threadLocked ? 'unlock' : 'lock')}
          send={() => api(lockThread, { params: { id: threadId }, body: { locked: !threadLocked } })}
        />
      )}
      {author &&
        (isBanned ? (
          <DecisionButton
            style={styles.action}
            label={t('liftBan')}
            send={() => api(liftBan, { params: { id: author.id } })}
          />
        ) : (
          <Button
            style={styles.action}
            compact
            variant="danger"
            label={t('ban')}
            onPress={() => setAsking('ban')}
          />
        ))}
      <Sheet open={asking === 'hide'} onClose={close} title={hideLabel}>
        {isProfile && <Text color="muted">{t('resetProfileHint')}</Text>}
        <ReasonForm
          label={t('reasonShown')}
          submitLabel={hideLabel}
          onSubmit={(reason) => api(hideContent, { body: { targetType, targetId, reason } }).then(decided)}
        />
      </Sheet>
      {author && (
        <Sheet open={asking === 'ban'} onClose={close} title={t('banName', { name: author.displayName })}>
          <BanForm anglerId={author.id} onDone={decided} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
