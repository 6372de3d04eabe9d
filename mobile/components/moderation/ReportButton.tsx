import { mdiFlagOutline } from '@mdi/js';
import { createReport, type Target } from '@petri/contract/moderation';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRequireAccount } from '@/hooks/account';
import { useReportText } from '@/locales/reports';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { showToast } from '@/store/overlays';
import { ReasonForm } from './ReasonForm';

export function ReportButton({ targetType, targetId }: Target): ReactElement {
  const t = useReportText();
  const requireAccount = useRequireAccount();
  // The target is kept, because a list may recycle this row for another while the sheet is open.
  const [target, setTarget] = useState<Target>();

  async function send(reason: string): Promise<void> {
    if (target) await api(createReport, { body: { ...target, reason } });
    setTarget(undefined);
    showToast(t('sent'));
    // This report may have been the one that hides it.
    void queryClient.invalidateQueries();
  }

  return (
    <>
      <IconButton
        icon={mdiFlagOutline}
        color="muted"
        label={t('report')}
        onPress={() => requireAccount(() => setTarget({ targetType, targetId }))}
      />
      <Sheet open={target !== undefined} onClose={() => setTarget(undefined)} title={t('report')}>
        <Text variant="small" color="muted">
          {t('anonymous')}
        </Text>
        <ReasonForm label={t('why')} submitLabel={t('send')} onSubmit={send} />
      </Sheet>
    </>
  );
}
