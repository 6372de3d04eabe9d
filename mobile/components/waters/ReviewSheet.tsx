import { zodResolver } from '@hookform/resolvers/zod';
import { saveReview, type Review } from '@petri/contract/waterPage';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors, useFieldMessage } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FieldError } from '@/components/ui/TextField';
import { useRequireAccount } from '@/hooks/account';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useSaveReview } from '@/hooks/waterPage';
import { useCommonText } from '@/locales/common';
import { useWaterText } from '@/locales/waters';
import { showToast } from '@/store/overlays';
import { StarPicker } from './Stars';

/** The button that opens the review form. Closing the sheet keeps what was typed. */
export function ReviewSheet({
  waterId,
  own,
}: {
  waterId: string;
  own: Review | null | undefined;
}): ReactElement {
  const t = useWaterText();
  const common = useCommonText();
  const withAccount = useRequireAccount();
  const [open, setOpen] = useState(false);
  const save = useSaveReview(waterId);
  const form = useForm({
    resolver: zodResolver(saveReview.body),
    values: { stars: own?.stars ?? 0, text: own?.text ?? '' },
  });
  const unsent = useUnsentForm(`review:${waterId}`, form);
  const { errors, isSubmitting } = form.formState;
  const starsError = useFieldMessage(errors.stars);
  const title = t(own ? 'editReview' : 'writeReview');

  const submit = form.handleSubmit(async (body) => {
    try {
      await save.mutateAsync(body);
      unsent.forget();
      setOpen(false);
      showToast(t('reviewSaved'));
    } catch (error) {
      showServerErrors(form, error);
    }
  });

  return (
    <>
      <Button
        label={unsent.wasRestored ? t('continueReview') : title}
        variant={own ? 'secondary' : 'primary'}
        onPress={() => withAccount(() => setOpen(true))}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Controller
          control={form.control}
          name="stars"
          render={({ field }) => <StarPicker value={field.value} onChange={field.onChange} />}
        />
        <FieldError message={starsError} />
        <FormField control={form.control} name="text" label={t('reviewText')} multiline />
        <Notice accent="red" message={errors.root?.message} />
        <Button label={common('save')} loading={isSubmitting} onPress={() => void submit()} />
      </Sheet>
    </>
  );
}
