import { zodResolver } from '@hookform/resolvers/zod';
import { addComment } from '@petri/contract/social';
import { mdiSend } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { sendComment } from '@/hooks/social';
import { useCommonText } from '@/locales/common';
import { useSocialText } from '@/locales/social';
import { randomId } from '@/services/randomId';

export function CommentForm({ catchId }: { catchId: string }): ReactElement {
  const t = useSocialText();
  const common = useCommonText();
  const form = useForm({ resolver: zodResolver(addComment.body), defaultValues: { text: '' } });
  const { errors, isSubmitting } = form.formState;
  // The same text keeps its id, so sending it again after a lost answer adds no second comment.
  const [unanswered, setUnanswered] = useState<{ id: string; text: string }>();
  const send = form.handleSubmit(async ({ text }) => {
    const comment = unanswered?.text === text ? unanswered : { id: randomId(), text };
    try {
      await sendComment(catchId, comment);
      setUnanswered(undefined);
      form.reset();
    } catch (error) {
      setUnanswered(comment);
      showServerErrors(form, error);
    }
  });
  return (
    <>
      <FormField
        control={form.control}
        name="text"
        label={t('write')}
        placeholder={t('write')}
        hideLabel
        readOnly={isSubmitting}
        returnKeyType="send"
        onSubmitEditing={() => void send()}
        right={
          <IconButton
            icon={mdiSend}
            color="primary"
            label={common('send')}
            disabled={isSubmitting}
            onPress={() => void send()}
          />
        }
      />
      <Notice accent="red" message={errors.root?.message} />
    </>
  );
}
