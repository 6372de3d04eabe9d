import { mdiBookmark, mdiBookmarkOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireAccount } from '@/hooks/account';
import { itemsOf } from '@/hooks/paging';
import { useSavedWaters, useSetSaved } from '@/hooks/waters';
import { useSavedWatersText } from '@/locales/savedWaters';

/** Adds a water to My waters, or takes it out. A guest is asked to sign in. */
export function SaveWaterButton({ water }: { water: { id: string; name: string } }): ReactElement {
  const t = useSavedWatersText();
  const withAccount = useRequireAccount();
  const { mutate, isPending } = useSetSaved(water.id);
  const saved = itemsOf(useSavedWaters().data).some(({ id }) => id === water.id);
  return (
    <IconButton
      icon={saved ? mdiBookmark : mdiBookmarkOutline}
      color={saved ? 'primary' : 'muted'}
      label={t(saved ? 'remove' : 'save', { name: water.name })}
      disabled={isPending}
      onPress={() => withAccount(() => mutate(!saved))}
    />
  );
}
