import { zodResolver } from '@hookform/resolvers/zod';
import { mdiClose, mdiImageOutline } from '@mdi/js';
import { sendFeedback, uploadScreenshot } from '@petri/contract/feedback';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField, showServerErrors } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useAccountText } from '@/locales/account';
import { useCommonText } from '@/locales/common';
import { api } from '@/services/api';
import { errorText } from '@/services/errorText';
import { goBack } from '@/services/navigation';
import type { CompressedPhoto } from '@/services/photos/photoTypes';
import { sendPhoto } from '@/services/photos/sendPhoto';
import { photoProblemText, pickPhoto } from '@/services/photos/singlePhoto';
import { showToast } from '@/store/overlays';

const rules = sendFeedback.body.pick({ text: true });
const version = nativeApplicationVersion
  ? `${nativeApplicationVersion} (${nativeBuildVersion})`
  : Constants.expoConfig?.version;
const device = `Petri ${version}, ${Platform.OS}${Platform.OS === 'web' ? '' : ` ${Platform.Version}`}`;

export function FeedbackForm(): ReactElement {
  const t = useAccountText();
  const common = useCommonText();
  const [screenshot, setScreenshot] = useState<CompressedPhoto | null>(null);
  const form = useForm({ resolver: zodResolver(rules), defaultValues: { text: '' } });
  const unsent = useUnsentForm('feedback', form);

  const submit = form.handleSubmit(async ({ text }) => {
    try {
      const screenshotKey = screenshot && (await sendPhoto(api, screenshot.data, {}, uploadScreenshot));
      await api(sendFeedback, { body: { text, screenshotKey, device } });
      unsent.forget();
      showToast(t('thanks'));
      goBack();
    } catch (error) {
      showServerErrors(form, error);
    }
  });

  function pick(): void {
    pickPhoto('gallery').then(setScreenshot, (error: unknown) =>
      showToast(photoProblemText(error) ?? errorText(error), 'error'),
    );
  }

  return (
    <>
      <FormField control={form.control} name="text" label={t('feedbackText')} multiline />
      {screenshot && (
        <Image
          source={screenshot.uri}
          accessibilityLabel={t('screenshot')}
          contentFit="contain"
          style={styles.screenshot}
        />
      )}
      <Button
        variant="secondary"
        icon={screenshot ? mdiClose : mdiImageOutline}
        label={t(screenshot ? 'removeScreenshot' : 'addScreenshot')}
        onPress={screenshot ? () => setScreenshot(null) : pick}
      />
      <Text variant="small" color="muted">
        {t('device', { device })}
      </Text>
      <Notice accent="red" message={form.formState.errors.root?.message} />
      <Button label={common('send')} loading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ screenshot: { height: 180 } });
