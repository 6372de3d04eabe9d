import { zodResolver } from '@hookform/resolvers/zod';
import { openThread, type ForumCategory } from '@petri/contract/forum';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { refreshForum } from '@/hooks/forum';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useForumText } from '@/locales/forum';
import { api } from '@/services/api';

export function ThreadForm({ category }: { category: ForumCategory }): ReactElement {
  const t = useForumText();
  const form = useForm({
    resolver: zodResolver(openThread.body),
    defaultValues: { category, title: '', text: '' },
  });
  const unsent = useUnsentForm(`thread:${category}`, form);
  const submit = form.handleSubmit(async (thread) => {
    try {
      const { id } = await api(openThread, { body: { ...thread, id: unsent.idFor(thread) } });
      unsent.forget();
      void refreshForum();
      router.replace(`/forum/thread/${id}`);
    } catch (error) {
      showServerErrors(form, error);
    }
  });
  return (
    <>
      <Text variant="label" color="primary">
        {t(category)}
      </Text>
      <FormField
        control={form.control}
        name="title"
        label={t('threadTitle')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <FormField control={form.control} name="text" label={t('text')} multiline style={styles.text} />
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={t('publish')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 180 } });
