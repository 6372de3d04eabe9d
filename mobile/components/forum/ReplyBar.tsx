import { mdiLockOutline } from '@mdi/js';
import { replyToThread, type ForumThread } from '@petri/contract/forum';
import type { ReactElement } from 'react';
import { TextBar } from '@/components/social/TextBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useForumText } from '@/locales/forum';
import { api } from '@/services/api';
import { openSignIn } from '@/services/navigation';
import { useAccountId } from '@/store/session';

export function ReplyBar({ thread, onSent }: { thread: ForumThread; onSent: () => void }): ReactElement {
  const t = useForumText();
  const signedIn = useAccountId() !== null;
  if (thread.status !== 'open')
    return <Notice accent="amber" icon={mdiLockOutline} message={t('noMoreReplies')} />;
  if (!signedIn) return <Button label={t('signInToReply')} onPress={() => openSignIn()} />;
  return (
    <TextBar
      place={`reply:${thread.id}`}
      label={t('reply')}
      rules={replyToThread.body}
      onSend={(body) => api(replyToThread, { params: { id: thread.id }, body }).then(onSent)}
    />
  );
}
