import { zodResolver } from '@hookform/resolvers/zod';
import { mdiSend } from '@mdi/js';
import type { replyToThread } from '@petri/contract/forum';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useCommonText } from '@/locales/common';

interface Props {
  /** Tells this bar's unsent text from that of others. */
  place: string;
  label: string;
  rules: typeof replyToThread.body;
  autoFocus?: boolean;
  onSend: (post: { id: string; text: string }) => Promise<void>;
}

/** A field with a send button, for a comment or a reply. */
export function TextBar({ place, label, rules, autoFocus, onSend }: Props): ReactElement {
  const common = useCommonText();
  const form = useForm({ resolver: zodResolver(rules), defaultValues: { text: '' } });
  const { errors, isSubmitting } = form.formState;
  const unsent = useUnsentForm(place, form);
  const typed = useWatch({ control: form.control, name: 'text' });
  const send = form.handleSubmit(async (post) => {
    try {
      await onSend({ text: post.text, id: unsent.idFor(post) });
      unsent.forget();
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  return (
    <>
      <Notice accent="red" message={errors.root?.message} />
      <FormField
        control={form.control}
        name="text"
        label={label}
        placeholder={label}
        hideLabel
        multiline
        autoFocus={autoFocus}
        readOnly={isSubmitting}
        right={
          <IconButton
            icon={mdiSend}
            color="primary"
            label={common('send')}
            disabled={isSubmitting || !typed.trim()}
            onPress={() => void send()}
          />
        }
      />
    </>
  );
}
