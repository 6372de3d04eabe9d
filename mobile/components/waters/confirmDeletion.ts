import { useCommonText } from '@/locales/common';
import { useWaterText } from '@/locales/waters';
import { confirm } from '@/store/overlays';

export async function confirmDeletion(action: string, remove: () => void): Promise<void> {
  const question = {
    title: `${action}?`,
    message: useWaterText.now('noUndo'),
    confirmLabel: useCommonText.now('delete'),
  };
  if (await confirm({ ...question, destructive: true })) remove();
}
