import { mdiBookmark, mdiBookmarkOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { itemsOf } from '@/hooks/paging';
import { useSavedWaters, useSetSaved } from '@/hooks/waters';
import { useSavedWatersText } from '@/locales/savedWaters';

/** Adds a water to My waters, or takes it out. For signed-in anglers. */
export function SaveWaterButton({ water }: { water: { id: string; name: string } }): ReactElement {
  const t = useSavedWatersText();
  const { mutate, isPending } = useSetSaved(water.id);
  const saved = itemsOf(useSavedWaters().data).some(({ id }) => id === water.id);
  return (
    <IconButton
      icon={saved ? mdiBookmark : mdiBookmarkOutline}
      color={saved ? 'primary' : 'muted'}
      label={t(saved ? 'remove' : 'save', { name: water.name })}
      disabled={isPending}
      onPress={() => mutate(!saved)}
    />
  );
}
