import { zodResolver } from '@hookform/resolvers/zod';
import { addClub } from '@petri/contract/clubs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { changeMembership } from '@/hooks/clubs';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useClubText } from '@/locales/clubs';
import { api } from '@/services/api';

export function AddClubForm({ name }: { name: string }): ReactElement {
  const t = useClubText();
  const form = useForm({ resolver: zodResolver(addClub.body), defaultValues: { name, region: '' } });
  const unsent = useUnsentForm(`club:${name}`, form);
  const submit = form.handleSubmit(async (body) => {
    try {
      const { id } = await api(addClub, { body });
      unsent.forget();
      await changeMembership('join', id);
      router.replace(`/club/${id}`);
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  return (
    <>
      <FormField control={form.control} name="name" label={t('name')} autoCapitalize="words" />
      <FormField control={form.control} name="region" label={t('region')} autoCapitalize="words" />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('addAndJoin')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
