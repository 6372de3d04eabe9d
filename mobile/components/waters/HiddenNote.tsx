import type { Review } from '@petri/contract/waterPage';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useWaterText } from '@/locales/waters';

/** Tells an author that their review or picture is hidden, and why. */
export function HiddenNote({ item }: { item: Pick<Review, 'hidden' | 'hiddenReason'> }): ReactElement {
  const t = useWaterText();
  return <Notice accent="amber" message={item.hidden ? `${t('hidden')} ${item.hiddenReason ?? ''}` : null} />;
}
