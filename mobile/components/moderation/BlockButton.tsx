import { mdiCancel } from '@mdi/js';
import { blockAngler } from '@petri/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireAccount } from '@/hooks/account';
import { useReportText } from '@/locales/reports';
import { api } from '@/services/api';
import { goBack } from '@/services/navigation';
import { queryClient } from '@/services/queryClient';
import { confirm, showToast } from '@/store/overlays';

/** For an angler's profile, which it leaves once they are blocked. */
export function BlockButton({ anglerId }: { anglerId: string }): ReactElement {
  const t = useReportText();
  const requireAccount = useRequireAccount();
  const block = useMutation({
    mutationFn: () => api(blockAngler, { params: { id: anglerId } }),
    onSuccess() {
      showToast(t('blocked'));
      goBack();
      void queryClient.invalidateQueries();
    },
  });

  async function ask(): Promise<void> {
    const question = { title: t('blockQuestion'), message: t('blockHint'), confirmLabel: t('block') };
    if (await confirm({ ...question, destructive: true })) block.mutate();
  }

  return (
    <IconButton
      icon={mdiCancel}
      color="muted"
      label={t('block')}
      disabled={block.isPending}
      onPress={() => requireAccount(ask)}
    />
  );
}
