import { zodResolver } from '@hookform/resolvers/zod';
import { replyToThread, type ForumThread } from '@petri/contract/forum';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { refreshForum } from '@/hooks/forum';
import { useUnsentPost } from '@/hooks/unsentPost';
import { useCommonText } from '@/locales/common';
import { useForumText } from '@/locales/forum';
import { api } from '@/services/api';
import { openSignIn } from '@/services/navigation';
import { showToast } from '@/store/overlays';
import { useAccountId } from '@/store/session';

function ReplyForm({ threadId }: { threadId: string }): ReactElement {
  const t = useForumText();
  const common = useCommonText();
  const form = useForm({ resolver: zodResolver(replyToThread.body), defaultValues: { text: '' } });
  const unsent = useUnsentPost(threadId, form);
  const typed = useWatch({ control: form.control, name: 'text' });
  const submit = form.handleSubmit(async (reply) => {
    try {
      await api(replyToThread, { params: { id: threadId }, body: { ...reply, id: unsent.idFor(reply) } });
      unsent.sent();
      showToast(t('replySent'));
      void refreshForum();
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  return (
    <>
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <FormField
        control={form.control}
        name="text"
        label={t('reply')}
        placeholder={t('reply')}
        hideLabel
        multiline
      />
      {typed !== '' && (
        <Button label={common('send')} loading={form.formState.isSubmitting} onPress={submit} />
      )}
    </>
  );
}

export function ReplyBar({ thread }: { thread: ForumThread }): ReactElement {
  const t = useForumText();
  const signedIn = useAccountId() !== null;
  if (thread.status !== 'open') return <Notice accent="amber" message={t('noMoreReplies')} />;
  return signedIn ? (
    <ReplyForm threadId={thread.id} />
  ) : (
    <Button label={t('signInToReply')} onPress={() => openSignIn()} />
  );
}
