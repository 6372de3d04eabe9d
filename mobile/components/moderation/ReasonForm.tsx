import { zodResolver } from '@hookform/resolvers/zod';
import { createReport } from '@petri/contract/moderation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';

const rules = createReport.body.pick({ reason: true });

interface Props {
  label: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
}

export function ReasonForm({ label, submitLabel, onSubmit }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(rules), defaultValues: { reason: '' } });
  const submit = form.handleSubmit(({ reason }) =>
    onSubmit(reason).catch((error: unknown) => showServerErrors(form, error)),
  );
  return (
    <>
      <FormField control={form.control} name="reason" label={label} multiline />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={submitLabel} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
