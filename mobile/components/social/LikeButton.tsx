import type { Catch } from '@petri/contract/catches';
import { mdiHeart, mdiHeartOutline } from '@mdi/js';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useRequireAccount } from '@/hooks/account';
import { useLikeToggle } from '@/hooks/social';
import { useSocialText } from '@/locales/social';
import { reportError } from '@/services/crashReports';
import { CountButton } from './CountButton';

export function LikeButton({ item }: { item: Catch }): ReactElement {
  const t = useSocialText();
  const toggle = useLikeToggle();
  const requireAccount = useRequireAccount();
  function press(): void {
    toggle.mutate(item);
    impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
  }
  return (
    <CountButton
      icon={item.likedByMe ? mdiHeart : mdiHeartOutline}
      color={item.likedByMe ? 'red' : 'muted'}
      label={t(item.likedByMe ? 'unlike' : 'like', { total: item.likeCount })}
      count={item.likeCount}
      onPress={() => requireAccount(press)}
    />
  );
}
