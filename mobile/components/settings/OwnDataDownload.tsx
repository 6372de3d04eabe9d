import { mdiDownloadOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccountText } from '@/locales/account';
import { errorText } from '@/services/errorText';
import { saveOwnData } from '@/services/ownData';
import { useWaitingCount } from '@/store/drafts';

export function OwnDataDownload(): ReactElement {
  const t = useAccountText();
  const waiting = useWaitingCount();
  const download = useMutation({ mutationFn: saveOwnData, meta: { ownErrors: true } });
  return (
    <>
      <Text>{t('ownDataHint')}</Text>
      <Text variant="small" color="muted">
        {t('ownDataCare')}
      </Text>
      <Notice accent="amber" message={waiting > 0 ? t('ownDataWithoutDrafts') : null} />
      <Notice accent="red" message={download.error && errorText(download.error)} />
      <Button
        icon={mdiDownloadOutline}
        label={t(download.isPending ? 'downloading' : 'download')}
        loading={download.isPending}
        onPress={download.mutate}
      />
    </>
  );
}
